import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type OverlayState = {
  /** The open sheets, topmost last. */
  sheetIds: string[];
  /** The height of the focused screen's bottom controls, without the safe area inset. */
  footerHeight: number;
  /** Returns a function that removes the sheet. */
  addSheet(sheetId: string): () => void;
  setFooterHeight(footerHeight: number): void;
};

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((setState) => ({
    sheetIds: [],
    footerHeight: 0,
    addSheet(sheetId) {
      setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
      return () => setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
    },
    setFooterHeight: (footerHeight) => setState({ footerHeight }),
  }));
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayState<Selection>(selector: (state: OverlayState) => Selection): Selection {
  const store = use(OverlayContext);
  if (store === null) throw new Error('OverlayContext has no provider above this component');
  return useStore(store, selector);
}
