import fc from 'fast-check';
import { parseExport } from '@/data/backup/exportFile';
import { createItemContent, isActiveProject, ITEM_STATUSES, LANES, NO_FILTER, OPEN_STATUSES } from '@/domain/item';
import { getIds } from '@/domain/ordering';
import { TODAY } from '@test/clock';
import { createTestStore } from '@test/environment';
import { planFile } from '@test/importPlans';
import { documentListQuery } from './queries/documentQueries';
import { dashboardDueQuery } from './queries/dueQueries';
import { insightsQuery } from './queries/insightsQueries';
import { createChecklistQuery, createItemDetailQuery } from './queries/itemQueries';
import { createItemListQuery, createLaneOverviewQuery } from './queries/laneQueries';
import { activeProjectsQuery } from './queries/projectQueries';
import { categoriesQuery, settingsQuery } from './queries/settingsQueries';
import { weekResultsQuery } from './queries/weekQueries';
import { getQueryState } from './querySlice';

const RUN_OPTIONS = { seed: 20270109, numRuns: 20 };
const LANE_BY_ID = {
  p1: 'project',
  p2: 'project',
  p3: 'project',
  p4: 'project',
  o1: 'obligation',
  o2: 'obligation',
  m1: 'monitor',
  l1: 'leisure',
};
const ITEM_IDS = Object.keys(LANE_BY_ID);
const EXPECTED_ERROR_NAMES = ['ActiveLimitError', 'RecordNotFoundError', 'ValiError'];

const QUERIES = [
  settingsQuery,
  categoriesQuery,
  activeProjectsQuery,
  weekResultsQuery,
  dashboardDueQuery,
  documentListQuery,
  insightsQuery,
  ...LANES.map(createLaneOverviewQuery),
  ...LANES.flatMap((lane) => ITEM_STATUSES.map((status) => createItemListQuery({ lane, status }, NO_FILTER))),
  ...ITEM_IDS.flatMap((id) => [createItemDetailQuery(id), createChecklistQuery(id)]),
];

const itemId = fc.constantFrom(...ITEM_IDS);
const projectId = fc.constantFrom('p1', 'p2', 'p3', 'p4');
const text = fc.string({ unit: 'grapheme', maxLength: 12 });
const listId = fc.record({ lane: fc.constantFrom(...LANES), status: fc.constantFrom(...ITEM_STATUSES) });
const generateCall = (actionName, ...parameters) => fc.tuple(fc.constant(actionName), ...parameters);

/** Calls that need generated ids or the current data. Any other name is a store action. */
const COMPOSITE_ACTIONS = {
  addItem: ({ actions, services }, lane, title, status) =>
    actions.createItem({ id: services.generateId(), content: createItemContent(lane, title) }, status),
  importList: async ({ actions }, lane) =>
    actions.importRecords((await planFile('', 'One\n  Step\n- [x] Two', { lane })).plan),
  restoreOwnExport: async ({ actions }) =>
    actions.restoreDataset(parseExport((await actions.createExportFile()).text).dataset),
  cycleFirstEntry: async ({ actions, readData }) =>
    Promise.all((await readData()).checklistEntries.slice(0, 1).map(actions.cycleChecklistEntry)),
  deleteFirstCategory: async ({ actions, readData }) =>
    Promise.all(getIds((await readData()).leisureCategories.slice(0, 1)).map(actions.deleteCategory)),
};

const call = fc.oneof(
  { weight: 4, arbitrary: generateCall('activateItem', itemId) },
  ...['moveItemToBacklog', 'completeItem', 'deleteItem', 'moveItemToTop'].map((name) => generateCall(name, itemId)),
  ...['restoreOwnExport', 'cycleFirstEntry', 'deleteFirstCategory'].map((name) => generateCall(name)),
  generateCall('abandonProject', projectId, text),
  generateCall('swapProjects', projectId, projectId, text),
  generateCall('convertToProject', fc.constantFrom('o1', 'o2'), text),
  generateCall('reorderItems', listId, fc.constant(NO_FILTER), fc.shuffledSubarray(ITEM_IDS)),
  generateCall('adjustActiveProjectLimit', fc.constantFrom(-1, 1)),
  generateCall('addChecklistEntries', itemId, fc.tuple(fc.record({ text, state: fc.constant('unchecked') }))),
  generateCall('addActivityLog', projectId, fc.record({ date: fc.constant(TODAY), text })),
  generateCall(
    'addMonitorEntry',
    fc.constant('m1'),
    fc.record({
      loggedDate: fc.constant(TODAY),
      value: fc.option(fc.double({ min: 0.001, max: 1e9, noNaN: true })),
      note: text,
    }),
  ),
  generateCall(
    'saveDocument',
    fc.constantFrom('d1', 'd2'),
    fc.record({ title: text, body: text, linkedItemId: itemId }),
  ),
  generateCall('saveCategory', fc.constantFrom('c1', 'c2'), text),
  generateCall('addItem', fc.constantFrom(...LANES), text, fc.constantFrom(...OPEN_STATUSES)),
  generateCall('importList', fc.constantFrom(...LANES)),
);

/** The calls of one inner array run concurrently. */
const callBatches = fc.array(fc.array(call, { minLength: 1, maxLength: 4 }), { minLength: 5, maxLength: 12 });

function seed({ addItem, addCategory }) {
  for (const [id, lane] of Object.entries(LANE_BY_ID)) {
    addItem(lane, id, {
      id,
      status: id.endsWith('1') ? 'active' : 'backlog',
      ...(lane === 'leisure' && { categoryId: addCategory('Books') }),
    });
  }
}

function runCall(testStore, [name, ...parameters]) {
  const result = COMPOSITE_ACTIONS[name]?.(testStore, ...parameters) ?? testStore.actions[name](...parameters);
  return result.catch((error) => EXPECTED_ERROR_NAMES.includes(error.name) || Promise.reject(error));
}

function checkAfterEachBatch(assertInvariant, watchedQueries = []) {
  const property = fc.asyncProperty(callBatches, async (batches) => {
    const testStore = await createTestStore({ seed });
    watchedQueries.forEach(testStore.actions.watchQuery);
    await testStore.actions.reloadScopes('all');
    for (const batch of batches) {
      await Promise.all(batch.map((batchCall) => runCall(testStore, batchCall)));
      await assertInvariant(testStore, await testStore.readData());
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

it('keeps the active count within the limit', () =>
  checkAfterEachBatch((_, { items, settings }) => {
    expect(items.filter(isActiveProject).length).toBeLessThanOrEqual(settings.activeProjectLimit);
  }));

it('numbers the active projects consecutively from 0', () =>
  checkAfterEachBatch((_, { items }) => {
    const ranks = items.filter(isActiveProject).map(({ sortIndex }) => sortIndex);
    expect(ranks.sort()).toEqual([...ranks.keys()]);
  }));

it('keeps sortIndex unique and non-negative within each list', () =>
  checkAfterEachBatch((_, { items }) => {
    const positions = items
      .filter(({ sortIndex }) => sortIndex >= 0)
      .map(({ lane, status, sortIndex }) => `${lane}:${status}:${sortIndex}`);
    expect(new Set(positions).size).toBe(items.length);
  }));

it('keeps one open period for each active project and no other', () =>
  checkAfterEachBatch((_, { items, activePeriods }) => {
    const openItemIds = activePeriods.filter(({ endedAt }) => endedAt === null).map((period) => period.itemId);
    expect(openItemIds.sort()).toEqual(getIds(items.filter(isActiveProject)).sort());
  }));

it('leaves no orphaned row', () =>
  checkAfterEachBatch(({ connection }) => {
    const foreignDetails = LANES.map(
      (lane) => `SELECT itemId FROM ${lane}Details JOIN items ON id = itemId WHERE lane <> '${lane}'`,
    );
    expect(['PRAGMA foreign_key_check', ...foreignDetails].flatMap((sql) => connection.selectRows(sql))).toEqual([]);
  }));

it('keeps every watched query equal to the database', () =>
  checkAfterEachBatch(async ({ store, loadQuery }) => {
    for (const query of QUERIES) expect(getQueryState(store.getState(), query).data).toEqual(await loadQuery(query));
  }, QUERIES));

it('exports the same file after restoring an export into a fresh install', () =>
  checkAfterEachBatch(async ({ actions }) => {
    const expected = await actions.createExportFile();
    const freshStore = await createTestStore();
    await freshStore.actions.restoreDataset(parseExport(expected.text).dataset);
    expect(await freshStore.actions.createExportFile()).toEqual(expected);
  }));
