import type { RepositoryReader } from '@/data/repository';
import { findNextEntry, type ChecklistProgress } from '@/domain/checklist';
import { getNextDueDate, getPeriod } from '@/domain/dueDates';
import type { ChecklistEntry, MonitorEntry } from '@/domain/entities';
import { filterByLane, type Item, type LeisureItem, type Monitor, type Obligation, type Project } from '@/domain/item';
import type { LocalDate } from '@/domain/localDate';
import type { DatedValue } from '@/domain/monitorValues';
import { getIds } from '@/domain/ordering';
import { countActiveDays, countInactiveDays, isInactive } from '@/domain/projectActivity';

const SPARKLINE_ENTRY_COUNT = 8;

export type ObligationSummary = Obligation & { progress: ChecklistProgress; documentCount: number };

export type ProjectWithActivity = Project & {
  activeDayCount: number;
  /** Null unless the project is active and has reached the inactivity threshold. */
  inactiveDayCount: number | null;
  lastLogDate: LocalDate | null;
};

export type ProjectSummary = ProjectWithActivity & { progress: ChecklistProgress; nextEntry: ChecklistEntry | null };

export type MonitorSummary = Monitor & {
  lastEntry: MonitorEntry | null;
  nextDueDate: LocalDate | null;
  /** Oldest first. */
  recentValues: DatedValue[];
};

export type LeisureSummary = LeisureItem & { categoryName: string | null };

/** An item with the derived values that its row displays. */
export type ItemSummary = ObligationSummary | ProjectSummary | MonitorSummary | LeisureSummary;

/** Returns a function that looks up the elements of `records` by item id, in their original order. */
function indexByItem<Child extends { itemId: string }>(records: Child[]): (itemId: string) => Child[] {
  const recordsByItemId = new Map<string, Child[]>();
  for (const record of records)
    recordsByItemId.set(record.itemId, [...(recordsByItemId.get(record.itemId) ?? []), record]);
  return (itemId) => recordsByItemId.get(itemId) ?? [];
}

async function summarizeObligations(reader: RepositoryReader, obligations: Obligation[]): Promise<ObligationSummary[]> {
  const getStatistics = indexByItem(await reader.listItemStatistics(getIds(obligations)));
  return obligations.map((obligation) => {
    const { doneCount = 0, totalCount = 0, documentCount = 0 } = getStatistics(obligation.id)[0] ?? {};
    return { ...obligation, progress: { doneCount, totalCount }, documentCount };
  });
}

export async function summarizeProjects(
  reader: RepositoryReader,
  projects: Project[],
  now: Date,
): Promise<ProjectSummary[]> {
  const activeIds = getIds(projects.filter(({ status }) => status === 'active'));
  const [getStatistics, getPeriods, getFirstEntries, getActivity] = await Promise.all([
    reader.listItemStatistics(getIds(projects)).then(indexByItem),
    reader.listChildren('activePeriods', getIds(projects)).then(indexByItem),
    activeIds.length === 0 ? () => [] : reader.listFirstEntriesByState(activeIds).then(indexByItem),
    activeIds.length === 0 ? () => [] : reader.listLatestActivity(activeIds).then(indexByItem),
  ]);
  return projects.map((project) => {
    const { doneCount = 0, totalCount = 0 } = getStatistics(project.id)[0] ?? {};
    const { lastActivityAt = null, lastLogDate = null } = getActivity(project.id)[0] ?? {};
    const periods = getPeriods(project.id);
    const inactiveDayCount = project.status === 'active' ? countInactiveDays(periods, lastActivityAt, now) : 0;
    return {
      ...project,
      progress: { doneCount, totalCount },
      nextEntry: findNextEntry(getFirstEntries(project.id)),
      activeDayCount: countActiveDays(periods, now),
      inactiveDayCount: isInactive(inactiveDayCount) ? inactiveDayCount : null,
      lastLogDate,
    };
  });
}

export async function summarizeMonitors(
  reader: RepositoryReader,
  monitors: Monitor[],
  entryCount = SPARKLINE_ENTRY_COUNT,
): Promise<MonitorSummary[]> {
  const getEntries = indexByItem(await reader.listChildren('monitorEntries', getIds(monitors), entryCount));
  return monitors.map((monitor) => {
    const entries = getEntries(monitor.id);
    const lastEntry = entries[0] ?? null;
    return {
      ...monitor,
      lastEntry,
      nextDueDate: getNextDueDate(lastEntry?.loggedDate ?? null, getPeriod(monitor)),
      recentValues: entries
        .flatMap(({ loggedDate, value }) => (value === null ? [] : { date: loggedDate, value }))
        .reverse(),
    };
  });
}

async function summarizeLeisureItems(reader: RepositoryReader, items: LeisureItem[]): Promise<LeisureSummary[]> {
  const categories = await reader.listAll('leisureCategories');
  return items.map((item) => ({
    ...item,
    categoryName: categories.find(({ id }) => id === item.categoryId)?.name ?? null,
  }));
}

/** All of `items` are in one lane. The statement count does not depend on their number. */
export async function summarizeItems(reader: RepositoryReader, items: Item[], now: Date): Promise<ItemSummary[]> {
  switch (items[0]?.lane) {
    case undefined:
      return [];
    case 'obligation':
      return summarizeObligations(reader, filterByLane(items, 'obligation'));
    case 'project':
      return summarizeProjects(reader, filterByLane(items, 'project'), now);
    case 'monitor':
      return summarizeMonitors(reader, filterByLane(items, 'monitor'));
    case 'leisure':
      return summarizeLeisureItems(reader, filterByLane(items, 'leisure'));
  }
}
