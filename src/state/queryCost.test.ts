import { NO_FILTER } from '@/domain/item';
import { DATASET_FACTORIES } from '@dev/datasets/datasetFactories';
import { NOW } from '@test/clock';
import { createTestStore } from '@test/environment';
import { documentListQuery } from './queries/documentQueries';
import { createActivityLogsQuery, createChartValuesQuery, createMonitorEntriesQuery } from './queries/historyQueries';
import { insightsQuery } from './queries/insightsQueries';
import { createItemDetailQuery } from './queries/itemQueries';
import { createItemListQuery, createLaneOverviewQuery } from './queries/laneQueries';
import { loadStartupQueries } from './startup';

/** Matches a full scan of a stored table. Scans of JSON parameters, subqueries and ordered indexes are allowed. */
const TABLE_SCAN_PATTERN = /^SCAN (items|\w+Details|\w+Entries|activityLogs|learnings|activePeriods|documents|child)$/;

let largeStore;

beforeAll(async () => {
  largeStore = await createTestStore({ dataset: DATASET_FACTORIES.large(NOW) });
});

async function measureCost({ connection }, runWork) {
  connection.statements = [];
  await runWork();
  const { statements } = connection;
  const planSteps = statements.flatMap(({ sql, parameters }) =>
    connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );
  return {
    statementCount: statements.length,
    rowCount: statements.reduce((sum, { rowCount }) => sum + rowCount, 0),
    tableScans: planSteps.map(({ detail }) => detail).filter((detail) => TABLE_SCAN_PATTERN.test(detail)),
  };
}

it.each(['typical', 'large'])(
  'starts with a fixed number of indexed statements on the %s dataset',
  async (datasetName) => {
    const testStore = await createTestStore({ dataset: DATASET_FACTORIES[datasetName](NOW) });

    const cost = await measureCost(testStore, () => loadStartupQueries(testStore.store));

    expect(cost).toMatchObject({ statementCount: 17, tableScans: [] });
    expect(cost.rowCount).toBeLessThan(50);
  },
);

it.each([
  ['a backlog of 1,000 projects', createItemListQuery({ lane: 'project', status: 'backlog' }, NO_FILTER), 3],
  ['the completed obligations', createItemListQuery({ lane: 'obligation', status: 'completed' }, NO_FILTER), 2],
  ['the active monitors', createItemListQuery({ lane: 'monitor', status: 'active' }, NO_FILTER), 2],
  ['the obligation overview', createLaneOverviewQuery('obligation'), 3],
  ['a project with 1,000 logs', createItemDetailQuery('primary'), 10],
  ['a monitor with 3,650 entries', createItemDetailQuery('daily-monitor'), 7],
  ['the default chart range', createChartValuesQuery('daily-monitor', 'quarter'), 2],
  ['the log history', createActivityLogsQuery('primary'), 1],
  ['the entry history', createMonitorEntriesQuery('daily-monitor'), 1],
  ['the document list', documentListQuery, 2],
])('reads %s with a fixed number of indexed statements and under 100 rows', async (_, query, statementCount) => {
  const cost = await measureCost(largeStore, () => largeStore.loadQuery(query));

  expect(cost).toMatchObject({ statementCount, tableScans: [] });
  expect(cost.rowCount).toBeLessThan(100);
});

it('reads Insights through indexes', async () => {
  expect(await measureCost(largeStore, () => largeStore.loadQuery(insightsQuery))).toMatchObject({
    statementCount: 5,
    tableScans: [],
  });
});

it('completes a project through indexes', async () => {
  expect(await measureCost(largeStore, () => largeStore.actions.completeItem('primary'))).toMatchObject({
    tableScans: [],
  });
});
