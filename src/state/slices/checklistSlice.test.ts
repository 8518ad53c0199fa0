import { createTestStore } from '@test/environment';
import { createChecklistQuery } from '../queries/itemQueries';
import { getQueryState } from '../querySlice';

async function watchChecklist() {
  const query = createChecklistQuery('A');
  const testStore = await createTestStore({
    backend: 'fake',
    seed: ({ addItem }) => addItem('project', 'A', { id: 'A', checklistEntries: [['One'], ['Two']] }),
  });
  testStore.actions.watchQuery(query);
  await testStore.actions.reloadQuery(query.key);
  return { ...testStore, getEntries: () => getQueryState(testStore.store.getState(), query).data };
}

it('shows the next state before the write starts', async () => {
  const { actions, getEntries } = await watchChecklist();

  const write = actions.cycleChecklistEntry(getEntries()[0]);

  expect(getEntries()[0].state).toBe('in_progress');
  await write;
});

it('never shows an earlier state during rapid taps', async () => {
  const { store, actions, getEntries } = await watchChecklist();
  const displayedStates = [];
  store.subscribe(() => displayedStates.push(getEntries()[0].state));

  await Promise.all([actions.cycleChecklistEntry(getEntries()[0]), actions.cycleChecklistEntry(getEntries()[0])]);

  expect(displayedStates).toEqual(['in_progress', 'done']);
});

it('reverts a failed tap and keeps a later tap on another entry', async () => {
  const { actions, repository, getEntries } = await watchChecklist();
  repository.failNextWrite();

  await Promise.allSettled(getEntries().map(actions.cycleChecklistEntry));

  expect(getEntries().map(({ state }) => state)).toEqual(['unchecked', 'in_progress']);
});

it('inserts entries before a given entry', async () => {
  const { actions, getEntries } = await watchChecklist();

  await actions.addChecklistEntries('A', [{ text: 'Smaller', state: 'unchecked' }], getEntries()[1].id);

  expect(getEntries().map(({ text }) => text)).toEqual(['One', 'Smaller', 'Two']);
});
