import { seedProjects } from '@test/builders';
import { NOW } from '@test/clock';
import { pressControl, renderApp, screen, typeText } from '@test/renderApp';

async function openSecondPage(seed) {
  const app = await renderApp('/review', { seed });
  await pressControl('Continue');
  return app;
}

it.each([
  [['Keep going'], ['A', 'B']],
  [['Move to backlog'], ['B']],
  [['Let it go', 'Let it go'], ['B']],
  [['Complete', 'Complete', 'Done'], ['B']],
])('continues with the next project after %j', async (buttonNames, expectedActiveTitles) => {
  const app = await openSecondPage(seedProjects({ active: ['A', 'B'] }));

  for (const name of buttonNames) await pressControl(name);

  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  expect(await app.listTitles('project', 'active')).toEqual(expectedActiveTitles);
});

it.each(['unchecked', 'in_progress'])('makes a smaller step the next step, ahead of one that is %s', async (state) => {
  await openSecondPage(({ addItem }) =>
    addItem('project', 'A', { status: 'active', checklistEntries: [['Run 14 km', state]] }),
  );
  await pressControl('Add a smaller step first');
  await typeText('Step', 'Run 5 km');

  await pressControl('Save');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/^Run 5 km/);
});

it('lists overdue items and not those due today', async () => {
  await openSecondPage(({ addItem, getDate }) =>
    [0, 2].map((daysAgo) => addItem('obligation', `Item ${daysAgo}`, { dueDate: getDate(daysAgo) })),
  );

  expect(screen.getByText(/^Item/)).toHaveTextContent('Item 2');
});

it('records the review when it is finished with nothing overdue', async () => {
  const app = await openSecondPage(undefined);
  expect(screen.getByText('Nothing is overdue')).toBeOnTheScreen();

  await pressControl('Finish review');

  expect((await app.readData()).settings.lastReviewedAt).toBe(NOW.toISOString());
});
