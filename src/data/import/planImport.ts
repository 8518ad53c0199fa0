import type { Lane } from '@/domain/item';
import type { ImportSource } from './importSource';
import type { ImportPlan } from './importTypes';
import { parseList } from './listFormat';
import { parseMonitorEntries, type Ambiguities, type MonitorImportOptions } from './monitorFormat';
import { parseSpreadsheet } from './spreadsheetFormat';
import { parseTickTick } from './tickTickFormat';
import { parseTodoist } from './todoistFormat';

export type ImportOptions = MonitorImportOptions & { lane: Lane };

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  lane: 'project',
  monitorId: null,
  valueColumnIndex: null,
  dateOrder: null,
  decimalSeparator: null,
};

/** `plan` is null until `options` answers every element of `ambiguities`. */
export type ImportPreviewData = { plan: ImportPlan | null; ambiguities?: Ambiguities };

export function planImport(source: ImportSource, options: ImportOptions, now: Date): ImportPreviewData {
  switch (source.format) {
    case 'list':
      return { plan: parseList(source.text, options.lane, now) };
    case 'spreadsheet':
      return { plan: parseSpreadsheet(source.columnNames, source.rows, options.lane) };
    case 'todoist':
      return { plan: parseTodoist(source.rows, source.name, options.lane === 'obligation' ? 'obligation' : 'project') };
    case 'tickTick':
      return { plan: parseTickTick(source.rows, now) };
    case 'monitorEntries':
      return parseMonitorEntries(source.table, source.name, options, now);
  }
}

export function countPlannedRecords(plan: ImportPlan): number {
  return plan.type === 'items' ? plan.items.length : plan.entries.length;
}
