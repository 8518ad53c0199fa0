import isEqual from 'fast-deep-equal';
import { createContext, use } from 'react';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { AppStore, StoreState } from './appStore';

export const StoreContext = createContext<AppStore | null>(null);

function useStoreApi(): AppStore {
  const store = use(StoreContext);
  if (store === null) throw new Error('StoreContext has no provider above this component');
  return store;
}

/** Renders again only when the result of `selector` changes by deep equality, so an unchanged reload is free. */
export function useAppStore<Selection>(selector: (state: StoreState) => Selection): Selection {
  return useStoreWithEqualityFn(useStoreApi(), selector, isEqual);
}

/** Returns the store's actions. Their identities are stable, so this hook never causes a render. */
export function useActions(): Omit<StoreState, 'today' | 'queryStates'> {
  return useStoreApi().getInitialState();
}
