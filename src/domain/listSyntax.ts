import * as v from 'valibot';
import type { ChecklistState } from './entities';
import { checklistTextSchema, createCheck, type TextSchema } from './fieldSchemas';
import type { ChecklistEntryInput } from './inputSchemas';
import { splitLines } from './text';

const LIST_MARKER_PATTERN = /^(?:[-*+•◦–]|\d{1,3}[.)])(?:\s+|$)/;
const CHECKBOX_PATTERN = /^\[([ /x]?)\](?:\s+|$)/i;
const STATE_BY_CHECKBOX_MARK: Record<string, ChecklistState> = { '/': 'in_progress', x: 'done' };

/** Removes the list marker and the checkbox from `line`. The checkbox determines the state. */
export function parseListLine(line: string): ChecklistEntryInput {
  const content = line.trim().replace(LIST_MARKER_PATTERN, '');
  const checkboxMark = CHECKBOX_PATTERN.exec(content)?.[1]?.toLowerCase() ?? '';
  return { text: content.replace(CHECKBOX_PATTERN, ''), state: STATE_BY_CHECKBOX_MARK[checkboxMark] ?? 'unchecked' };
}

/** Returns one entry for each non-blank line. Several lines are a pasted list; a single line is kept as typed. */
export function parseChecklistLines(text: string): ChecklistEntryInput[] {
  const lines = splitLines(text.trim());
  const entries: ChecklistEntryInput[] =
    lines.length > 1 ? lines.map(parseListLine) : [{ text: text.trim(), state: 'unchecked' }];
  return entries.filter((entry) => entry.text !== '');
}

/** Text of which each line becomes a checklist entry. */
export const checklistLinesSchema: TextSchema = v.pipe(
  v.string(),
  createCheck(
    (text) => parseChecklistLines(text).every((entry) => v.is(checklistTextSchema, entry.text)),
    'checklistTextTooLong',
  ),
);
