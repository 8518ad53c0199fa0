import { ActiveLimitError } from '@/domain/activeLimit';
import { seedProjects } from '@test/builders';
import { NOW } from '@test/clock';
import { createTestStore } from '@test/environment';

const createFullStore = () => createTestStore({ seed: seedProjects({ active: ['A', 'B'], backlog: ['C', 'D'] }) });
const readItem = async ({ readData }, itemId) => (await readData()).items.find(({ id }) => id === itemId);

describe('activateItem', () => {
  it('rejects a project at the limit', async () => {
    const { actions } = await createFullStore();

    await expect(actions.activateItem('C')).rejects.toThrow(ActiveLimitError);
  });

  it('accepts one of two simultaneous activations when one fits', async () => {
    const { actions } = await createTestStore({ seed: seedProjects({ active: ['A'], backlog: ['B', 'C'] }) });

    const results = await Promise.allSettled([actions.activateItem('B'), actions.activateItem('C')]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: expect.any(ActiveLimitError) }]);
  });

  it('has no limit in other lanes', async () => {
    const ids = ['A', 'B', 'C'];
    const { actions, listTitles } = await createTestStore({
      seed: ({ addItem }) => ids.map((id) => addItem('leisure', id, { id })),
    });

    await Promise.all(ids.map(actions.activateItem));

    expect(await listTitles('leisure', 'active')).toEqual(ids);
  });
});

describe('completeItem', () => {
  it('sets the status and the completion time', async () => {
    const testStore = await createFullStore();

    await testStore.actions.completeItem('A');

    expect(await readItem(testStore, 'A')).toMatchObject({ status: 'completed', completedAt: NOW.toISOString() });
  });

  it('moves the second project to rank 0', async () => {
    const testStore = await createFullStore();

    await testStore.actions.completeItem('A');

    expect(await readItem(testStore, 'B')).toMatchObject({ sortIndex: 0 });
  });

  it('ends the active period', async () => {
    const { actions, readData } = await createFullStore();

    await actions.completeItem('A');

    expect((await readData()).activePeriods).toMatchObject([
      { itemId: 'A', endedAt: NOW.toISOString() },
      { itemId: 'B', endedAt: null },
    ]);
  });
});

describe('moveItemToBacklog', () => {
  it('puts the item last', async () => {
    const { actions, listTitles } = await createFullStore();

    await actions.moveItemToBacklog('A');

    expect(await listTitles('project', 'backlog')).toEqual(['C', 'D', 'A']);
  });

  it.each(['completeItem', 'abandonProject'])('clears the time that %s set', async (actionName) => {
    const testStore = await createFullStore();
    await testStore.actions[actionName]('A', '');

    await testStore.actions.moveItemToBacklog('A');

    expect(await readItem(testStore, 'A')).toMatchObject({ status: 'backlog', completedAt: null, abandonedAt: null });
  });
});

describe('abandonProject', () => {
  it('sets abandonedAt and no completion time', async () => {
    const testStore = await createFullStore();

    await testStore.actions.abandonProject('A', '');

    expect(await readItem(testStore, 'A')).toMatchObject({
      status: 'completed',
      completedAt: null,
      abandonedAt: NOW.toISOString(),
    });
  });

  it.each([
    [' ', []],
    ['Too big', [{ itemId: 'A', text: 'Too big' }]],
  ])('stores the learning "%s" only when it has text', async (text, expected) => {
    const { actions, readData } = await createFullStore();

    await actions.abandonProject('A', text);

    expect((await readData()).learnings).toMatchObject(expected);
  });
});

describe('swapProjects', () => {
  it('activates the incoming project at the rank of the outgoing project', async () => {
    const { actions, listTitles } = await createFullStore();

    await actions.swapProjects('A', 'D', '');

    expect(await listTitles('project', 'active')).toEqual(['D', 'B']);
  });

  it('adds the note to the log of the outgoing project', async () => {
    const { actions, readData } = await createFullStore();

    await actions.swapProjects('A', 'D', 'Chapter 8');

    expect((await readData()).activityLogs).toMatchObject([{ itemId: 'A', text: 'Chapter 8', date: '2027-01-09' }]);
  });
});

describe('convertToProject', () => {
  function createObligationStore(activeProjects) {
    return createTestStore({
      seed(builder) {
        seedProjects({ active: activeProjects })(builder);
        builder.addItem('obligation', 'Loft', {
          id: 'loft',
          status: 'active',
          notes: 'Dusty',
          checklistEntries: [['Boxes', 'done']],
        });
        builder.addDocument('Inventory', '', { linkedItemId: 'loft' });
      },
    });
  }

  it('keeps the notes, details, checklist and documents', async () => {
    const { actions, readData } = await createObligationStore([]);

    await actions.convertToProject('loft', 'For Dad');

    expect(await readData()).toMatchObject({
      items: [{ lane: 'project', notes: 'Dusty\n\nFor Dad' }],
      checklistEntries: [{ text: 'Boxes', state: 'done' }],
      documents: [{ linkedItemId: 'loft' }],
    });
  });

  it.each([
    [['A'], 'active'],
    [['A', 'B'], 'backlog'],
  ])('with the active projects %j results in status=%s', async (activeProjects, status) => {
    const testStore = await createObligationStore(activeProjects);

    await testStore.actions.convertToProject('loft', '');

    expect(await readItem(testStore, 'loft')).toMatchObject({ status });
  });
});
