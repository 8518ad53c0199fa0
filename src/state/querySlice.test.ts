import { NO_FILTER } from '@/domain/item';
import { createTestStore } from '@test/environment';
import { failStatements } from '@test/sqlConnection';
import { createItemListQuery } from './queries/laneQueries';
import { getQueryState } from './querySlice';

const query = createItemListQuery({ lane: 'leisure', status: 'backlog' }, NO_FILTER);

async function watchList() {
  const testStore = await createTestStore({
    seed: ({ addItem }) => Array.from({ length: 60 }, (_, index) => addItem('leisure', `Item ${index}`)),
  });
  const stopWatching = testStore.actions.watchQuery(query);
  await testStore.actions.reloadQuery(query.key);
  return { ...testStore, stopWatching, getListState: () => getQueryState(testStore.store.getState(), query) };
}

it('doubles the loaded rows for the next page, once for repeated requests', async () => {
  const { actions, getListState } = await watchList();

  await Promise.all([actions.loadNextPage(query.key), actions.loadNextPage(query.key)]);

  expect(getListState().data.rows).toHaveLength(50);
});

it('does not reload a query of another scope', async () => {
  const { actions, connection } = await watchList();
  connection.statements = [];

  await actions.reloadScopes(['lane:project']);

  expect(connection.statements).toEqual([]);
});

it('removes the state of a query that is no longer watched', async () => {
  const { store, stopWatching } = await watchList();

  stopWatching();

  expect(store.getState().queryStates).toEqual({});
});

it('marks a query as failed when its read rejects', async () => {
  const { actions, connection, getListState } = await watchList();
  failStatements(connection, /SELECT/);

  await actions.reloadQuery(query.key);

  expect(getListState()).toEqual({ status: 'failed' });
});
