import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@/services/appServices';
import { createSliceContext } from './mutation';
import { createQuerySlice, type QuerySlice } from './querySlice';
import { createCategorySlice, type CategorySlice } from './slices/categorySlice';
import { createChecklistSlice, type ChecklistSlice } from './slices/checklistSlice';
import { createDocumentSlice, type DocumentSlice } from './slices/documentSlice';
import { createHistorySlice, type HistorySlice } from './slices/historySlice';
import { createItemSlice, type ItemSlice } from './slices/itemSlice';
import { createItemStatusSlice, type ItemStatusSlice } from './slices/itemStatusSlice';
import { createSettingsSlice, type SettingsSlice } from './slices/settingsSlice';
import { createTransferSlice, type TransferSlice } from './slices/transferSlice';

export type StoreState = QuerySlice &
  ItemSlice &
  ItemStatusSlice &
  ChecklistSlice &
  HistorySlice &
  CategorySlice &
  DocumentSlice &
  SettingsSlice &
  TransferSlice;

export type AppStore = StoreApi<StoreState>;

/** Rejects when the storage cannot be opened or migrated. */
export async function createAppStore(services: AppServices): Promise<AppStore> {
  const storage = await services.openStorage();
  return createStore<StoreState>((setState, getState) => {
    const querySlice = createQuerySlice({ setState, getState }, services, storage);
    const context = createSliceContext(services, storage, querySlice);
    return {
      ...querySlice,
      ...createItemSlice(context),
      ...createItemStatusSlice(context),
      ...createChecklistSlice(context),
      ...createHistorySlice(context),
      ...createCategorySlice(context),
      ...createDocumentSlice(context),
      ...createSettingsSlice(context),
      ...createTransferSlice(context),
    };
  });
}
