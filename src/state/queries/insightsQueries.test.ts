import { createSampleDataset } from '@dev/datasets/sampleDataset';
import { NOW } from '@test/clock';
import { createEnvironment } from '@test/environment';
import { insightsQuery } from './insightsQueries';

async function loadInsights(options = { dataset: createSampleDataset(NOW) }) {
  return (await createEnvironment(options)).loadQuery(insightsQuery);
}

it('computes the median active days of the completed projects', async () => {
  expect(await loadInsights()).toMatchObject({ completedProjectCount: 3, medianActiveDayCount: 58 });
});

it('counts the current week by lane', async () => {
  expect((await loadInsights()).weeks.at(-1)).toEqual({
    startDate: '2027-01-04',
    counts: { obligation: 4, project: 1, monitor: 0, leisure: 1 },
  });
});

it('assigns a completion to the week of its local date', async () => {
  setTimeZone('America/Los_Angeles');

  const { weeks } = await loadInsights({
    seed: ({ addItem }) => addItem('leisure', 'Sunday evening', { completedAt: '2027-01-04T05:00:00.000Z' }),
  });

  expect(weeks.slice(-2).map(({ counts }) => counts.leisure)).toEqual([1, 0]);
});

it('does not count an abandoned project', async () => {
  const insights = await loadInsights({
    seed: ({ addItem }) => addItem('project', 'A', { activatedDaysAgo: 9, abandonedDaysAgo: 1 }),
  });

  expect([insights.completedProjectCount, insights.medianActiveDayCount, insights.weeks.at(-1).counts.project]).toEqual(
    [0, null, 0],
  );
});

it('lists the learnings of all projects, newest first', async () => {
  expect((await loadInsights()).learnings.rows.map(({ text }) => text)).toEqual([
    'Ship the plain version first',
    'Stop mid-scene to start faster',
    'Passed 50,000 words',
  ]);
});
