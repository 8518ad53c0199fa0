import { splitLines } from './text';

export const MARKDOWN_FORMATS = ['heading', 'bold', 'italic', 'bullet', 'task', 'link', 'code'] as const;
export type MarkdownFormat = (typeof MARKDOWN_FORMATS)[number];

export type TextSelection = { start: number; end: number };
type TextEdit = { text: string; selection: TextSelection };

const LINE_PATTERN = /^(\s*)(#{1,6} |[-*+] \[[ xX]\] |[-*+] )?([^]*)$/;
const URL_PLACEHOLDER = 'https://';

/** Adds `marker` on both sides of the selection, or removes it when it is already there. */
function toggleInlineMarker(text: string, selection: TextSelection, marker: string): TextEdit {
  // Markdown ignores a marker that has whitespace on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const before = text.slice(0, start);
  const after = text.slice(start + content.length);

  const isMarked = before.endsWith(marker) && after.startsWith(marker);
  const prefix = isMarked ? before.slice(0, -marker.length) : before + marker;
  const suffix = isMarked ? after.slice(marker.length) : marker + after;
  return { text: prefix + content + suffix, selection: { start: prefix.length, end: prefix.length + content.length } };
}

/** Replaces the block marker of each selected line with `marker`, or removes `marker` when every line has it. */
function toggleLineMarker(text: string, { start, end }: TextSelection, marker: string): TextEdit {
  const blockStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const blockEnd = text.includes('\n', end) ? text.indexOf('\n', end) : text.length;
  const lines = text.slice(blockStart, blockEnd).split('\n');
  const isMarked = lines.every((line) => LINE_PATTERN.exec(line)?.[2] === marker);
  const block = lines.map((line) => line.replace(LINE_PATTERN, `$1${isMarked ? '' : marker}$3`)).join('\n');
  const caretOffset = Math.max(blockStart, blockStart + block.length - (blockEnd - end));
  return {
    text: text.slice(0, blockStart) + block + text.slice(blockEnd),
    selection: { start: caretOffset, end: caretOffset },
  };
}

/** Selects the URL placeholder, or puts the caret in the empty label when nothing was selected. */
function insertLink(text: string, { start, end }: TextSelection): TextEdit {
  const beforeUrl = `${text.slice(0, start)}[${text.slice(start, end)}](`;
  const selection =
    start === end
      ? { start: start + 1, end: start + 1 }
      : { start: beforeUrl.length, end: beforeUrl.length + URL_PLACEHOLDER.length };
  return { text: `${beforeUrl}${URL_PLACEHOLDER})${text.slice(end)}`, selection };
}

export function applyFormat(format: MarkdownFormat, text: string, selection: TextSelection): TextEdit {
  switch (format) {
    case 'bold':
      return toggleInlineMarker(text, selection, '**');
    case 'italic':
      return toggleInlineMarker(text, selection, '_');
    case 'code':
      return toggleInlineMarker(text, selection, '`');
    case 'heading':
      return toggleLineMarker(text, selection, '# ');
    case 'bullet':
      return toggleLineMarker(text, selection, '- ');
    case 'task':
      return toggleLineMarker(text, selection, '- [ ] ');
    case 'link':
      return insertLink(text, selection);
  }
}

/** Toggles the first checkbox of the 0-based line `lineIndex`. */
export function toggleTask(text: string, lineIndex: number): string {
  return splitLines(text)
    .map((line, index) =>
      index === lineIndex ? line.replace(/\[[ xX]\]/, (checkbox) => (checkbox === '[ ]' ? '[x]' : '[ ]')) : line,
    )
    .join('\n');
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(url);
}
