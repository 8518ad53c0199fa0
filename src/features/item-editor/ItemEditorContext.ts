import { createContext, use } from 'react';
import type { Lane, OpenStatus } from '@/domain/item';

export type NewItemDefaults = { lane: Lane; status: OpenStatus; categoryId?: string | null };

type OpenEditor = (defaults: NewItemDefaults) => void;

export const ItemEditorContext = createContext<OpenEditor | null>(null);

/** Returns the function that opens the editor sheet for a new item. */
export function useItemEditor(): OpenEditor {
  const openEditor = use(ItemEditorContext);
  if (openEditor === null) throw new Error('ItemEditorContext has no provider above this component');
  return openEditor;
}
