import { getCommonFields, type Item, type Lane, type LeisureItem, type Monitor, type Obligation } from '@/domain/item';
import { foldText } from '@/domain/searchText';
import type { SqlConnection, SqlParameter } from './connection';

export type TableRow = Record<string, SqlParameter>;

/** A row of ITEM_SOURCE. The detail columns of other lanes are NULL and are never read. */
type JoinedItemRow = Omit<Obligation, 'lane'> &
  Omit<Monitor, 'lane'> &
  Omit<LeisureItem, 'lane'> & { lane: Lane; objectives: string };

export const ITEM_SOURCE = `items
  LEFT JOIN obligationDetails ON obligationDetails.itemId = items.id
  LEFT JOIN projectDetails ON projectDetails.itemId = items.id
  LEFT JOIN monitorDetails ON monitorDetails.itemId = items.id
  LEFT JOIN leisureDetails ON leisureDetails.itemId = items.id`;

const ITEM_COLUMNS = `items.id, lane, title, notes, status, sortIndex, createdAt, updatedAt, completedAt, abandonedAt,
  requestor, dueDate, objectives, periodValue, periodUnit, valueUnit, categoryId, plannedDate`;

function toItem(row: JoinedItemRow): Item {
  const {
    lane,
    requestor,
    dueDate,
    objectives,
    periodValue,
    periodUnit,
    valueUnit,
    categoryId,
    plannedDate,
    ...common
  } = row;
  switch (lane) {
    case 'obligation':
      return { ...common, lane, requestor, dueDate };
    case 'project':
      return { ...common, lane, objectives: JSON.parse(objectives) as string[] };
    case 'monitor':
      return { ...common, lane, periodValue, periodUnit, valueUnit };
    case 'leisure':
      return { ...common, lane, categoryId, plannedDate };
  }
}

/** `clauses` is the SQL that follows the FROM clause. */
export async function selectItems(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlParameter[],
): Promise<Item[]> {
  const rows = await connection.getAllAsync<JoinedItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM ${ITEM_SOURCE} ${clauses}`,
    parameters,
  );
  return rows.map(toItem);
}

export function toItemRow(item: Item): TableRow {
  const requestor = item.lane === 'obligation' ? item.requestor : null;
  const objectives = item.lane === 'project' ? item.objectives : [];
  const searchText = foldText([item.title, item.notes, requestor ?? '', ...objectives].join('\n'));
  return { ...getCommonFields(item), searchText };
}

/** Returns the row for the table `<lane>Details`. */
export function toDetailRow(item: Item): TableRow {
  const itemId = item.id;
  switch (item.lane) {
    case 'obligation':
      return { itemId, requestor: item.requestor, dueDate: item.dueDate };
    case 'project':
      return { itemId, objectives: JSON.stringify(item.objectives) };
    case 'monitor':
      return { itemId, periodValue: item.periodValue, periodUnit: item.periodUnit, valueUnit: item.valueUnit };
    case 'leisure':
      return { itemId, categoryId: item.categoryId, plannedDate: item.plannedDate };
  }
}
