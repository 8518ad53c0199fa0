import type { Lane } from '@/domain/item';
import type { ImportSource } from './importSource';
import type { ImportPlan, ImportResult } from './importTypes';
import { parseList } from './listFormat';
import { parseMonitorEntries, type MonitorImportOptions } from './monitorFormat';
import { parseSpreadsheet } from './spreadsheetFormat';
import { parseTickTick } from './tickTickFormat';
import { parseTodoistObligations, parseTodoistProject } from './todoistFormat';

export type ImportOptions = MonitorImportOptions & { lane: Lane };

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  lane: 'project',
  monitorId: null,
  valueColumnIndex: null,
  dateOrder: null,
  decimalSeparator: null,
};

export function planImport(source: ImportSource, options: ImportOptions, now: Date): ImportResult {
  switch (source.format) {
    case 'list':
      return { plan: parseList(source.text, options.lane, now) };
    case 'spreadsheet':
      return { plan: parseSpreadsheet(source.columnNames, source.rows, options.lane) };
    case 'todoist':
      if (options.lane === 'obligation') return parseTodoistObligations(source.rows, options.dateOrder);
      return { plan: parseTodoistProject(source.rows, source.name) };
    case 'tickTick':
      return { plan: parseTickTick(source.rows, now) };
    case 'monitorEntries':
      return parseMonitorEntries(source.table, source.name, options, now);
  }
}

export function countPlannedRecords(plan: ImportPlan): number {
  return plan.type === 'items' ? plan.items.length : plan.entries.length;
}
