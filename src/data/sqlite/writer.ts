import { ENTITY_NAMES, type Entities, type EntityName } from '@/domain/entities';
import { LANES, type Item } from '@/domain/item';
import { foldText } from '@/domain/searchText';
import type { RepositoryWriter } from '../repository';
import { ARRAY_PARAMETER, type SqlConnection } from './connection';
import { toDetailRow, toItemRow, type TableRow } from './itemRows';

/** Keeps a multi-row INSERT of the widest table below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

function addSearchText(record: TableRow & { text: string }): TableRow {
  return { ...record, searchText: foldText(record.text) };
}

const ROW_MAPPERS: { [Name in EntityName]: (record: Entities[Name]) => TableRow } = {
  leisureCategories: (category) => category,
  items: toItemRow,
  checklistEntries: addSearchText,
  activityLogs: addSearchText,
  learnings: addSearchText,
  monitorEntries: (entry) => entry,
  activePeriods: (period) => period,
  documents: (document) => ({ ...document, searchText: foldText(`${document.title}\n${document.body}`) }),
};

/** Uses ON CONFLICT because INSERT OR REPLACE deletes the existing row, which cascades to its children. */
async function upsertRows(
  connection: SqlConnection,
  table: string,
  keyColumn: string,
  rows: TableRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== keyColumn)
    .map((column) => `${column} = excluded.${column}`);
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

async function saveItemDetails(connection: SqlConnection, items: Item[]): Promise<void> {
  for (const lane of LANES) {
    const detailRows = items.filter((item) => item.lane === lane).map(toDetailRow);
    await upsertRows(connection, `${lane}Details`, 'itemId', detailRows);
  }
  // The only lane change is from obligation to project.
  const projectIds = items.filter(({ lane }) => lane === 'project').map(({ id }) => id);
  if (projectIds.length === 0) return;
  await connection.runAsync(`DELETE FROM obligationDetails WHERE itemId IN ${ARRAY_PARAMETER}`, [
    JSON.stringify(projectIds),
  ]);
}

export function createWriter(connection: SqlConnection): RepositoryWriter {
  return {
    async save(name, records) {
      await upsertRows(connection, name, 'id', records.map(ROW_MAPPERS[name]));
      if (name === 'items') await saveItemDetails(connection, records as Item[]);
    },

    async delete(name, ids) {
      if (ids.length === 0) return;
      await connection.runAsync(`DELETE FROM ${name} WHERE id IN ${ARRAY_PARAMETER}`, [JSON.stringify(ids)]);
    },

    async deleteAll() {
      // Children are deleted first, so that deleting their parents has nothing to cascade to.
      for (const table of [...ENTITY_NAMES, 'itemDraft'].reverse())
        await connection.runAsync(`DELETE FROM ${table}`, []);
    },

    async setSortIndexes(name, positions) {
      if (positions.length === 0) return;
      const sortIndexById = JSON.stringify(Object.fromEntries(positions.map(({ id, sortIndex }) => [id, sortIndex])));
      // SQLite checks a unique index after each row, so the rows first move to unused negative values.
      for (const expression of ['-1 - position.value', 'position.value']) {
        await connection.runAsync(
          `UPDATE ${name} SET sortIndex = ${expression} FROM json_each(?) AS position WHERE ${name}.id = position.key`,
          [sortIndexById],
        );
      }
    },

    saveSettings: (settings) => upsertRows(connection, 'settings', 'id', [{ id: 1, ...settings }]),

    async saveItemDraft(draft) {
      if (draft === null) await connection.runAsync('DELETE FROM itemDraft', []);
      else await upsertRows(connection, 'itemDraft', 'id', [{ id: 1, formValues: draft }]);
    },
  };
}
