import { createEnvironment } from '@test/environment';
import { weekResultsQuery } from './weekQueries';

const loadWeek = async (seed) => (await createEnvironment({ seed })).loadQuery(weekResultsQuery);

it('includes a completion exactly 168 hours ago and none before it', async () => {
  const { completions } = await loadWeek(({ addItem }) => {
    addItem('obligation', 'Inside', { completedAt: '2027-01-02T09:41:00.000Z' });
    addItem('obligation', 'Outside', { completedAt: '2027-01-02T09:40:59.999Z' });
  });

  expect(completions).toMatchObject([{ title: 'Inside' }]);
});

it('does not list an abandoned project', async () => {
  const { completions } = await loadWeek(({ addItem }) => addItem('project', 'A', { abandonedDaysAgo: 1 }));

  expect(completions).toEqual([]);
});

it('counts the checklist entries done and the logs written in the window', async () => {
  const { progressCounts } = await loadWeek(({ addItem }) =>
    addItem('project', 'A', {
      checklistEntries: [
        ['a', 'done', 8],
        ['b', 'done', 2],
        ['c', 'in_progress', 1],
      ],
      activityLogs: [
        ['a', 8],
        ['b', 3],
        ['c', 0],
      ],
    }),
  );

  expect(progressCounts).toEqual({ doneChecklistCount: 1, activityLogCount: 2 });
});
