import { createTestStore } from '@test/environment';
import { createItemDetailQuery } from '../queries/itemQueries';

async function createMonitorStore(entryDates, now?) {
  const testStore = await createTestStore({
    now,
    seed: ({ addItem }) => addItem('monitor', 'Weight', { id: 'weight' }),
  });
  const addEntry = (loggedDate) => testStore.actions.addMonitorEntry('weight', { loggedDate, value: 70, note: '' });
  for (const date of entryDates) await addEntry(date);
  const readMonitor = async () => (await testStore.loadQuery(createItemDetailQuery('weight'))).item;
  return { ...testStore, addEntry, readMonitor };
}

it('ignores an entry that is older than the latest for the due date', async () => {
  const { readMonitor } = await createMonitorStore(['2027-01-05', '2026-12-01']);

  expect((await readMonitor()).nextDueDate).toBe('2027-01-12');
});

it('rejects an entry dated tomorrow', async () => {
  const { addEntry } = await createMonitorStore([]);

  await expect(addEntry('2027-01-10')).rejects.toThrow('dateInFuture');
});

it('follows the remaining entry when the latest is deleted', async () => {
  const { actions, readMonitor } = await createMonitorStore(['2026-12-01', '2027-01-05']);

  await actions.deleteChildRecord('monitorEntries', (await readMonitor()).lastEntry.id);

  expect((await readMonitor()).nextDueDate).toBe('2026-12-08');
});

it('follows the other entry when the latest gets an earlier date', async () => {
  const { actions, readMonitor } = await createMonitorStore(['2026-12-01', '2027-01-05']);

  await actions.updateChildRecord('monitorEntries', { ...(await readMonitor()).lastEntry, loggedDate: '2026-11-01' });

  expect((await readMonitor()).nextDueDate).toBe('2026-12-08');
});

describe('an entry logged in Singapore and read in Los Angeles', () => {
  async function addEntryAndChangeTimeZone() {
    setTimeZone('Asia/Singapore');
    const monitorStore = await createMonitorStore(['2027-03-01'], '2027-03-01T07:00:00+08:00');
    setTimeZone('America/Los_Angeles');
    return monitorStore;
  }

  it('keeps its date and the due date', async () => {
    const { readMonitor } = await addEntryAndChangeTimeZone();

    expect(await readMonitor()).toMatchObject({ lastEntry: { loggedDate: '2027-03-01' }, nextDueDate: '2027-03-08' });
  });

  it('stays editable although its date is tomorrow', async () => {
    const { actions, readMonitor } = await addEntryAndChangeTimeZone();
    const editedEntry = { ...(await readMonitor()).lastEntry, note: 'Before the flight' };

    await actions.updateChildRecord('monitorEntries', editedEntry);

    expect((await readMonitor()).lastEntry).toEqual(editedEntry);
  });
});
