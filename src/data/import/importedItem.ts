import { PARENT_LANES } from '@/domain/entities';
import { MAX_LENGTHS } from '@/domain/fieldSchemas';
import { createItemContent, type Lane } from '@/domain/item';
import type { LocalDate, Timestamp } from '@/domain/localDate';
import { collapseWhitespace, joinParagraphs, truncateText } from '@/domain/text';
import type { ImportedChecklistEntry, ImportedItem } from './importTypes';

/** An item as the source describes it, before the length limits and the fields of its lane are applied. */
export type SourceItem = {
  line: number;
  title: string;
  notes: string[];
  checklistEntries: ImportedChecklistEntry[];
  dueDate?: LocalDate | null;
  completedAt?: Timestamp | null;
};

const CHECKBOX_BY_STATE = { unchecked: '', in_progress: '[/] ', done: '[x] ' };

export function createSourceItem(line: number, title: string): SourceItem {
  return { line, title, notes: [], checklistEntries: [] };
}

/** Returns one `label: value` line for each field whose value is not empty. A field without a label is its value. */
export function formatFields(fields: [label: string, value: string][]): string {
  return fields
    .filter(([, value]) => value !== '')
    .map(([label, value]) => (label === '' ? value : `${label}: ${value}`))
    .join('\n');
}

/** A checklist entry has no notes, so `entryNotes` goes to the notes of `item`, below the entry's text. */
export function addChecklistEntry(item: SourceItem, entry: ImportedChecklistEntry, entryNotes = ''): void {
  item.checklistEntries.push(entry);
  if (entryNotes !== '') item.notes.push(`${entry.text}\n${entryNotes}`);
}

/** Text that exceeds its field, or that has no field in `lane`, is kept in full in the notes. */
export function toImportedItem(source: SourceItem, lane: Lane): ImportedItem {
  const overflowTexts: string[] = [];
  function limitText(text: string, maxLength: number): string {
    const singleLine = collapseWhitespace(text);
    const limited = truncateText(singleLine, maxLength);
    if (limited !== singleLine) overflowTexts.push(text);
    return limited;
  }

  const title = limitText(source.title, MAX_LENGTHS.title);
  const hasChecklist = PARENT_LANES.checklistEntries.includes(lane);
  const checklistEntries = hasChecklist
    ? source.checklistEntries.map((entry) => ({ ...entry, text: limitText(entry.text, MAX_LENGTHS.checklistText) }))
    : [];
  const checklistLines = hasChecklist
    ? []
    : source.checklistEntries.map(({ state, text }) => `- ${CHECKBOX_BY_STATE[state]}${text}`);

  const content = createItemContent(
    lane,
    title,
    joinParagraphs([...overflowTexts, ...source.notes, checklistLines.join('\n')]),
  );
  if (content.lane === 'obligation') content.dueDate = source.dueDate ?? null;
  return { line: source.line, content, checklistEntries, completedAt: source.completedAt ?? null };
}
