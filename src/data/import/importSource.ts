import { FileError } from '@/domain/fileProblems';
import { splitLines } from '@/domain/text';
import { strings } from '@/i18n/strings';
import { getBaseName, MAX_IMPORT_MEGABYTES, readFileText, type ReadableFile } from '../fileText';
import { analyzeMonitorTable, isMonitorTable, type MonitorTable } from './monitorTable';
import { findTitleColumnIndex } from './spreadsheetFormat';
import {
  countFilledCells,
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

type HeaderMatch = { format: HeaderFormat; header: TableRow; sample: TableSample };

/** A row above a header with more cells than this is data, not a title or a `key,value` line. */
const MAX_PREAMBLE_CELL_COUNT = 2;

/** Text copied from a chat or a Markdown document is often inside a code fence. */
const CODE_FENCE_PATTERN = /^```\w*\s*$/;

function getHeaderFormat(row: TableRow): HeaderFormat | null {
  if (hasColumns(row, ['list name', 'title', 'status'])) return 'tickTick';
  if (findTitleColumnIndex(getColumnNames(row)) !== -1) return 'spreadsheet';
  return hasColumns(row, ['type', 'content']) ? 'todoist' : null;
}

function hasSeveralColumns(rows: TableRow[]): boolean {
  return rows.filter(({ cells }) => cells.length > 1).length * 2 > rows.length;
}

/** Returns the rows that can be a header, in line order. A data row that contains a column name is excluded. */
function listHeaderMatches(samples: TableSample[]): HeaderMatch[] {
  const matches = samples.flatMap((sample) =>
    sample.rows.flatMap((header, index) => {
      const format = getHeaderFormat(header);
      const minDataCellCount = Math.max(MAX_PREAMBLE_CELL_COUNT + 1, countFilledCells(header));
      const isBelowData = sample.rows.slice(0, index).some((row) => countFilledCells(row) >= minDataCellCount);
      return format === null || isBelowData ? [] : { format, header, sample };
    }),
  );
  return matches.sort((left, right) => left.header.line - right.header.line);
}

/** Determines the format from the content. Pasted text is a file with an empty name. Rejects with FileError. */
export async function readImportFile(file: ReadableFile): Promise<ImportSource> {
  const lines = splitLines(await readFileText(file, MAX_IMPORT_MEGABYTES));
  const text = lines.map((line) => (CODE_FENCE_PATTERN.test(line) ? '' : line)).join('\n');
  if (text.trim() === '') throw new FileError({ code: 'empty' });
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) throw new FileError({ code: 'jsonImport' });

  const name = getBaseName(file.name) || strings.import.defaultSourceName;
  const isTableFile = /\.[ct]sv$/i.test(file.name);
  const samples = sampleTable(text);
  const headerMatches = listHeaderMatches(samples);

  function toTableSource({ format, header, sample }: HeaderMatch): ImportSource {
    return {
      name,
      format,
      columnNames: getColumnNames(header),
      rows: nameRows(header, parseTable(text, sample.delimiter)),
    };
  }

  // A line of a plain list can contain a comma and the word "name", so pasted text also needs columns below it.
  const tableMatch = headerMatches.find(
    ({ header, sample }) =>
      countFilledCells(header) > 1 &&
      (isTableFile || hasSeveralColumns(sample.rows.filter(({ line }) => line > header.line))),
  );
  if (tableMatch !== undefined) return toTableSource(tableMatch);

  const monitorSample = samples.find(
    (sample) => isMonitorTable(sample) && (isTableFile || hasSeveralColumns(sample.rows)),
  );
  if (monitorSample !== undefined) {
    return { name, format: 'monitorEntries', table: analyzeMonitorTable(parseTable(text, monitorSample.delimiter)) };
  }

  const singleColumnMatch = headerMatches.find(
    ({ header, sample }) => countFilledCells(header) === 1 && (isTableFile || header === sample.rows[0]),
  );
  if (singleColumnMatch !== undefined) return toTableSource(singleColumnMatch);

  if (isTableFile && samples.some(({ rows }) => hasSeveralColumns(rows)))
    throw new FileError({ code: 'unknownColumns' });
  return { name, format: 'list', text };
}
