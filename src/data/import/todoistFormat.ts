import type { SkippedRow } from '@/domain/fileProblems';
import type { LocalDate } from '@/domain/localDate';
import { strings } from '@/i18n/strings';
import { inferDateOrder, isAmbiguousDate, parseDateText, type DateOrder } from './dateText';
import { addChecklistEntry, createSourceItem, formatFields, toImportedItem, type SourceItem } from './importedItem';
import type { ImportResult, ItemImportPlan } from './importTypes';
import { skipRow, type NamedRow } from './table';

type TodoistTask = { row: NamedRow; sectionName: string; comments: string[] };

/** In order of precedence for the due date. */
const DATE_COLUMN_NAMES = ['deadline', 'date'] as const;

function collectTasks(rows: NamedRow[]): { tasks: TodoistTask[]; skippedRows: SkippedRow[] } {
  const tasks: TodoistTask[] = [];
  const skippedRows: SkippedRow[] = [];
  let sectionName = '';
  for (const [index, row] of rows.entries()) {
    const type = row.getCell('type').toLowerCase();
    const content = row.getCell('content');
    const lastTask = tasks.at(-1);
    if (type === 'section') {
      sectionName = content;
      const hasTasks = rows[index + 1]?.getCell('type').toLowerCase() === 'task';
      if (!hasTasks) skippedRows.push(skipRow(row, 'heading'));
    } else if (type === 'task' && content !== '') tasks.push({ row, sectionName, comments: [] });
    else if (type === 'note' && lastTask !== undefined) lastTask.comments.push(content);
    else skippedRows.push(skipRow(row, type === 'task' ? 'missingTitle' : 'notATask'));
  }
  return { tasks, skippedRows };
}

/** Returns the text of `task` that has no field. `omittedColumn` is a date column that is stored as the due date. */
function describeTask({ row, sectionName, comments }: TodoistTask, omittedColumn?: string): string {
  const labels = strings.import.noteLabels;
  const duration = row.getCell('duration');
  return formatFields([
    ['', row.getCell('description')],
    ['', comments.join('\n')],
    [labels.section, sectionName],
    [labels.date, omittedColumn === 'date' ? '' : row.getCell('date')],
    [labels.deadline, omittedColumn === 'deadline' ? '' : row.getCell('deadline')],
    [labels.responsible, row.getCell('responsible')],
    [labels.duration, duration && `${duration} ${row.getCell('duration unit')}`.trim()],
  ]);
}

function toProject(tasks: TodoistTask[], projectName: string): SourceItem[] {
  const project = createSourceItem(tasks[0]?.row.line ?? 1, projectName);
  for (const task of tasks)
    addChecklistEntry(project, { text: task.row.getCell('content'), state: 'unchecked' }, describeTask(task));
  return tasks.length === 0 ? [] : [project];
}

function findDueDate(row: NamedRow, dateOrder: DateOrder): { date: LocalDate; omittedColumn?: string } | null {
  for (const columnName of DATE_COLUMN_NAMES) {
    const candidates = parseDateText(row.getCell(columnName));
    const date = candidates?.[dateOrder];
    // A time of day has no field, so a cell that has one also stays in the notes.
    if (date) return { date, omittedColumn: candidates.time === null ? columnName : undefined };
  }
  return null;
}

function toObligations(tasks: TodoistTask[], dateOrder: DateOrder): SourceItem[] {
  const obligations: SourceItem[] = [];
  for (const task of tasks) {
    const text = task.row.getCell('content');
    const parent = Number(task.row.getCell('indent')) > 1 ? obligations.at(-1) : undefined;
    if (parent === undefined) {
      const due = findDueDate(task.row, dateOrder);
      obligations.push({
        ...createSourceItem(task.row.line, text),
        notes: [describeTask(task, due?.omittedColumn)],
        dueDate: due?.date,
      });
    } else {
      addChecklistEntry(parent, { text, state: 'unchecked' }, describeTask({ ...task, sectionName: '' }));
    }
  }
  return obligations;
}

/** `sourceName` is the file name without its extension. Todoist may append the project's id to it in brackets. */
export function parseTodoistProject(rows: NamedRow[], sourceName: string): ItemImportPlan {
  const { tasks, skippedRows } = collectTasks(rows);
  const projects = toProject(tasks, sourceName.replace(/\s\[\w+\]$/, ''));
  return { type: 'items', items: projects.map((item) => toImportedItem(item, 'project')), skippedRows };
}

/** `chosenDateOrder` applies when no date of the file settles the order. */
export function parseTodoistObligations(rows: NamedRow[], chosenDateOrder: DateOrder | null): ImportResult {
  const { tasks, skippedRows } = collectTasks(rows);
  const dateCells = tasks.flatMap(({ row }) => DATE_COLUMN_NAMES.map(row.getCell));
  const inferredOrder = inferDateOrder(dateCells.flatMap((cell) => parseDateText(cell) ?? []));
  const ambiguities = inferredOrder === null ? { dateText: dateCells.find(isAmbiguousDate) } : {};
  const dateOrder = inferredOrder ?? chosenDateOrder;
  if (dateOrder === null) return { plan: null, ambiguities };

  const items = toObligations(tasks, dateOrder).map((item) => toImportedItem(item, 'obligation'));
  return { plan: { type: 'items', items, skippedRows }, ambiguities };
}
