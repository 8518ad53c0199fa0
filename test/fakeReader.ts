import type { RepositoryReader } from '@/data/repository';
import { BODY_PREFIX_LENGTH } from '@/domain/documents';
import { getScheduledDate } from '@/domain/dueDates';
import { CHILD_ENTITY_NAMES } from '@/domain/entities';
import { ITEM_STATUSES } from '@/domain/item';
import { isDisplayedDescending } from '@/domain/ordering';

function sortBy(records, getKey) {
  return [...records].sort(
    (left, right) => Number(getKey(left) > getKey(right)) - Number(getKey(left) < getKey(right)),
  );
}

const findMaximum = (values) =>
  sortBy(
    values.filter((value) => value !== null),
    (value) => value,
  ).at(-1) ?? null;

const CHILD_SORTERS = {
  checklistEntries: (records) => sortBy(records, (entry) => entry.sortIndex),
  activityLogs: (records) => sortBy(records, (log) => log.date + log.createdAt).reverse(),
  learnings: (records) => sortBy(records, (learning) => learning.createdAt).reverse(),
  monitorEntries: (records) => sortBy(records, (entry) => entry.loggedDate + entry.loggedAt).reverse(),
  activePeriods: (records) => sortBy(records, (period) => period.startedAt),
};

function matchesFilter(item, filter) {
  if (filter?.type === 'requestor') return (item.requestor !== null) === filter.hasRequestor;
  return filter?.type !== 'category' || item.categoryId === filter.categoryId;
}

/** `tables` is a Dataset with an `itemDraft`. */
export function createFakeReader(tables): RepositoryReader {
  const getChildren = (name, itemId) => CHILD_SORTERS[name](tables[name].filter((child) => child.itemId === itemId));
  const getList = ({ lane, status }) =>
    sortBy(
      tables.items.filter((item) => item.lane === lane && item.status === status),
      (item) => item.sortIndex,
    );

  function getScheduledItems(lane, { startDate, endDate }) {
    const openItems = [...getList({ lane, status: 'active' }), ...getList({ lane, status: 'backlog' })];
    return sortBy(
      openItems.filter((item) => getScheduledDate(item) >= startDate && getScheduledDate(item) <= endDate),
      getScheduledDate,
    );
  }

  const queries = {
    getSettings: () => tables.settings,
    getItemDraft: () => tables.itemDraft,
    listByIds: (name, ids) => tables[name].filter(({ id }) => ids.includes(id)),
    listAll: (name) => tables[name],
    listChildren: (name, itemIds, limitPerItem) =>
      itemIds.flatMap((itemId) => getChildren(name, itemId).slice(0, limitPerItem)),
    countChildren: (itemId) =>
      Object.fromEntries(CHILD_ENTITY_NAMES.map((name) => [name, getChildren(name, itemId).length])),

    listItems(listId, { filter, limit } = {}) {
      const items = getList(listId).filter((item) => matchesFilter(item, filter));
      return (isDisplayedDescending(listId.status) ? items.reverse() : items).slice(0, limit);
    },
    listSortPositions: (listId) => getList(listId).map(({ id, sortIndex }) => ({ id, sortIndex })),
    getMaxSortIndex: (listId) => getList(listId).at(-1)?.sortIndex ?? null,
    countItemsByStatus: (lane) =>
      Object.fromEntries(ITEM_STATUSES.map((status) => [status, getList({ lane, status }).length])),
    getFirstItemCreatedAt: () => tables.items.map(({ createdAt }) => createdAt).sort()[0] ?? null,
    listCompletions: (startTime) =>
      sortBy(
        tables.items.filter(({ completedAt }) => completedAt >= startTime),
        (item) => item.completedAt,
      )
        .reverse()
        .map(({ id, lane, title, completedAt }) => ({ id, lane, title, completedAt })),
    listScheduledItems: (lane, range, limit) => getScheduledItems(lane, range).slice(0, limit),
    countScheduledItems: (lane, range) => getScheduledItems(lane, range).length,
    listRequestors: (limit) =>
      [...new Set(tables.items.flatMap(({ requestor }) => requestor ?? []).reverse())].slice(0, limit),
    listItemsByTitle: (titles) => tables.items.filter(({ title }) => titles.includes(title)),

    listItemStatistics: (itemIds) =>
      itemIds.map((itemId) => ({
        itemId,
        totalCount: getChildren('checklistEntries', itemId).length,
        doneCount: getChildren('checklistEntries', itemId).filter(({ state }) => state === 'done').length,
        documentCount: tables.documents.filter(({ linkedItemId }) => linkedItemId === itemId).length,
      })),
    listLatestActivity: (itemIds) =>
      itemIds.map((itemId) => ({
        itemId,
        lastLogDate: getChildren('activityLogs', itemId)[0]?.date ?? null,
        lastActivityAt: findMaximum([
          ...getChildren('checklistEntries', itemId).map(({ stateChangedAt }) => stateChangedAt),
          ...[...getChildren('activityLogs', itemId), ...getChildren('learnings', itemId)].map(
            ({ createdAt }) => createdAt,
          ),
        ]),
      })),
    listFirstEntriesByState: (itemIds) =>
      itemIds.flatMap((itemId) =>
        getChildren('checklistEntries', itemId).filter(
          (entry, _, entries) => entry === entries.find(({ state }) => state === entry.state),
        ),
      ),
    countProgress: (startTime, startDate) => ({
      doneChecklistCount: tables.checklistEntries.filter(
        (entry) => entry.state === 'done' && entry.stateChangedAt >= startTime,
      ).length,
      activityLogCount: tables.activityLogs.filter((log) => log.date >= startDate && log.createdAt >= startTime).length,
    }),
    getLastValueDate: (itemId) =>
      getChildren('monitorEntries', itemId).find(({ value }) => value !== null)?.loggedDate ?? null,
    listMonitorValues: (itemId, startDate) =>
      getChildren('monitorEntries', itemId)
        .filter(({ loggedDate, value }) => loggedDate >= startDate && value !== null)
        .map(({ loggedDate, value }) => ({ date: loggedDate, value }))
        .reverse(),
    listDocumentSummaries: (options) =>
      sortBy(tables.documents, (document) => document.updatedAt)
        .reverse()
        .filter(({ linkedItemId }) => options.linkedItemId === undefined || linkedItemId === options.linkedItemId)
        .slice(0, options.limit)
        .map(({ body, linkedItemId, ...fields }) => {
          const item = tables.items.find(({ id }) => id === linkedItemId);
          return {
            ...fields,
            bodyPrefix: body.slice(0, BODY_PREFIX_LENGTH),
            linkedItem: item ? { id: item.id, lane: item.lane, title: item.title } : null,
          };
        }),
    countDocuments: () => tables.documents.length,
  };

  // Each result is a copy, as a database read is.
  return Object.fromEntries(
    Object.entries(queries).map(([name, query]) => [
      name,
      async (...parameters) => JSON.parse(JSON.stringify(query(...parameters))),
    ]),
  );
}
