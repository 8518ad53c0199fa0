import { parseISO } from 'date-fns/parseISO';
import { hasAmbiguousSeparator, type DecimalSeparator } from '@/domain/decimal';
import { MAX_LENGTHS } from '@/domain/fieldSchemas';
import type { SkipReason } from '@/domain/fileProblems';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { collapseWhitespace, truncateText } from '@/domain/text';
import {
  inferDateOrder,
  isAmbiguousDate,
  parseDateText,
  parseTimeText,
  type DateCandidates,
  type DateOrder,
} from './dateText';
import type { Ambiguities, ImportedMonitorEntry, ImportResult, MonitorImportPlan } from './importTypes';
import type { MonitorTable, ValueColumn } from './monitorTable';
import { inferDecimalSeparator, parseNumberText, toNumber, type NumberText } from './numberText';
import { getRowText, skipRow, type TableRow } from './table';

/** A null value means that the user has not answered. A null `monitorId` selects the monitor by name. */
export type MonitorImportOptions = {
  monitorId: string | null;
  valueColumnIndex: number | null;
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
};

type ParsedRow = TableRow & { date: DateCandidates | null; valueCell: string; number: NumberText | null };

type ColumnFormat = { dateOrder: DateOrder; decimalSeparator: DecimalSeparator; unit: string };

const HEADER_UNIT_PATTERN = /[([]([^()[\]]{1,20})[)\]]$/;
const DEFAULT_TIME = '12:00:00';

function toEntry(
  row: ParsedRow,
  table: MonitorTable,
  format: ColumnFormat,
  today: LocalDate,
): ImportedMonitorEntry | SkipReason {
  const loggedDate = row.date?.[format.dateOrder] ?? null;
  if (loggedDate === null) return 'unreadableDate';
  if (loggedDate > today) return 'futureDate';
  // An unquoted decimal comma in a comma-separated file splits a value across two cells.
  if (row.cells.slice(table.columnCount).some((cell) => cell !== '')) return 'extraCells';
  if (row.valueCell === '') return 'missingValue';
  if (row.number === null || ![format.unit, ''].includes(row.number.unit)) return 'unreadableValue';

  const textCells = row.cells.filter(
    (cell, index) =>
      cell !== '' && index !== table.dateColumnIndex && !table.valueColumns.some((column) => column.index === index),
  );
  const time = row.date?.time ?? textCells.map(parseTimeText).find((text) => text !== null) ?? DEFAULT_TIME;
  return {
    line: row.line,
    sourceText: getRowText(row),
    loggedDate,
    loggedAt: parseISO(`${loggedDate}T${time}`).toISOString(),
    value: toNumber(row.number, format.decimalSeparator),
    note: textCells.join(' · '),
  };
}

function describeMonitor(
  column: ValueColumn,
  sourceName: string,
  cellUnit: string,
): { title: string; valueUnit: string } {
  const name = collapseWhitespace(column.name.replace(HEADER_UNIT_PATTERN, ''));
  return {
    title: truncateText(name || sourceName, MAX_LENGTHS.title),
    valueUnit: HEADER_UNIT_PATTERN.exec(column.name)?.[1]?.trim() ?? cellUnit,
  };
}

export function parseMonitorEntries(
  table: MonitorTable,
  sourceName: string,
  options: MonitorImportOptions,
  now: Date,
): ImportResult {
  const { valueColumns, dateColumnIndex } = table;
  const ambiguities: Ambiguities = valueColumns.length > 1 ? { valueColumns } : {};
  const column =
    valueColumns.length > 1 ? valueColumns.find(({ index }) => index === options.valueColumnIndex) : valueColumns[0];
  if (column === undefined) return { plan: null, ambiguities };

  const rows = table.rows.map((row): ParsedRow => {
    const valueCell = row.cells[column.index] ?? '';
    return {
      ...row,
      date: parseDateText(row.cells[dateColumnIndex] ?? ''),
      valueCell,
      number: parseNumberText(valueCell),
    };
  });
  const numbers = rows.flatMap(({ number }) => number ?? []);

  const inferredOrder = inferDateOrder(rows.flatMap(({ date }) => date ?? []));
  const inferredSeparator = inferDecimalSeparator(numbers);
  if (inferredOrder === null)
    ambiguities.dateText = rows.map(({ cells }) => cells[dateColumnIndex] ?? '').find(isAmbiguousDate);
  if (inferredSeparator === null)
    ambiguities.numberText = numbers.find(({ digits }) => hasAmbiguousSeparator(digits))?.digits;

  const dateOrder = inferredOrder ?? options.dateOrder;
  const decimalSeparator = inferredSeparator ?? options.decimalSeparator;
  if (dateOrder === null || decimalSeparator === null) return { plan: null, ambiguities };

  const unit = numbers.find((number) => number.unit !== '')?.unit ?? '';
  const monitor = { id: options.monitorId, ...describeMonitor(column, sourceName, unit) };
  const plan: MonitorImportPlan = { type: 'monitorEntries', monitor, entries: [], skippedRows: [] };
  const today = toLocalDate(now);
  for (const row of rows) {
    const result = toEntry(row, table, { dateOrder, decimalSeparator, unit }, today);
    if (typeof result === 'string') plan.skippedRows.push(skipRow(row, result));
    else plan.entries.push(result);
  }
  return { plan, ambiguities };
}
