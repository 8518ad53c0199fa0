import { seedProjects } from '@test/builders';
import { dragSheetDown } from '@test/gestures';
import {
  fireEvent,
  flushUpdates,
  getField,
  launchApp,
  pressControl,
  pressReturn,
  renderApp,
  screen,
  typeText,
} from '@test/renderApp';

async function openSheetWithTitle(title, route = '/', options?) {
  const app = await renderApp(route, options);
  await pressControl('New');
  await typeText('Title', title);
  return app;
}

describe('saving', () => {
  it('adds an obligation to the backlog and offers to view it', async () => {
    const app = await openSheetWithTitle('Renew passport');

    await pressControl('Save');

    expect(await app.listTitles('obligation', 'backlog')).toEqual(['Renew passport']);
    expect(screen.getByText('Added to Obligations backlog')).toBeOnTheScreen();
  });

  it('opens the item from the toast after saving with Return', async () => {
    await openSheetWithTitle('Renew passport');
    await pressReturn('Title');

    await pressControl('View');

    expect(screen.getByRole('heading', { name: 'Renew passport' })).toBeOnTheScreen();
  });

  it('shows an inline error and disables Save for an over-long title', async () => {
    await openSheetWithTitle(`${'a'.repeat(120)}🎨`);

    expect(screen.getByText('Keep this to 120 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the form and shows a toast when the write fails', async () => {
    const app = await openSheetWithTitle('Renew passport', '/', { backend: 'fake' });
    app.repository.failNextWrite();

    await pressControl('Save');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Renew passport');
  });
});

describe('destination', () => {
  it.each([
    [['A'], 'Active'],
    [['A', 'B'], 'Backlog'],
  ])('from the Active tab with the projects %j is %s', async (active, expected) => {
    await renderApp('/lanes/project', { seed: seedProjects({ active }) });

    await pressControl('New');

    expect(screen.getByRole('button', { name: `Save to ${expected}` })).toBeOnTheScreen();
  });

  it('shows the limit warning on switching to Active at the limit', async () => {
    await renderApp('/lanes/project', { seed: seedProjects({ active: ['A', 'B'] }) });
    await pressControl('New');

    await pressControl('Save to Backlog');

    expect(screen.getByText(/^You already have 2 active projects/)).toBeOnTheScreen();
  });
});

describe('lane fields', () => {
  it('fills the requestor from a suggestion', async () => {
    await openSheetWithTitle('Shelf', '/', {
      seed: ({ addItem }) => addItem('obligation', 'Old', { requestor: 'Maya' }),
    });
    await pressControl('Mine');

    await pressControl('Maya');

    expect(getField('Requestor')).toHaveDisplayValue('Maya');
  });

  it('selects a category that is created from the picker', async () => {
    await openSheetWithTitle('Chess', '/lanes/leisure');
    await pressControl('New category');
    await typeText('Name', 'Games');

    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Games' })).toBeChecked();
  });
});

describe('unsaved text', () => {
  it.each([
    ['Cancel', () => pressControl('Cancel')],
    ['Android Back', (app) => app.pressAndroidBack()],
    ['a downward drag', dragSheetDown],
    [
      'a tap on the backdrop',
      async () => fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true })),
    ],
  ])('needs confirmation on %s', async (_, cancel) => {
    const app = await openSheetWithTitle('Renew passport');

    await cancel(app);
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('is offered at the next launch', async () => {
    const app = await openSheetWithTitle('Renew passport');
    app.unmount();

    await launchApp(app);
    await pressControl('Continue editing');

    expect(getField('Title')).toHaveDisplayValue('Renew passport');
  });

  it('leaves no draft once it is discarded', async () => {
    const app = await openSheetWithTitle('Renew passport');

    await pressControl('Cancel');
    await pressControl('Discard');

    expect(await app.repository.read((reader) => reader.getItemDraft())).toBeNull();
  });
});
