import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import type { AppStorage } from '@/data/storage';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import type { AppServices } from '@/services/appServices';
import type { Query, QueryState, Scope } from './query';

const FIRST_PAGE_ROW_COUNT = 25;

type QueryStoreState = { today: LocalDate; queryStates: Record<string, QueryState<unknown>> };

export type QuerySlice = QueryStoreState & {
  /** Loads `query` and keeps it current until the returned function is called. */
  watchQuery(query: Query<unknown>): () => void;
  reloadQuery(key: string): Promise<void>;
  loadNextPage(key: string): Promise<void>;
  reloadScopes(scopes: Scope[] | 'all'): Promise<void>;
  /** Changes loaded data ahead of a write, whose reload then replaces it. Returns whether the data changed. */
  updateQueryData<Data>(query: Query<Data>, update: (data: Data) => Data): boolean;
  /** Reloads the queries that `updateQueryData` changed. */
  revertOptimisticUpdates(): Promise<void>;
  /** Reads the clock again and reloads every watched query. */
  refreshTime(): Promise<void>;
};

type Subscription = {
  query: Query<unknown>;
  watcherCount: number;
  rowLimit: number;
  loadedRowLimit: number;
  hasOptimisticData: boolean;
  /** A load whose version is no longer current discards its result. */
  version: number;
};

export function createQuerySlice(
  store: Pick<StoreApi<QueryStoreState>, 'getState'> & { setState(state: Partial<QueryStoreState>): void },
  services: AppServices,
  storage: AppStorage,
): QuerySlice {
  const subscriptions = new Map<string, Subscription>();

  function setQueryState(key: string, queryState: QueryState<unknown>): void {
    const { queryStates } = store.getState();
    if (!isEqual(queryStates[key], queryState)) store.setState({ queryStates: { ...queryStates, [key]: queryState } });
  }

  function removeSubscription(key: string): void {
    subscriptions.delete(key);
    const { [key]: removedState, ...queryStates } = store.getState().queryStates;
    store.setState({ queryStates });
  }

  async function reloadQuery(key: string): Promise<void> {
    const subscription = subscriptions.get(key);
    if (subscription === undefined) return;
    subscription.version += 1;
    const { query, rowLimit, version } = subscription;
    const queryState = await query.load({ ...storage, services, now: services.clock.getNow(), rowLimit }).then(
      (data): QueryState<unknown> => ({ status: 'loaded', data }),
      (): QueryState<unknown> => ({ status: 'failed' }),
    );
    if (subscriptions.get(key) !== subscription || subscription.version !== version) return;
    subscription.loadedRowLimit = rowLimit;
    subscription.hasOptimisticData = false;
    setQueryState(key, queryState);
  }

  async function reloadScopes(scopes: Scope[] | 'all'): Promise<void> {
    const queries = [...subscriptions.values()]
      .map(({ query }) => query)
      .filter((query) => query.scopes.some((scope) => scopes === 'all' || scopes.includes(scope)));
    // The most recently watched queries belong to the visible screen, so they load first.
    await Promise.all(queries.reverse().map(({ key }) => reloadQuery(key)));
  }

  return {
    today: toLocalDate(services.clock.getNow()),
    queryStates: {},
    reloadQuery,
    reloadScopes,

    watchQuery(query) {
      const subscription = subscriptions.get(query.key) ?? {
        query,
        watcherCount: 0,
        rowLimit: FIRST_PAGE_ROW_COUNT,
        loadedRowLimit: 0,
        hasOptimisticData: false,
        version: 0,
      };
      subscriptions.set(query.key, subscription);
      subscription.watcherCount += 1;
      if (subscription.watcherCount === 1) void reloadQuery(query.key);
      return () => {
        subscription.watcherCount -= 1;
        if (subscription.watcherCount === 0) removeSubscription(query.key);
      };
    },

    async loadNextPage(key) {
      const subscription = subscriptions.get(key);
      if (subscription === undefined || subscription.rowLimit > subscription.loadedRowLimit) return;
      const { data } = getQueryState(store.getState(), subscription.query);
      if (data === undefined || !subscription.query.hasMore?.(data)) return;
      // Each load reads from the first row. Doubling keeps the total rows read proportional to the rows displayed.
      subscription.rowLimit *= 2;
      await reloadQuery(key);
    },

    updateQueryData<Data>(query: Query<Data>, update: (data: Data) => Data) {
      const subscription = subscriptions.get(query.key);
      const queryState = getQueryState(store.getState(), query);
      if (subscription === undefined || queryState.status !== 'loaded') return false;
      const data = update(queryState.data);
      // A write that does not affect this query will not reload it, so a load in progress must not be discarded.
      if (isEqual(data, queryState.data)) return false;
      subscription.version += 1;
      subscription.hasOptimisticData = true;
      setQueryState(query.key, { status: 'loaded', data });
      return true;
    },

    async revertOptimisticUpdates() {
      const updatedSubscriptions = [...subscriptions.values()].filter(({ hasOptimisticData }) => hasOptimisticData);
      await Promise.all(updatedSubscriptions.map(({ query }) => reloadQuery(query.key)));
    },

    refreshTime() {
      store.setState({ today: toLocalDate(services.clock.getNow()) });
      return reloadScopes('all');
    },
  };
}

export function getQueryState<Data>(state: QueryStoreState, query: Query<Data>): QueryState<Data> {
  return (state.queryStates[query.key] ?? { status: 'loading' }) as QueryState<Data>;
}
