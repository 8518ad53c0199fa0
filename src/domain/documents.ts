import { MAX_LENGTHS } from './fieldSchemas';
import { parseListLine } from './listSyntax';
import { collapseWhitespace, splitLines, truncateText } from './text';

/** The number of leading characters of a body from which its title and excerpt are derived. */
export const BODY_PREFIX_LENGTH = 400;

const HEADING_PATTERN = /^\s*#{1,6}(\s+|$)/;
const STRUCTURAL_LINE_PATTERN = /^\s*(```.*|[-*_=|:\s]{3,})$/;

/** Removes the common Markdown markers from one line, without running the Markdown parser. */
export function stripMarkdown(line: string): string {
  if (STRUCTURAL_LINE_PATTERN.test(line)) return '';
  const content = parseListLine(line.replace(/^[\s>]+/, '')).text.replace(HEADING_PATTERN, '');
  return collapseWhitespace(
    content
      .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
      .replace(/(\*{1,3}|~~|`)(\S(?:.*?\S)??)\1/g, '$2')
      .replace(/\b(_{1,2})(\S(?:.*?\S)??)\1\b/g, '$2')
      .replaceAll('|', ' '),
  );
}

function listLeadingLines(body: string): string[] {
  return splitLines(body.trimStart().slice(0, BODY_PREFIX_LENGTH));
}

/** Returns `title`, or the first line of text of `body` when `title` is blank. */
export function resolveDocumentTitle(title: string, body: string): string {
  if (title.trim() !== '') return title.trim();
  const firstLine = listLeadingLines(body)
    .map(stripMarkdown)
    .find((line) => line !== '');
  return truncateText(firstLine ?? '', MAX_LENGTHS.title);
}

/** Returns the first paragraph of `body` as plain text. It skips headings and a line that repeats `title`. */
export function getDocumentExcerpt(title: string, body: string): string {
  const lines = listLeadingLines(body)
    .map((line) => (HEADING_PATTERN.test(line) ? '' : stripMarkdown(line)))
    .filter((line) => line === '' || line !== title);
  const [firstParagraph = ''] = lines.join('\n').trim().split('\n\n');
  return firstParagraph.replaceAll('\n', ' · ');
}
