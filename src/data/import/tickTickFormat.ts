import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { SkippedRow } from '@/domain/fileProblems';
import { isLocalDate, toLocalDate, type LocalDate, type Timestamp } from '@/domain/localDate';
import { splitLines } from '@/domain/text';
import { strings } from '@/i18n/strings';
import { parseDateText } from './dateText';
import { addChecklistEntry, createSourceItem, formatFields, toImportedItem, type SourceItem } from './importedItem';
import type { ImportedChecklistEntry, ItemImportPlan } from './importTypes';
import { skipRow, type NamedRow } from './table';

const CHECKLIST_LINE_PATTERN = /^\s*([▫▪])\uFE0F?\s*(\S.*)$/;
const DONE_MARKER = '▪';
const COMPLETED_STATUSES = [1, 2];
const ABANDONED_STATUS = -1;

type DateReader = (row: NamedRow, columnName: string) => LocalDate | null;

function parseInstant(text: string): Date | null {
  const instant = parseISO(text);
  return isLocalDate(text.slice(0, 10)) && isValid(instant) ? instant : null;
}

/** Returns null for an empty or unknown `timeZone`. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' });
  } catch {
    return null;
  }
}

/** TickTick writes an all-day date as local midnight in UTC, so the date is read in the row's own time zone. */
function createDateReader(rows: NamedRow[]): DateReader {
  const timeZones = new Set(rows.map((row) => row.getCell('timezone')));
  const formatByTimeZone = new Map([...timeZones].map((timeZone) => [timeZone, createZoneFormat(timeZone)]));
  return (row, columnName) => {
    const cell = row.getCell(columnName);
    if (isLocalDate(cell)) return cell;
    const instant = parseInstant(cell);
    if (instant === null) return null;
    const dateText = formatByTimeZone.get(row.getCell('timezone'))?.format(instant) ?? toLocalDate(instant);
    return parseDateText(dateText)?.monthFirst ?? null;
  };
}

/** An open recurring task also has a completed time, so the status decides. */
function getCompletedAt(row: NamedRow, now: Date): Timestamp | null {
  if (!COMPLETED_STATUSES.includes(Number(row.getCell('status')))) return null;
  const instant = parseInstant(row.getCell('completed time')) ?? parseInstant(row.getCell('created time')) ?? now;
  return (instant < now ? instant : now).toISOString();
}

function listContentEntries(row: NamedRow): ImportedChecklistEntry[] {
  return splitLines(row.getCell('content')).flatMap((line) => {
    const [, marker, text] = CHECKLIST_LINE_PATTERN.exec(line) ?? [];
    return text === undefined ? [] : { text, state: marker === DONE_MARKER ? 'done' : 'unchecked' };
  });
}

/** Returns the text of `row` that has no field. */
function describeRow(row: NamedRow, readDate: DateReader, storedDueDate: LocalDate | null): string {
  const labels = strings.import.noteLabels;
  const dueDate = readDate(row, 'due date') ?? row.getCell('due date');
  const startDate = readDate(row, 'start date') ?? row.getCell('start date');
  const textLines = splitLines(row.getCell('content')).filter((line) => !CHECKLIST_LINE_PATTERN.test(line));
  return formatFields([
    ['', textLines.join('\n').trim()],
    [labels.start, startDate === dueDate ? '' : startDate],
    [labels.due, dueDate === storedDueDate ? '' : dueDate],
    [labels.repeat, row.getCell('repeat')],
    [labels.tags, row.getCell('tags')],
    [labels.section, row.getCell('column name')],
  ]);
}

/** Maps each top-level task to its subtasks of any depth. */
function groupByRoot(rows: NamedRow[]): Map<NamedRow, NamedRow[]> {
  const rowByTaskId = new Map(rows.map((row) => [row.getCell('task id'), row]));
  rowByTaskId.delete('');
  const subtasksByRoot = new Map<NamedRow, NamedRow[]>();
  for (const row of rows) {
    const visitedRows = new Set([row]);
    let root = row;
    let parent = rowByTaskId.get(row.getCell('parent id'));
    while (parent !== undefined && !visitedRows.has(parent)) {
      visitedRows.add(parent);
      root = parent;
      parent = rowByTaskId.get(parent.getCell('parent id'));
    }
    // A remaining parent means that the ids form a cycle. The row is then treated as top-level.
    if (parent !== undefined) root = row;
    const subtasks = subtasksByRoot.get(root) ?? [];
    if (root !== row) subtasks.push(row);
    subtasksByRoot.set(root, subtasks);
  }
  return subtasksByRoot;
}

/** Each Inbox task is an obligation. Every other list is a project whose checklist holds the list's tasks. */
export function parseTickTick(allRows: NamedRow[], now: Date): ItemImportPlan {
  const rows: NamedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of allRows) {
    const title = row.getCell('title');
    if (title === '') skippedRows.push(skipRow(row, 'missingTitle'));
    else if (Number(row.getCell('status')) === ABANDONED_STATUS)
      skippedRows.push({ line: row.line, text: title, reason: 'abandoned' });
    else rows.push(row);
  }

  const readDate = createDateReader(rows);
  function addRowAsEntries(item: SourceItem, row: NamedRow): void {
    const stateChangedAt = getCompletedAt(row, now);
    const state = stateChangedAt === null ? 'unchecked' : 'done';
    addChecklistEntry(item, { text: row.getCell('title'), state, stateChangedAt }, describeRow(row, readDate, null));
    for (const entry of listContentEntries(row)) addChecklistEntry(item, entry);
  }

  const obligations: SourceItem[] = [];
  const projectByListKey = new Map<string, SourceItem>();
  for (const [root, subtasks] of groupByRoot(rows)) {
    const listName = root.getCell('list name');
    if (['inbox', ''].includes(listName.toLowerCase())) {
      const dueDate = readDate(root, 'due date');
      const obligation: SourceItem = {
        line: root.line,
        title: root.getCell('title'),
        notes: [describeRow(root, readDate, dueDate)],
        checklistEntries: listContentEntries(root),
        dueDate,
        completedAt: getCompletedAt(root, now),
      };
      for (const row of subtasks) addRowAsEntries(obligation, row);
      obligations.push(obligation);
    } else {
      const listGroup = root.getCell('folder name');
      const listKey = `${listGroup}/${listName}`.toLowerCase();
      const notes = [formatFields([[strings.import.noteLabels.listGroup, listGroup]])];
      const project = projectByListKey.get(listKey) ?? { ...createSourceItem(root.line, listName), notes };
      for (const row of [root, ...subtasks]) addRowAsEntries(project, row);
      projectByListKey.set(listKey, project);
    }
  }

  const items = [
    ...obligations.map((item) => toImportedItem(item, 'obligation')),
    ...[...projectByListKey.values()].map((item) => toImportedItem(item, 'project')),
  ];
  return { type: 'items', items, skippedRows };
}
