import type { RepositoryReader } from '@/data/repository';
import { getDueDateRange, getDueStatus, getScheduledDate, isDue, sortDueItems, type DueItem } from '@/domain/dueDates';
import type { Monitor } from '@/domain/item';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { hasMoreRows, toPage, type Page, type Query, type Scope } from '../query';
import { summarizeMonitors } from './itemSummaries';

const DASHBOARD_SCHEDULED_ITEM_COUNT = 5;
const DUE_SCOPES: Scope[] = ['lane:obligation', 'lane:monitor', 'lane:leisure'];

export async function readOpenMonitors(reader: RepositoryReader): Promise<Monitor[]> {
  const monitorLists = await Promise.all([
    reader.listItems({ lane: 'monitor', status: 'active' }),
    reader.listItems({ lane: 'monitor', status: 'backlog' }),
  ]);
  return monitorLists.flat();
}

export async function readDueMonitors(reader: RepositoryReader, today: LocalDate): Promise<DueItem[]> {
  const monitors = await summarizeMonitors(reader, await readOpenMonitors(reader), 1);
  const dueItems = monitors.map((item) => ({ item, dueStatus: getDueStatus(item.nextDueDate, today) }));
  return sortDueItems(dueItems.filter(({ dueStatus }) => isDue(dueStatus)));
}

/** Returns every due monitor, then at most `scheduledItemLimit` due obligations and leisure items. */
async function readDueItems(
  reader: RepositoryReader,
  today: LocalDate,
  scheduledItemLimit: number,
): Promise<Page<DueItem>> {
  const [monitors, obligations, leisureItems] = await Promise.all([
    readDueMonitors(reader, today),
    reader.listScheduledItems('obligation', getDueDateRange('obligation', today), scheduledItemLimit + 1),
    reader.listScheduledItems('leisure', getDueDateRange('leisure', today), scheduledItemLimit + 1),
  ]);
  const { rows, hasMore } = toPage([...obligations, ...leisureItems], scheduledItemLimit);
  const scheduledItems = rows.map((item) => ({ item, dueStatus: getDueStatus(getScheduledDate(item), today) }));
  return { rows: [...monitors, ...scheduledItems], hasMore };
}

export const dashboardDueQuery: Query<Page<DueItem>> = {
  key: 'dashboardDue',
  scopes: DUE_SCOPES,
  load: ({ repository, now }) =>
    repository.read((reader) => readDueItems(reader, toLocalDate(now), DASHBOARD_SCHEDULED_ITEM_COUNT)),
};

export const allDueQuery: Query<Page<DueItem>> = {
  key: 'allDue',
  scopes: DUE_SCOPES,
  hasMore: hasMoreRows,
  load: ({ repository, now, rowLimit }) =>
    repository.read((reader) => readDueItems(reader, toLocalDate(now), rowLimit)),
};
