import type { Dataset } from '@/domain/entities';
import { MAX_LENGTHS } from '@/domain/fieldSchemas';
import type { FileProblem, SkipReason } from '@/domain/fileProblems';
import { formatCount, joinWithAnd } from '../phrases';

/** Converts a path such as `checklistEntries.3.itemId` to "checklist entries, number 4, item id". */
function describePath(path: string): string {
  return path
    .split('.')
    .map((key) => (/^\d+$/.test(key) ? `number ${Number(key) + 1}` : key.replace(/[A-Z]/g, ' $&').toLowerCase()))
    .join(', ');
}

function describeProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'tooLarge':
      return `That’s larger than ${problem.maxMegabytes} MB, the most Twofold can read here.`;
    case 'notUtf8':
      return 'Twofold can’t read this file as text. Save it as UTF-8 (in a spreadsheet, “CSV UTF-8”) and try again.';
    case 'empty':
      return 'That’s empty. Choose something with text in it.';
    case 'documentTooLong':
      return `A document can hold ${MAX_LENGTHS.documentBody.toLocaleString('en-GB')} characters. Split this file and try again.`;
    case 'truncatedExport':
      return 'This file is cut short or damaged. Copy it again, or make a new export.';
    case 'foreignExport':
      return 'This isn’t a Twofold export. For a file from another app, use Import.';
    case 'newerExport':
      return 'This export comes from a newer version of Twofold. Update the app and try again.';
    case 'invalidValue':
      return `This export has a missing or invalid value (${describePath(problem.path)}). Try another export.`;
    case 'duplicateValue':
      return `This export has a duplicate (${describePath(problem.path)}). Try another export.`;
    case 'missingParent':
      return `This export refers to something it doesn’t contain (${describePath(problem.path)}). Try another export.`;
    case 'missingDetail':
      return `This export is missing an item’s details (${describePath(problem.path)}). Try another export.`;
    case 'activeLimitExceeded':
      return `This export has ${problem.activeCount} active projects, but its limit is ${problem.activeProjectLimit}. Try another export.`;
    case 'jsonImport':
      return 'This is a JSON file. If it’s a Twofold export, use Restore. Otherwise export it as CSV.';
    case 'unclosedQuote':
      return `A quotation mark on line ${problem.line} isn’t closed properly. Correct it and try again.`;
    case 'unknownColumns':
      return 'No column here is headed Title, Task or Name, and none holds dated readings. Add a header and try again.';
  }
}

function describeDataset(dataset: Dataset): string {
  const { items, checklistEntries, activityLogs, learnings, monitorEntries, documents } = dataset;
  return joinWithAnd(
    formatCount(items.length, 'item'),
    checklistEntries.length > 0 && formatCount(checklistEntries.length, 'step'),
    activityLogs.length > 0 && formatCount(activityLogs.length, 'log entry', 'log entries'),
    learnings.length > 0 && formatCount(learnings.length, 'learning'),
    monitorEntries.length > 0 && formatCount(monitorEntries.length, 'reading'),
    formatCount(documents.length, 'document'),
  );
}

export const files = {
  describeProblem,
  problemTitle: 'That file can’t be used',
  unchanged: 'Nothing has been changed.',
  readFailed: 'That file couldn’t be opened. Save a copy on this phone and try again.',
  reading: 'Reading the file…',
  keepOpen: 'Keep Twofold open for a moment.',
};

export const restore = {
  pickedFile: {
    title: 'Restore',
    hint: 'From a Twofold export',
    confirmTitle: (date: string): string => `Restore the export of ${date}?`,
  },
  preRestoreBackup: {
    title: 'Go back to your previous data',
    hint: 'As it was before the last restore',
    confirmTitle: (date: string): string => `Go back to your data of ${date}?`,
  },
  confirmBody: (dataset: Dataset): string =>
    `It holds ${describeDataset(dataset)}, and replaces everything in Twofold. What you have now is kept, so you can go back to it in Settings.`,
  confirm: 'Replace everything',
  inProgress: 'Restoring',
  done: 'Your data is restored',
};

export const importStrings = {
  title: 'Import',
  entryTitle: 'Import from another app',
  entryHint: 'Todoist, TickTick or a spreadsheet',
  subtitle: 'You’ll see a preview before anything is added',
  chooseFile: 'Choose a file',
  chooseFileHint: (maxMegabytes: number): string =>
    `Todoist, TickTick, a list, or a CSV of tasks or readings. Up to ${maxMegabytes} MB.`,
  paste: 'Or paste a list',
  pastePlaceholder: 'Record an EP\n  Write four songs\n  Book the hall\nLearn Spanish',
  pasteHint: 'Each line becomes an item. Indented lines become its steps.',
  preview: 'Preview',
  changeSource: 'Start again',
  formats: {
    list: 'A list',
    spreadsheet: 'A spreadsheet',
    todoist: 'A Todoist project',
    tickTick: 'A TickTick backup',
    monitorEntries: 'Readings',
  },
  defaultSourceName: 'Imported',
  lane: 'Add to',
  todoistLane: 'Import as',
  todoistLanes: { project: 'One project', obligation: 'Obligations' },
  newMonitor: 'New monitor',
  valueColumn: 'Which column holds the readings?',
  columnNumber: (index: number): string => `Column ${index + 1}`,
  dateOrder: (example: string): string => `How should ${example} be read?`,
  dateOrders: { dayFirst: 'Day first', monthFirst: 'Month first' },
  decimalSeparator: (example: string): string => `What does ${example} use for decimals?`,
  decimalSeparators: { '.': 'A point (1,000.5)', ',': 'A comma (1.000,5)' },
  toAdd: 'To add',
  nothingToAdd: 'Nothing new to add',
  skipped: 'Skipped',
  skippedLine: (line: number): string => `Line ${line}`,
  skipReasons: {
    heading: 'A heading',
    missingTitle: 'No title',
    notATask: 'Not a task',
    abandoned: 'Marked “Won’t do”',
    duplicate: 'Already in Twofold',
    unreadableDate: 'Unreadable date',
    futureDate: 'Date is in the future',
    missingValue: 'No value',
    unreadableValue: 'Unreadable value',
    extraCells: 'More cells than columns',
  } satisfies Record<SkipReason, string>,
  itemCount: (count: number): string => formatCount(count, 'item'),
  entryCount: (count: number): string => formatCount(count, 'reading'),
  confirm: (countText: string): string => `Import ${countText}`,
  inProgress: 'Importing',
  done: (countText: string): string => `Imported ${countText}`,
  noteLabels: {
    section: 'Section',
    date: 'Date',
    deadline: 'Deadline',
    responsible: 'Responsible',
    duration: 'Duration',
    start: 'Start',
    due: 'Due',
    repeat: 'Repeats',
    tags: 'Tags',
    listGroup: 'Folder',
  },
};
