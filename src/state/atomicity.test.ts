import { createItemContent, NO_FILTER } from '@/domain/item';
import { getIds } from '@/domain/ordering';
import { createGeneratedDataset, TYPICAL_SIZE } from '@dev/datasets/generatedDataset';
import { createSampleDataset } from '@dev/datasets/sampleDataset';
import { NOW, TODAY } from '@test/clock';
import { createTestStore } from '@test/environment';
import { planFile } from '@test/importPlans';
import { dumpTables } from '@test/sqlConnection';
import { createQuerySlice } from './querySlice';

const dataset = createSampleDataset(NOW);
const otherDataset = createGeneratedDataset(TYPICAL_SIZE, NOW);
const backlogProject = dataset.items.find(({ lane, status }) => lane === 'project' && status === 'backlog');
const [checklistEntry] = dataset.checklistEntries;
const children = {
  checklistEntries: [{ text: 'Step', state: 'done' }],
  activityLogs: [{ date: TODAY, text: 'Log' }],
  learnings: [{ kind: 'learning', text: 'Learning' }],
};

const ARGUMENTS_BY_ACTION = {
  createItem: () => [{ id: 'new', content: createItemContent('project', 'New'), ...children }, 'backlog'],
  updateItem: () => [
    {
      id: 'novel',
      content: createItemContent('project', 'Renamed'),
      ...children,
      deletedChildIds: [checklistEntry.id],
    },
  ],
  deleteItem: () => ['novel'],
  reorderItems: () => [{ lane: 'project', status: 'active' }, NO_FILTER, ['marathon', 'novel']],
  moveItemToTop: () => ['passport'],
  saveItemDraft: () => ['{}'],
  activateItem: () => ['coast-path'],
  moveItemToBacklog: () => ['novel'],
  completeItem: () => ['novel'],
  abandonProject: () => ['novel', 'Learning'],
  swapProjects: () => ['novel', backlogProject.id, 'Log'],
  convertToProject: () => ['passport', 'Due Friday'],
  addChecklistEntries: () => ['novel', children.checklistEntries, checklistEntry.id],
  cycleChecklistEntry: () => [checklistEntry],
  addActivityLog: () => ['novel', children.activityLogs[0]],
  addLearning: () => ['novel', children.learnings[0]],
  addMonitorEntry: () => ['weight', { loggedDate: TODAY, value: 1, note: '' }],
  updateChildRecord: () => ['checklistEntries', { ...checklistEntry, text: 'Renamed' }],
  deleteChildRecord: () => ['checklistEntries', checklistEntry.id],
  saveCategory: () => ['new', 'Games'],
  deleteCategory: () => [dataset.leisureCategories[0].id],
  reorderCategories: () => [getIds(dataset.leisureCategories).reverse()],
  saveDocument: () => ['new', { title: '', body: 'Body '.repeat(20_000), linkedItemId: 'novel' }],
  deleteDocument: () => ['outline'],
  adjustActiveProjectLimit: () => [1],
  setColorScheme: () => ['dark'],
  markWeekReviewed: () => [],
  restoreDataset: () => [otherDataset],
  importRecords: async () => [(await planFile('', 'Project\n  Step\n'.repeat(600))).plan],
};

const runWriteAction = async (actions, actionName) => actions[actionName](...(await ARGUMENTS_BY_ACTION[actionName]()));

it('covers every write action of the store', async () => {
  const { store, services, storage } = await createTestStore();
  const readOnlyNames = [...Object.keys(createQuerySlice(store, services, storage)), 'createExportFile'];

  expect([...Object.keys(ARGUMENTS_BY_ACTION), ...readOnlyNames].sort()).toEqual(Object.keys(store.getState()).sort());
});

it.each(Object.keys(ARGUMENTS_BY_ACTION))(
  '%s changes nothing when any one of its statements fails',
  async (actionName) => {
    const { actions, connection } = await createTestStore({ dataset });
    const expected = dumpTables(connection);

    for (let failingStatementNumber = 1; ; failingStatementNumber += 1) {
      connection.statements = [];
      connection.beforeStatement = () => {
        if (connection.statements.length === failingStatementNumber) throw new Error('Injected failure');
      };
      const [result] = await Promise.allSettled([runWriteAction(actions, actionName)]);
      if (result.status === 'fulfilled') break;
      expect(result.reason.message).toBe('Injected failure');
      expect(dumpTables(connection)).toEqual(expected);
    }

    expect(dumpTables(connection)).not.toEqual(expected);
  },
);

it.each(['saveDocument', 'restoreDataset', 'importRecords'])(
  '%s changes nothing when the database is full',
  async (actionName) => {
    const { actions, connection } = await createTestStore({ dataset });
    const expected = dumpTables(connection);
    // SQLite raises a lower value to the current page count.
    await connection.execAsync('PRAGMA max_page_count = 1');

    await expect(runWriteAction(actions, actionName)).rejects.toThrow('database or disk is full');

    expect(dumpTables(connection)).toEqual(expected);
  },
);
