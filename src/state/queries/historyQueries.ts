import type { ActivityLog } from '@/domain/entities';
import {
  computeChanges,
  getChartStartDate,
  type ChartRange,
  type DatedValue,
  type MonitorEntryChange,
} from '@/domain/monitorValues';
import { hasMoreRows, toPage, type Page, type Query } from '../query';

/** Entries read past the end of a page, so that its last rows find an earlier value across entries without one. */
export const CHANGE_LOOKBEHIND_COUNT = 20;

export function createActivityLogsQuery(itemId: string): Query<Page<ActivityLog>> {
  return {
    key: `activityLogs:${itemId}`,
    scopes: [`item:${itemId}`],
    hasMore: hasMoreRows,
    load: ({ repository, rowLimit }) =>
      repository.read(async (reader) =>
        toPage(await reader.listChildren('activityLogs', [itemId], rowLimit + 1), rowLimit),
      ),
  };
}

export function createMonitorEntriesQuery(itemId: string): Query<Page<MonitorEntryChange>> {
  return {
    key: `monitorEntries:${itemId}`,
    scopes: [`item:${itemId}`],
    hasMore: hasMoreRows,
    load: ({ repository, rowLimit }) =>
      repository.read(async (reader) => {
        const entries = await reader.listChildren('monitorEntries', [itemId], rowLimit + CHANGE_LOOKBEHIND_COUNT);
        return toPage(computeChanges(entries), rowLimit);
      }),
  };
}

export function createChartValuesQuery(itemId: string, range: ChartRange): Query<DatedValue[]> {
  return {
    key: `chartValues:${itemId}:${range}`,
    scopes: [`item:${itemId}`],
    load: ({ repository }) =>
      repository.read(async (reader) => {
        const lastValueDate = await reader.getLastValueDate(itemId);
        return lastValueDate === null ? [] : reader.listMonitorValues(itemId, getChartStartDate(range, lastValueDate));
      }),
  };
}
