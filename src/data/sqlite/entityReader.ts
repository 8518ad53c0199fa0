import { CHILD_ENTITY_NAMES, type ChildEntityName, type Entities, type EntityName } from '@/domain/entities';
import type { EntityReader } from '../repository';
import {
  ARRAY_PARAMETER,
  NO_LIMIT,
  selectRow,
  selectScalar,
  type SqlConnection,
  type SqlParameter,
} from './connection';
import { selectItems } from './itemRows';

const ENTITY_COLUMNS: Record<Exclude<EntityName, 'items'>, string> = {
  leisureCategories: 'id, name, sortIndex',
  checklistEntries: 'id, itemId, text, state, sortIndex, stateChangedAt',
  activityLogs: 'id, itemId, date, text, createdAt',
  learnings: 'id, itemId, kind, text, createdAt',
  monitorEntries: 'id, itemId, loggedAt, loggedDate, value, note',
  activePeriods: 'id, itemId, startedAt, endedAt',
  documents: 'id, title, body, linkedItemId, updatedAt',
};

const CHILD_ORDER: Record<ChildEntityName, string> = {
  checklistEntries: 'sortIndex, rowid',
  activityLogs: 'date DESC, createdAt DESC, rowid DESC',
  learnings: 'createdAt DESC, rowid DESC',
  monitorEntries: 'loggedDate DESC, loggedAt DESC, rowid DESC',
  activePeriods: 'startedAt, rowid',
};

/** `clauses` is the SQL that follows the FROM clause. */
export function selectEntities<Name extends EntityName>(
  connection: SqlConnection,
  name: Name,
  clauses: string,
  parameters: SqlParameter[],
): Promise<Entities[Name][]> {
  const table: EntityName = name;
  if (table === 'items') return selectItems(connection, clauses, parameters) as Promise<Entities[Name][]>;
  return connection.getAllAsync(`SELECT ${ENTITY_COLUMNS[table]} FROM ${table} ${clauses}`, parameters);
}

export function createEntityReader(connection: SqlConnection): EntityReader {
  return {
    getSettings: () =>
      selectRow(connection, 'SELECT activeProjectLimit, colorScheme, lastReviewedAt FROM settings WHERE id = 1'),

    getItemDraft: () => selectScalar(connection, 'SELECT formValues FROM itemDraft WHERE id = 1'),

    listByIds: (name, ids) =>
      selectEntities(connection, name, `WHERE ${name}.id IN ${ARRAY_PARAMETER}`, [JSON.stringify(ids)]),

    listAll: (name) => selectEntities(connection, name, `ORDER BY ${name}.rowid`, []),

    listChildren: (name, itemIds, limitPerItem = NO_LIMIT) =>
      selectEntities(
        connection,
        name,
        `WHERE rowid IN (
           SELECT child.rowid FROM json_each(?) AS parent
           JOIN ${name} AS child ON child.rowid IN (
             SELECT rowid FROM ${name} WHERE itemId = parent.value ORDER BY ${CHILD_ORDER[name]} LIMIT ?))
         ORDER BY ${CHILD_ORDER[name]}`,
        [JSON.stringify(itemIds), limitPerItem],
      ),

    countChildren(itemId) {
      const columns = CHILD_ENTITY_NAMES.map((name) => `(SELECT count(*) FROM ${name} WHERE itemId = ?1) AS ${name}`);
      return selectRow(connection, `SELECT ${columns.join(', ')}`, [itemId]);
    },
  };
}
