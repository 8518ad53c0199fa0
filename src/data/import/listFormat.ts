import type { SkippedRow } from '@/domain/fileProblems';
import type { Lane } from '@/domain/item';
import { parseListLine } from '@/domain/listSyntax';
import { splitLines } from '@/domain/text';
import { addChecklistEntry, createSourceItem, toImportedItem, type SourceItem } from './importedItem';
import type { ItemImportPlan } from './importTypes';

const TAB_WIDTH = 4;
/** A smaller difference is accidental, or aligns a list's numbers. */
const MIN_CHILD_INDENT = 2;
const HEADING_PATTERN = /^\s*#{1,6}(\s|$)/;
const HEADING_UNDERLINE_PATTERN = /^\s*={3,}\s*$/;
const DIVIDER_PATTERN = /^[-*_=\s]*$/;

function measureIndent(line: string): number {
  return line.slice(0, line.length - line.trimStart().length).replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

/** A top-level line is an item. The lines indented below it, at any depth, are its checklist. */
export function parseList(text: string, lane: Lane, now: Date): ItemImportPlan {
  const items: SourceItem[] = [];
  const skippedRows: SkippedRow[] = [];
  let parent: { item: SourceItem; indent: number } | null = null;

  const lines = splitLines(text);
  for (const [index, lineText] of lines.entries()) {
    const line = index + 1;
    const entry = parseListLine(lineText);
    const indent = measureIndent(lineText);
    if (entry.text === '' || DIVIDER_PATTERN.test(lineText)) continue;

    if (HEADING_PATTERN.test(lineText) || HEADING_UNDERLINE_PATTERN.test(lines[index + 1] ?? '')) {
      skippedRows.push({ line, text: lineText.trim(), reason: 'heading' });
      parent = null;
    } else if (parent !== null && indent >= parent.indent + MIN_CHILD_INDENT) {
      addChecklistEntry(parent.item, entry);
    } else {
      const item = {
        ...createSourceItem(line, entry.text),
        completedAt: entry.state === 'done' ? now.toISOString() : null,
      };
      items.push(item);
      parent = { item, indent };
    }
  }
  return { type: 'items', items: items.map((item) => toImportedItem(item, lane)), skippedRows };
}
