import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useState } from 'react';
import type { Query, QueryState } from '@/state/query';
import { getQueryState } from '@/state/querySlice';
import { useActions, useAppStore } from '@/state/StoreContext';

export type QueryResult<Data> = QueryState<Data> & { retry(): Promise<void>; loadNextPage(): void };

/** Returns the first query object with the current key, since a query factory returns a new object on each render. */
function useStableQuery<Data>(query: Query<Data>): Query<Data> {
  const [stableQuery, setStableQuery] = useState(query);
  if (stableQuery.key === query.key) return stableQuery;
  setStableQuery(query);
  return query;
}

/** Watches `query` without reading it. A screen calls it to start the read of a child that mounts later. */
export function useWatchedQuery(query: Query<unknown>): void {
  const { watchQuery } = useActions();
  const stableQuery = useStableQuery(query);
  // A layout effect starts the read before the first paint.
  useLayoutEffect(() => watchQuery(stableQuery), [watchQuery, stableQuery]);
}

/** Watches `query` and renders again only when the result of `select` changes. */
export function useQuerySelector<Data, Selection>(
  query: Query<Data>,
  select: (data: Data) => Selection,
): QueryResult<Selection> {
  const { reloadQuery, loadNextPage } = useActions();
  useWatchedQuery(query);

  const queryState = useAppStore((state): QueryState<Selection> => {
    const current = getQueryState(state, query);
    return current.status === 'loaded' ? { status: 'loaded', data: select(current.data) } : current;
  });
  return {
    ...queryState,
    retry: () => reloadQuery(query.key),
    loadNextPage: () => void loadNextPage(query.key),
  };
}

/** Loads `query` and keeps it current while the component is mounted. */
export function useQuery<Data>(query: Query<Data>): QueryResult<Data> {
  return useQuerySelector(query, (data) => data);
}

/** Returns the first result that is not loaded, or the data of both. */
export function combineResults<First, Second>(
  first: QueryResult<First>,
  second: QueryResult<Second>,
): QueryResult<[First, Second]> {
  if (first.status !== 'loaded') return first;
  if (second.status !== 'loaded') return second;
  return { ...first, data: [first.data, second.data] };
}

/** Like `useQuery`, but returns the data of the previous key while the current key loads. */
export function useQueryWithPreviousData<Data>(query: Query<Data>): QueryResult<Data> {
  const result = useQuery(query);
  const [previousData, setPreviousData] = useState(result.data);
  if (result.status === 'loaded' && !isEqual(result.data, previousData)) setPreviousData(result.data);
  return result.status === 'loading' && previousData !== undefined
    ? { ...result, status: 'loaded', data: previousData }
    : result;
}
