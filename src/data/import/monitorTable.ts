import { FileError } from '@/domain/fileProblems';
import { parseDateText } from './dateText';
import { parseNumberText } from './numberText';
import { countFilledCells, type TableRow, type TableSample } from './table';

export type ValueColumn = { index: number; name: string };

/** `rows` excludes the header and anything above it. */
export type MonitorTable = {
  rows: TableRow[];
  columnCount: number;
  dateColumnIndex: number;
  valueColumns: ValueColumn[];
};

/** The number of non-blank cells of a column from which its type is inferred. */
const COLUMN_SAMPLE_SIZE = 100;

const isDate = (cell: string): boolean => parseDateText(cell) !== null;
const isNumber = (cell: string): boolean => parseNumberText(cell) !== null;

function hasSeveralCells(row: TableRow): boolean {
  return countFilledCells(row) > 1;
}

function isEntryRow({ cells }: TableRow): boolean {
  return cells.some(isDate) && cells.some(isNumber);
}

/** True when, from the first row with a date and a number onwards, at least half of the rows have a date. */
export function isMonitorTable({ rows }: TableSample): boolean {
  const firstEntryIndex = rows.findIndex(isEntryRow);
  if (firstEntryIndex === -1) return false;
  const dataRows = rows.slice(firstEntryIndex);
  return dataRows.filter(({ cells }) => cells.some(isDate)).length * 2 >= dataRows.length;
}

function getMatchRatio(rows: TableRow[], columnIndex: number, isMatch: (cell: string) => boolean): number {
  const cells = rows.flatMap((row) => row.cells[columnIndex] || []).slice(0, COLUMN_SAMPLE_SIZE);
  return cells.length === 0 ? 0 : cells.filter(isMatch).length / cells.length;
}

/** Finds the columns by the type of their cells, since the header is optional and can be in any language. */
export function analyzeMonitorTable(allRows: TableRow[]): MonitorTable {
  const firstEntryIndex = allRows.findIndex(isEntryRow);
  const header = allRows
    .slice(0, firstEntryIndex)
    .findLast((row) => hasSeveralCells(row) && !row.cells.some((cell) => isDate(cell) || isNumber(cell)));
  const firstRowIndex = header === undefined ? allRows.findIndex(hasSeveralCells) : allRows.indexOf(header) + 1;
  const rows = allRows.slice(firstRowIndex).filter(({ cells }) => cells.join() !== header?.cells.join());

  const columnCount = (header ?? allRows[firstEntryIndex])?.cells.length ?? 0;
  const columns = Array.from({ length: columnCount }, (_, index) => ({ index, name: header?.cells[index] ?? '' }));
  const dateRatios = columns.map(({ index }) => getMatchRatio(rows, index, isDate));
  const dateColumnIndex = dateRatios.indexOf(dateRatios.reduce((maximum, ratio) => Math.max(maximum, ratio), 0));
  const valueColumns = columns.filter(
    ({ index }) => index !== dateColumnIndex && getMatchRatio(rows, index, isNumber) >= 0.5,
  );
  if (valueColumns.length === 0) throw new FileError({ code: 'unknownColumns' });
  return { rows, columnCount, dateColumnIndex, valueColumns };
}
