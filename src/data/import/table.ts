import Papa from 'papaparse';
import { FileError, type SkippedRow, type SkipReason } from '@/domain/fileProblems';
import { collapseWhitespace } from '@/domain/text';

/** The number of leading rows in which a header is searched. */
const SAMPLE_ROW_COUNT = 60;

/** The comma is last because it also occurs inside values, as a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];

/** `line` is the 1-based line on which the row starts. */
export type TableRow = { line: number; cells: string[] };

export type TableSample = { delimiter: string; rows: TableRow[] };

/** A row below a header. `getCell` returns an empty string for a column that the table does not have. */
export type NamedRow = TableRow & { getCell(columnName: string): string };

function toTableRows(records: string[][]): TableRow[] {
  let nextLine = 1;
  return records.map((cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
}

export function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

function hasContent(row: TableRow): boolean {
  return countFilledCells(row) > 0;
}

/** Parses the start of `text` with each delimiter, since a title above the header defeats Papa Parse's detection. */
export function sampleTable(text: string): TableSample[] {
  return DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
    return { delimiter, rows: toTableRows(data).filter(hasContent) };
  });
}

/** Returns the non-blank rows. Throws FileError for a malformed quote, after which row boundaries are unknown. */
export function parseTable(text: string, delimiter: string): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const rows = toTableRows(data);
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError !== undefined)
    throw new FileError({ code: 'unclosedQuote', line: rows[quoteError.row ?? 0]?.line ?? 1 });
  return rows.filter(hasContent);
}

export function getColumnNames(header: TableRow): string[] {
  return header.cells.map((cell) => collapseWhitespace(cell).toLowerCase());
}

function getColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[\s_-]/g, '');
}

export function hasColumns(header: TableRow, columnNames: string[]): boolean {
  const columnKeys = header.cells.map(getColumnKey);
  return columnNames.every((name) => columnKeys.includes(getColumnKey(name)));
}

/** Returns the rows below `header`, without repetitions of it. */
export function nameRows(header: TableRow, rows: TableRow[]): NamedRow[] {
  const columnKeys = header.cells.map(getColumnKey);
  const headerText = header.cells.join();
  return rows
    .filter(({ line, cells }) => line > header.line && cells.join() !== headerText)
    .map((row) => ({ ...row, getCell: (columnName) => row.cells[columnKeys.indexOf(getColumnKey(columnName))] ?? '' }));
}

export function getRowText({ cells }: TableRow): string {
  return cells.filter((cell) => cell !== '').join(' · ');
}

export function skipRow(row: TableRow, reason: SkipReason): SkippedRow {
  return { line: row.line, text: getRowText(row), reason };
}
