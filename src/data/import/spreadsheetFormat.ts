import type { Lane } from '@/domain/item';
import { createSourceItem, formatFields, toImportedItem } from './importedItem';
import type { ItemImportPlan } from './importTypes';
import { skipRow, type NamedRow } from './table';

const TITLE_COLUMN_NAMES = ['title', 'task', 'task name', 'name'];
const NOTES_COLUMN_NAMES = ['notes', 'note'];

/** Returns -1 when `columnNames` has no title column. */
export function findTitleColumnIndex(columnNames: string[]): number {
  const titleColumnName = TITLE_COLUMN_NAMES.find((name) => columnNames.includes(name));
  return titleColumnName === undefined ? -1 : columnNames.indexOf(titleColumnName);
}

function getLabel(columnName = ''): string {
  return NOTES_COLUMN_NAMES.includes(columnName) ? '' : columnName.charAt(0).toUpperCase() + columnName.slice(1);
}

/** Each row is an item. Every column except the title goes to its notes. */
export function parseSpreadsheet(columnNames: string[], rows: NamedRow[], lane: Lane): ItemImportPlan {
  const plan: ItemImportPlan = { type: 'items', items: [], skippedRows: [] };
  const titleIndex = findTitleColumnIndex(columnNames);
  for (const row of rows) {
    const title = row.cells[titleIndex] ?? '';
    if (title === '') {
      plan.skippedRows.push(skipRow(row, 'missingTitle'));
      continue;
    }
    const notes = formatFields(
      row.cells.map((cell, index) => [getLabel(columnNames[index]), index === titleIndex ? '' : cell]),
    );
    plan.items.push(toImportedItem({ ...createSourceItem(row.line, title), notes: [notes] }, lane));
  }
  return plan;
}
