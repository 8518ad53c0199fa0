import { MAX_LENGTHS, MAX_PERIOD_VALUE, type ValidationCode } from '@/domain/fieldSchemas';

export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  new: 'New',
  view: 'View',
  retry: 'Retry',
  search: 'Search',
  clearSearch: 'Clear search',
  showAll: 'Show all',
  optional: 'Optional',
  loading: 'Loading',
  moreActions: 'More actions',
  moveUp: 'Move up',
  moveDown: 'Move down',
  reorder: (title: string): string => `Reorder ${title}`,
  remove: (text: string): string => `Remove ${text}`,
  irreversible: 'This can’t be undone.',
  writeFailed: 'That couldn’t be saved. Check your phone has free space, then try again.',
  readFailedTitle: 'This didn’t load',
  readFailedBody: 'Nothing has been lost. Try again in a moment.',
  discardTitle: 'Discard your changes?',
  discardBody: 'What you’ve entered here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const dates = {
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  nextWeek: 'In a week',
  date: 'Date',
  pickDate: 'Pick a date',
  clear: 'Clear date',
};

const describeLengthLimit = (maxLength: number): string =>
  `Keep this to ${maxLength.toLocaleString('en-GB')} characters or fewer.`;

/** Each function receives the text that failed validation. */
export const validation: Record<ValidationCode, (text: string) => string> = {
  titleRequired: () => 'Give it a title.',
  titleTooLong: () => describeLengthLimit(MAX_LENGTHS.title),
  textRequired: () => 'Write something here.',
  checklistTextTooLong: () => `Keep each step to ${MAX_LENGTHS.checklistText} characters or fewer.`,
  activityLogTextTooLong: () => describeLengthLimit(MAX_LENGTHS.activityLogText),
  documentBodyTooLong: () => `This is too long to save. ${describeLengthLimit(MAX_LENGTHS.documentBody)}`,
  categoryNameRequired: () => 'Give it a name.',
  categoryNameTooLong: () => describeLengthLimit(MAX_LENGTHS.categoryName),
  categoryNameDuplicate: () => 'You already have a category with that name.',
  categoryNameReserved: () => '“Uncategorised” is for items without a category. Choose another name.',
  periodOutOfRange: () => `Enter a whole number from 1 to ${MAX_PERIOD_VALUE}.`,
  numberInvalid: () => 'Enter a number, such as 72.4.',
  numberAmbiguous: (text) => {
    const decimalText = text.includes(',') ? text.replace(',', '.') : text.replace('.', ',');
    return `Enter ${text.replace(/[.,]/, '').trim()} or ${decimalText.trim()}, whichever you mean.`;
  },
  dateInvalid: () => 'Choose a date.',
  dateInFuture: () => 'Choose today or an earlier date.',
};

export const faults = {
  openFailed: {
    title: 'Twofold can’t open your data',
    body: 'Nothing has been deleted. Check your phone has free space, or restart it, then try again.',
  },
  migrationFailed: {
    title: 'The update didn’t finish',
    body: 'Your data is as it was before the update. Check your phone has free space, then try again.',
  },
  newerSchema: {
    title: 'Twofold needs an update',
    body: 'Your data was saved by a newer version and hasn’t been touched. Update Twofold, then try again.',
  },
  renderFailed: { title: 'Something went wrong', body: 'Everything you saved is safe. Try again to carry on.' },
  unknownRoute: { title: 'There’s nothing here', body: 'That link doesn’t lead anywhere in Twofold.' },
  openDashboard: 'Go to the dashboard',
  goBack: 'Go back',
};
