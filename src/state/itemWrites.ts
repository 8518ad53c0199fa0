import type { RepositoryReader, Transaction } from '@/data/repository';
import { assertWithinActiveLimit } from '@/domain/activeLimit';
import type { Item, ItemListId } from '@/domain/item';
import {
  getNextSortIndex,
  isDisplayedDescending,
  moveElement,
  renumberPositions,
  type SortPosition,
} from '@/domain/ordering';
import type { MutationContext } from './mutation';

export const ACTIVE_PROJECTS: ItemListId<'project'> = { lane: 'project', status: 'active' };

type ActiveCapacity = { activeCount: number; activeProjectLimit: number };

function isSameList(left: ItemListId | null, right: ItemListId): boolean {
  return left?.lane === right.lane && left.status === right.status;
}

export async function readActiveCapacity(reader: RepositoryReader): Promise<ActiveCapacity> {
  const { activeProjectLimit } = await reader.getSettings();
  const positions = await reader.listSortPositions(ACTIVE_PROJECTS);
  return { activeCount: positions.length, activeProjectLimit };
}

/** Renumbers a list from 0. `reorder` receives and returns its positions in display order. */
export async function renumberList(
  transaction: Transaction,
  listId: ItemListId,
  reorder: (positions: SortPosition[]) => SortPosition[] = (positions) => positions,
): Promise<void> {
  const positions = await transaction.listSortPositions(listId);
  const reordered = isDisplayedDescending(listId.status) ? reorder(positions.reverse()).reverse() : reorder(positions);
  await transaction.setSortIndexes('items', renumberPositions(reordered));
}

export function moveItemToIndex(transaction: Transaction, item: Item, displayIndex: number): Promise<void> {
  return renumberList(transaction, item, (positions) => {
    const currentIndex = positions.findIndex(({ id }) => id === item.id);
    return moveElement(positions, currentIndex, displayIndex);
  });
}

async function closeActivePeriods({ transaction, now }: MutationContext, itemId: string): Promise<void> {
  const periods = await transaction.listChildren('activePeriods', [itemId]);
  const openPeriods = periods.filter(({ endedAt }) => endedAt === null);
  await transaction.save(
    'activePeriods',
    openPeriods.map((period) => ({ ...period, endedAt: now.toISOString() })),
  );
}

/**
 * Saves `item`, whose previous version is `stored`. An item that enters a list goes to its end. Every change of a
 * single item passes through this function, which enforces the active limit and maintains the active periods.
 */
export async function writeItem(context: MutationContext, stored: Item | null, item: Item): Promise<void> {
  const { transaction, now, generateId } = context;
  if (isSameList(stored, item)) return transaction.save('items', [item]);

  const isActivation = isSameList(item, ACTIVE_PROJECTS);
  if (isActivation) {
    const { activeCount, activeProjectLimit } = await readActiveCapacity(transaction);
    assertWithinActiveLimit(activeCount + 1, activeProjectLimit);
  }

  const sortIndex = getNextSortIndex(await transaction.getMaxSortIndex(item));
  await transaction.save('items', [{ ...item, sortIndex }]);

  if (isActivation) {
    await transaction.save('activePeriods', [
      { id: generateId(), itemId: item.id, startedAt: now.toISOString(), endedAt: null },
    ]);
  } else if (isSameList(stored, ACTIVE_PROJECTS)) {
    await closeActivePeriods(context, item.id);
    await renumberList(transaction, ACTIVE_PROJECTS);
  }
}
