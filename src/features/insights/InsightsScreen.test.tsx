import { pressControl, renderApp, screen } from '@test/renderApp';

it('offers the weekly review from its empty state', async () => {
  await renderApp('/insights');
  expect(screen.getByText('Nothing noted yet')).toBeOnTheScreen();

  await pressControl('Weekly review');

  expect(screen).toHavePathname('/review');
});

it.each([
  [8, 8],
  [9, 1],
])('draws %d completions of one week as %d blocks', async (completionCount, expectedBlockCount) => {
  await renderApp('/insights', {
    seed: ({ addItem }) =>
      Array.from({ length: completionCount }, () => addItem('obligation', 'Done', { completedDaysAgo: 0 })),
  });

  expect(screen.getAllByTestId('chart-block')).toHaveLength(expectedBlockCount);
});

it('opens the project of a learning', async () => {
  await renderApp('/insights', {
    seed: ({ addItem }) => addItem('project', 'A', { id: 'A', learnings: [['learning', 'Start smaller', 1]] }),
  });

  await pressControl('Start smaller');

  expect(screen).toHavePathname('/items/A');
});
