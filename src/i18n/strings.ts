import { common, dates, faults, validation } from './en/common';
import { dashboard } from './en/dashboard';
import { documents, search } from './en/documents';
import { itemActions } from './en/itemActions';
import { detail, editor, records } from './en/itemScreens';
import { items, lanes } from './en/lanes';
import { completion, insights, review } from './en/review';
import { categories, privacy, settings } from './en/settings';
import { files, importStrings, restore } from './en/transfer';

/** Every user-visible string. A string with parameters is a function. */
export const strings = {
  common,
  dates,
  validation,
  faults,
  dashboard,
  lanes,
  items,
  itemActions,
  editor,
  detail,
  records,
  documents,
  search,
  completion,
  review,
  insights,
  settings,
  categories,
  privacy,
  files,
  restore,
  import: importStrings,
};
