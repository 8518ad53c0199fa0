import { pressControl, renderApp, screen, typeText } from '@test/renderApp';

async function completeProject(backlogTitles = []) {
  const app = await renderApp('/items/A', {
    seed({ addItem }) {
      addItem('project', 'A', {
        id: 'A',
        status: 'active',
        activatedDaysAgo: 63,
        checklistEntries: [['a', 'done'], ['b', 'done'], ['c']],
        activityLogs: [['a', 1]],
      });
      for (const title of backlogTitles) addItem('project', title);
    },
  });
  await pressControl('Complete');
  await pressControl('Complete');
  return app;
}

it('shows the figures of the project', async () => {
  await completeProject();

  expect(screen.root).toHaveTextContent(/64days active2steps done1log entry/);
});

it('saves the learning with the tap that closes the screen', async () => {
  const app = await completeProject();
  await typeText('What did you learn?', 'Start smaller');

  await pressControl('Done');

  expect(screen).toHavePathname('/items/A');
  expect((await app.readData()).learnings).toMatchObject([{ text: 'Start smaller' }]);
});

it('activates the top of the backlog', async () => {
  await completeProject(['B', 'C']);

  await pressControl('Activate B');

  expect(screen.getByText('Now your Primary')).toBeOnTheScreen();
});

it('has an empty state when no project remains', async () => {
  await completeProject();

  expect(screen.getByText('A clear desk')).toBeOnTheScreen();
});
