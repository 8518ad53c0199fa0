import { createContext, use } from 'react';
import type { ItemReference } from '@/data/repository';
import type { Item, Monitor, Obligation } from '@/domain/item';

/** `onDone` is called after the sheet's action is committed. */
export type ItemSheetRequest =
  | { type: 'complete' | 'delete' | 'abandon'; item: Item; onDone?(): void }
  | { type: 'reopen' | 'menu'; item: Item }
  | { type: 'limit'; item: ItemReference }
  | { type: 'convert'; item: Obligation }
  | { type: 'addEntry'; item: Monitor };

export type ItemActions = {
  openSheet(request: ItemSheetRequest): void;
  /** Opens the limit warning when the active limit prevents the activation. */
  requestActivation(item: ItemReference): Promise<void>;
};

export const ItemActionsContext = createContext<ItemActions | null>(null);

export function useItemActions(): ItemActions {
  const itemActions = use(ItemActionsContext);
  if (itemActions === null) throw new Error('ItemActionsContext has no provider above this component');
  return itemActions;
}
