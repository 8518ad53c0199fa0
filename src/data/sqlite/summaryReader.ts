import { BODY_PREFIX_LENGTH } from '@/domain/documents';
import type { Lane } from '@/domain/item';
import type { DocumentSummary, SummaryReader } from '../repository';
import { ARRAY_PARAMETER, NO_LIMIT, selectRow, selectScalar, type SqlConnection } from './connection';
import { selectEntities } from './entityReader';

type DocumentSummaryRow = Omit<DocumentSummary, 'linkedItem'> & {
  itemId: string | null;
  lane: Lane;
  itemTitle: string;
};

export function createSummaryReader(connection: SqlConnection): SummaryReader {
  return {
    listItemStatistics: (itemIds) =>
      connection.getAllAsync(
        `SELECT parent.value AS itemId,
           (SELECT count(*) FROM checklistEntries WHERE itemId = parent.value) AS totalCount,
           (SELECT count(*) FROM checklistEntries WHERE itemId = parent.value AND state = 'done') AS doneCount,
           (SELECT count(*) FROM documents WHERE linkedItemId = parent.value) AS documentCount
         FROM json_each(?) AS parent`,
        [JSON.stringify(itemIds)],
      ),

    listLatestActivity: (itemIds) =>
      connection.getAllAsync(
        `SELECT parent.value AS itemId,
           (SELECT max(date) FROM activityLogs WHERE itemId = parent.value) AS lastLogDate,
           (SELECT max(time) FROM (
              SELECT max(stateChangedAt) AS time FROM checklistEntries WHERE itemId = parent.value
              UNION ALL SELECT max(createdAt) FROM activityLogs WHERE itemId = parent.value
              UNION ALL SELECT max(createdAt) FROM learnings WHERE itemId = parent.value)) AS lastActivityAt
         FROM json_each(?) AS parent`,
        [JSON.stringify(itemIds)],
      ),

    // With a single min() aggregate, SQLite takes the other columns from the row that has the minimum.
    listFirstEntriesByState: (itemIds) =>
      selectEntities(
        connection,
        'checklistEntries',
        `WHERE id IN (SELECT id FROM (
           SELECT id, min(sortIndex) FROM checklistEntries WHERE itemId IN ${ARRAY_PARAMETER} GROUP BY itemId, state))
         ORDER BY sortIndex`,
        [JSON.stringify(itemIds)],
      ),

    countProgress: (startTime, startDate) =>
      selectRow(
        connection,
        `SELECT
           (SELECT count(*) FROM checklistEntries WHERE state = 'done' AND stateChangedAt >= ?1) AS doneChecklistCount,
           (SELECT count(*) FROM activityLogs WHERE date >= ?2 AND createdAt >= ?1) AS activityLogCount`,
        [startTime, startDate],
      ),

    getLastValueDate: (itemId) =>
      selectScalar(connection, 'SELECT max(loggedDate) FROM monitorEntries WHERE itemId = ? AND value IS NOT NULL', [
        itemId,
      ]),

    listMonitorValues: (itemId, startDate) =>
      connection.getAllAsync(
        `SELECT loggedDate AS date, value FROM monitorEntries
         WHERE itemId = ? AND loggedDate >= ? AND value IS NOT NULL ORDER BY loggedDate, loggedAt, rowid`,
        [itemId, startDate],
      ),

    async listDocumentSummaries({ linkedItemId, limit = NO_LIMIT }) {
      const rows = await connection.getAllAsync<DocumentSummaryRow>(
        `SELECT documents.id, documents.title, substr(body, 1, ${BODY_PREFIX_LENGTH}) AS bodyPrefix,
           documents.updatedAt, items.id AS itemId, items.lane, items.title AS itemTitle
         FROM documents LEFT JOIN items ON items.id = linkedItemId
         ${linkedItemId === undefined ? '' : 'WHERE linkedItemId = ?'}
         ORDER BY documents.updatedAt DESC, documents.rowid DESC LIMIT ?`,
        linkedItemId === undefined ? [limit] : [linkedItemId, limit],
      );
      return rows.map(({ itemId, lane, itemTitle, ...summary }) => ({
        ...summary,
        linkedItem: itemId === null ? null : { id: itemId, lane, title: itemTitle },
      }));
    },

    countDocuments: () => selectScalar(connection, 'SELECT count(*) FROM documents'),
  };
}
