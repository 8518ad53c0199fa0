import type { ItemStatus } from './item';

export type SortPosition = { id: string; sortIndex: number };

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Completed lists display the highest `sortIndex` first. */
export function isDisplayedDescending(status: ItemStatus): boolean {
  return status === 'completed';
}

export function getNextSortIndex(maxSortIndex: number | null | undefined): number {
  return (maxSortIndex ?? -1) + 1;
}

export function moveElement<Element>(elements: readonly Element[], fromIndex: number, toIndex: number): Element[] {
  if ([fromIndex, toIndex].some((index) => index < 0 || index >= elements.length)) {
    throw new RangeError(`fromIndex=${fromIndex} and toIndex=${toIndex} must be in [0, ${elements.length})`);
  }
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/**
 * Puts the rows that `orderedIds` names into that order, using the indexes that those rows occupy. Other rows, such
 * as those that a filter hides, stay at their indexes. Unknown ids are ignored.
 */
export function applyPartialOrder<Row extends { id: string }>(rows: Row[], orderedIds: string[]): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const movedIds = new Set(orderedIds);
  const movedRows = [...movedIds].flatMap((id) => rowsById.get(id) ?? []);
  let movedIndex = 0;
  return rows.map((row) => (movedIds.has(row.id) ? (movedRows[movedIndex++] ?? row) : row));
}

/** Numbers `rows` consecutively from 0 and returns only the positions that change. */
export function renumberPositions(rows: SortPosition[]): SortPosition[] {
  return rows.flatMap(({ id, sortIndex }, index) => (sortIndex === index ? [] : { id, sortIndex: index }));
}
