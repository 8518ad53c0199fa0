import { ITEM_STATUSES, NO_FILTER, type ItemFilter, type ItemListId, type Lane, type LaneItem } from '@/domain/item';
import { isDisplayedDescending } from '@/domain/ordering';
import type { ItemListOptions, ItemReader, ScheduledLane } from '../repository';
import {
  ARRAY_PARAMETER,
  NO_LIMIT,
  selectRow,
  selectScalar,
  type SqlConnection,
  type SqlParameter,
} from './connection';
import { ITEM_SOURCE, selectItems } from './itemRows';

const DATE_COLUMNS: Record<ScheduledLane, string> = { obligation: 'dueDate', leisure: 'plannedDate' };

function getFilterCondition(filter: ItemFilter): { sql: string; parameters: SqlParameter[] } {
  switch (filter.type) {
    case 'all':
      return { sql: 'TRUE', parameters: [] };
    case 'requestor':
      return { sql: filter.hasRequestor ? 'requestor IS NOT NULL' : 'requestor IS NULL', parameters: [] };
    case 'category':
      return { sql: 'categoryId IS ?', parameters: [filter.categoryId] };
  }
}

function getScheduleCondition(lane: ScheduledLane): string {
  return `lane = '${lane}' AND status IN ('active', 'backlog') AND ${DATE_COLUMNS[lane]} BETWEEN ? AND ?`;
}

export function createItemReader(connection: SqlConnection): ItemReader {
  return {
    async listItems<L extends Lane>({ lane, status }: ItemListId<L>, options: ItemListOptions = {}) {
      const condition = getFilterCondition(options.filter ?? NO_FILTER);
      const direction = isDisplayedDescending(status) ? 'DESC' : 'ASC';
      const items = await selectItems(
        connection,
        `WHERE lane = ? AND status = ? AND ${condition.sql} ORDER BY sortIndex ${direction} LIMIT ?`,
        [lane, status, ...condition.parameters, options.limit ?? NO_LIMIT],
      );
      return items as LaneItem<L>[];
    },

    listSortPositions: ({ lane, status }) =>
      connection.getAllAsync('SELECT id, sortIndex FROM items WHERE lane = ? AND status = ? ORDER BY sortIndex', [
        lane,
        status,
      ]),

    getMaxSortIndex: ({ lane, status }) =>
      selectScalar(connection, 'SELECT max(sortIndex) FROM items WHERE lane = ? AND status = ?', [lane, status]),

    countItemsByStatus(lane) {
      const columns = ITEM_STATUSES.map(
        (status) => `(SELECT count(*) FROM items WHERE lane = ?1 AND status = '${status}') AS ${status}`,
      );
      return selectRow(connection, `SELECT ${columns.join(', ')}`, [lane]);
    },

    getFirstItemCreatedAt: () => selectScalar(connection, 'SELECT min(createdAt) FROM items'),

    listCompletions: (startTime) =>
      connection.getAllAsync(
        'SELECT id, lane, title, completedAt FROM items WHERE completedAt >= ? ORDER BY completedAt DESC',
        [startTime],
      ),

    listScheduledItems: (lane, { startDate, endDate }, limit) =>
      selectItems(
        connection,
        `WHERE ${getScheduleCondition(lane)} ORDER BY ${DATE_COLUMNS[lane]}, status, sortIndex LIMIT ?`,
        [startDate, endDate, limit],
      ),

    countScheduledItems: (lane, { startDate, endDate }) =>
      selectScalar(connection, `SELECT count(*) FROM ${ITEM_SOURCE} WHERE ${getScheduleCondition(lane)}`, [
        startDate,
        endDate,
      ]),

    async listRequestors(limit) {
      const rows = await connection.getAllAsync<{ requestor: string }>(
        `SELECT requestor FROM obligationDetails WHERE requestor IS NOT NULL
         GROUP BY requestor ORDER BY max(rowid) DESC LIMIT ?`,
        [limit],
      );
      return rows.map(({ requestor }) => requestor);
    },

    listItemsByTitle: (titles) =>
      selectItems(connection, `WHERE title IN ${ARRAY_PARAMETER}`, [JSON.stringify(titles)]),
  };
}
