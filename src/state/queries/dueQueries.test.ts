import { createEnvironment } from '@test/environment';
import { dashboardDueQuery } from './dueQueries';

async function loadDue(seed) {
  const { rows, hasMore } = await (await createEnvironment({ seed })).loadQuery(dashboardDueQuery);
  return { titles: rows.map(({ item }) => item.title), hasMore };
}

it('lists monitors first, most overdue first, including the backlog', async () => {
  const { titles } = await loadDue(({ addItem, getDate }) => {
    addItem('leisure', 'Planned today', { plannedDate: getDate(0) });
    addItem('obligation', 'Overdue obligation', { dueDate: getDate(30) });
    addItem('monitor', 'Due today', { status: 'active', monitorEntries: [[1, 7]] });
    addItem('monitor', 'Overdue monitor', { monitorEntries: [[1, 9]] });
  });

  expect(titles).toEqual(['Overdue monitor', 'Due today', 'Overdue obligation', 'Planned today']);
});

it('omits completed items, upcoming items and past leisure plans', async () => {
  const { titles } = await loadDue(({ addItem, getDate }) => {
    addItem('monitor', 'Completed', { completedDaysAgo: 1 });
    addItem('monitor', 'Upcoming', { monitorEntries: [[1, 6]] });
    addItem('obligation', 'Completed', { dueDate: getDate(1), completedDaysAgo: 0 });
    addItem('obligation', 'Upcoming', { dueDate: getDate(-1) });
    addItem('leisure', 'Past', { plannedDate: getDate(1) });
  });

  expect(titles).toEqual([]);
});

it('lists every due monitor but only five other items', async () => {
  const due = await loadDue(({ addItem, getDate }) => {
    for (let index = 0; index < 7; index += 1) {
      addItem('monitor', 'M');
      addItem('obligation', 'O', { dueDate: getDate(0) });
    }
  });

  expect(due).toEqual({ titles: [...'MMMMMMMOOOOO'], hasMore: true });
});
