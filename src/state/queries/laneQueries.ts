import type { RepositoryReader, StatusCounts } from '@/data/repository';
import type { LeisureCategory } from '@/domain/entities';
import type { ItemFilter, ItemListId, Lane } from '@/domain/item';
import { addCalendarDays, MAX_LOCAL_DATE, MIN_LOCAL_DATE, toLocalDate, type LocalDate } from '@/domain/localDate';
import { hasMoreRows, toPage, type Page, type Query } from '../query';
import { readDueMonitors } from './dueQueries';
import { summarizeItems, type ItemSummary } from './itemSummaries';
import { readCategories } from './settingsQueries';

type LaneFigures =
  | { lane: 'obligation'; overdueCount: number; dueTodayCount: number }
  | { lane: 'project'; activeProjectLimit: number }
  | { lane: 'monitor'; dueCount: number }
  | { lane: 'leisure'; plannedCount: number; categories: LeisureCategory[] };

export type LaneOverview = LaneFigures & { counts: StatusCounts };

async function readLaneFigures(reader: RepositoryReader, lane: Lane, today: LocalDate): Promise<LaneFigures> {
  switch (lane) {
    case 'obligation': {
      const [overdueCount, dueTodayCount] = await Promise.all([
        reader.countScheduledItems(lane, { startDate: MIN_LOCAL_DATE, endDate: addCalendarDays(today, -1) }),
        reader.countScheduledItems(lane, { startDate: today, endDate: today }),
      ]);
      return { lane, overdueCount, dueTodayCount };
    }
    case 'project':
      return { lane, activeProjectLimit: (await reader.getSettings()).activeProjectLimit };
    case 'monitor':
      return { lane, dueCount: (await readDueMonitors(reader, today)).length };
    case 'leisure': {
      const [plannedCount, categories] = await Promise.all([
        reader.countScheduledItems(lane, { startDate: today, endDate: MAX_LOCAL_DATE }),
        readCategories(reader),
      ]);
      return { lane, plannedCount, categories };
    }
  }
}

export function createLaneOverviewQuery(lane: Lane): Query<LaneOverview> {
  return {
    key: `laneOverview:${lane}`,
    scopes: [`lane:${lane}`, 'settings', 'categories'],
    load: ({ repository, now }) =>
      repository.read(async (reader) => {
        const [counts, figures] = await Promise.all([
          reader.countItemsByStatus(lane),
          readLaneFigures(reader, lane, toLocalDate(now)),
        ]);
        return { ...figures, counts };
      }),
  };
}

export function createItemListQuery({ lane, status }: ItemListId, filter: ItemFilter): Query<Page<ItemSummary>> {
  return {
    key: `itemList:${lane}:${status}:${JSON.stringify(filter)}`,
    scopes: [`lane:${lane}`, 'documents', 'categories'],
    hasMore: hasMoreRows,
    load: ({ repository, now, rowLimit }) =>
      repository.read(async (reader) => {
        const { rows, hasMore } = toPage(
          await reader.listItems({ lane, status }, { filter, limit: rowLimit + 1 }),
          rowLimit,
        );
        return { rows: await summarizeItems(reader, rows, now), hasMore };
      }),
  };
}
