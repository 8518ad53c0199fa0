import { createFile } from '@test/builders';
import { pressControl, renderApp, screen, typeText } from '@test/renderApp';

async function previewFile(file, route = '/import', options?) {
  const app = await renderApp(route, options);
  app.services.files.pickFile.mockResolvedValue(file);
  await pressControl('Choose a file');
  return app;
}

it('imports a pasted list into the chosen lane and opens that lane', async () => {
  await renderApp('/import');
  await typeText('Or paste a list', 'Swim\nRead');
  await pressControl('Preview');
  await pressControl('Leisure', 'radio');

  await pressControl('Import 2 items');

  expect(screen).toHavePathname('/lanes/leisure');
  expect(screen.getByRole('tab', { name: 'Backlog 2' })).toBeSelected();
});

it('lists a skipped row with its line and cause', async () => {
  await previewFile(createFile('readings.csv'));

  expect(screen.getByText('Line 6 · Unreadable date')).toBeOnTheScreen();
});

it('imports into a given monitor once the date order is chosen', async () => {
  const app = await previewFile(createFile('gas.csv', '01/02/2026;12'), '/import?monitorId=M', {
    seed: ({ addItem }) => addItem('monitor', 'Gas', { id: 'M' }),
  });

  await pressControl('Day first', 'radio');
  await pressControl('Import 1 reading');

  expect((await app.readData()).monitorEntries).toMatchObject([{ itemId: 'M', loggedDate: '2026-02-01' }]);
});

it('has nothing to add when every item exists', async () => {
  await previewFile(createFile('list.txt', 'Novel'), '/import', { seed: ({ addItem }) => addItem('project', 'Novel') });

  expect(screen.getByRole('button', { name: 'Nothing new to add' })).toBeDisabled();
});

it('asks for UTF-8 when the file has another encoding', async () => {
  await previewFile(createFile('list.txt', Buffer.from('Café au lait', 'latin1')));

  expect(screen.getByText(/Save it as UTF-8/)).toBeOnTheScreen();
});
