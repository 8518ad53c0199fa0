import { FileError } from '@/domain/fileProblems';
import { splitLines } from '@/domain/text';
import { strings } from '@/i18n/strings';
import { getBaseName, MAX_IMPORT_MEGABYTES, readFileText, type ReadableFile } from '../fileText';
import { analyzeMonitorTable, isMonitorTable, type MonitorTable } from './monitorTable';
import { findTitleColumnIndex } from './spreadsheetFormat';
import {
  getColumnNames,
  hasColumns,
  nameRows,
  parseTable,
  sampleTable,
  type NamedRow,
  type TableRow,
  type TableSample,
} from './table';

type HeaderFormat = 'todoist' | 'tickTick' | 'spreadsheet';

/** `name` is the file name without its extension, or a default name for pasted text. */
export type ImportSource = { name: string } & (
  | { format: 'list'; text: string }
  | { format: HeaderFormat; columnNames: string[]; rows: NamedRow[] }
  | { format: 'monitorEntries'; table: MonitorTable }
);

type HeaderMatch = { format: HeaderFormat; delimiter: string; header: TableRow };

/** Distinguishes a header from a line of a plain list that happens to contain the word "name" or "task". */
function isFollowedByTable(header: TableRow, { rows }: TableSample): boolean {
  if (header.cells.length === 1) return header === rows[0];
  const rowsBelow = rows.slice(rows.indexOf(header) + 1);
  return rowsBelow.length > 0 && rowsBelow.filter(({ cells }) => cells.length > 1).length * 2 >= rowsBelow.length;
}

function getHeaderFormat(row: TableRow, sample: TableSample, isTableFile: boolean): HeaderFormat | null {
  const columnNames = getColumnNames(row);
  if (hasColumns(row, ['type', 'content', 'indent'])) return 'todoist';
  if (hasColumns(row, ['list name', 'title', 'status'])) return 'tickTick';
  if (findTitleColumnIndex(columnNames) === -1) return hasColumns(row, ['type', 'content']) ? 'todoist' : null;
  return isTableFile || isFollowedByTable(row, sample) ? 'spreadsheet' : null;
}

/** Returns the first header row, under the delimiter that gives it the most columns. */
function findHeader(samples: TableSample[], isTableFile: boolean): HeaderMatch | undefined {
  const matches = samples.flatMap((sample) =>
    sample.rows.flatMap((header) => {
      const format = getHeaderFormat(header, sample, isTableFile);
      return format === null ? [] : { format, delimiter: sample.delimiter, header };
    }),
  );
  return matches.sort(
    (left, right) => left.header.line - right.header.line || right.header.cells.length - left.header.cells.length,
  )[0];
}

/** Determines the format from the content. Pasted text is a file with an empty name. Rejects with FileError. */
export async function readImportFile(file: ReadableFile): Promise<ImportSource> {
  const text = splitLines(await readFileText(file, MAX_IMPORT_MEGABYTES)).join('\n');
  if (text.trim() === '') throw new FileError({ code: 'empty' });
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) throw new FileError({ code: 'jsonImport' });

  const name = getBaseName(file.name) || strings.import.defaultSourceName;
  const isTableFile = /\.[ct]sv$/i.test(file.name);
  const samples = sampleTable(text);

  const match = findHeader(samples, isTableFile);
  if (match !== undefined) {
    const { format, delimiter, header } = match;
    return { name, format, columnNames: getColumnNames(header), rows: nameRows(header, parseTable(text, delimiter)) };
  }
  const monitorSample = samples.find(isMonitorTable);
  if (monitorSample !== undefined) {
    return { name, format: 'monitorEntries', table: analyzeMonitorTable(parseTable(text, monitorSample.delimiter)) };
  }
  const hasSeveralColumns = samples.some(
    ({ rows }) => rows.filter(({ cells }) => cells.length > 1).length * 2 > rows.length,
  );
  if (isTableFile && hasSeveralColumns) throw new FileError({ code: 'unknownColumns' });
  return { name, format: 'list', text };
}
