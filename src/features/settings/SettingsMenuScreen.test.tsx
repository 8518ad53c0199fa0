import { createFile, seedProjects } from '@test/builders';
import { createEnvironment } from '@test/environment';
import { launchApp, pressControl, renderApp, screen } from '@test/renderApp';

const seed = seedProjects({ backlog: ['Mine'] });

it('names the active count when the limit cannot be lowered', async () => {
  await renderApp('/settings', {
    seed(builder) {
      builder.dataset.settings.activeProjectLimit = 3;
      seedProjects({ active: ['A', 'B', 'C'] })(builder);
    },
  });

  await pressControl('Decrease limit');

  expect(screen.getByText(/^You have 3 active projects/)).toBeOnTheScreen();
  expect(screen.getByTestId('active-limit')).toHaveTextContent('3');
});

it('applies the dark appearance', async () => {
  await renderApp('/settings');

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EEEEF8' });
});

describe('export', () => {
  it('passes all data to the share sheet', async () => {
    const { services } = await renderApp('/settings', { seed });

    await pressControl('Export all data');

    const [{ name, text }] = services.files.shareFile.mock.lastCall;
    expect({ name, ...JSON.parse(text) }).toMatchObject({
      name: 'twofold-2027-01-09.json',
      app: 'twofold',
      formatVersion: 1,
      items: [{ title: 'Mine' }],
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('reports a save to a directory that resolves to %s with %d toasts', async (isSaved, toastCount) => {
    const environment = await createEnvironment();
    environment.services.files.saveToDirectory = async () => isSaved;
    await launchApp(environment, '/settings');

    await pressControl('Save an export to a folder');

    expect(screen.queryAllByText('Export saved')).toHaveLength(toastCount);
  });
});

describe('restore', () => {
  async function pickExport(content?) {
    const app = await renderApp('/settings', { seed });
    app.services.files.pickFile.mockResolvedValue(createFile('version-1.json', content));
    await pressControl('Restore');
    return app;
  }

  it('shows the date and counts before changing anything', async () => {
    const app = await pickExport();

    expect(screen.getByLabelText('Restore the export of 9 Jan 2027?')).toHaveTextContent(/7 items.*2 documents/);
    expect(await app.listTitles('project', 'backlog')).toEqual(['Mine']);
  });

  it('can be reverted', async () => {
    const app = await pickExport();
    await pressControl('Replace everything');
    expect(await app.listTitles('project', 'backlog')).toEqual([]);

    await pressControl('Go back to your previous data');
    await pressControl('Replace everything');

    expect(await app.listTitles('project', 'backlog')).toEqual(['Mine']);
  });

  it('names the cause for a truncated file', async () => {
    await pickExport('{"app":"twofold","formatVer');

    expect(screen.getByText(/^This file is cut short or damaged/)).toBeOnTheScreen();
  });
});
