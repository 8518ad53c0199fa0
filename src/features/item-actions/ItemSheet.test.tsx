import { seedProjects } from '@test/builders';
import { pressControl, renderApp, screen, typeText } from '@test/renderApp';

const seed = seedProjects({ active: ['A', 'B'], backlog: ['C', 'D'] });
const seedMonitor = ({ addItem }) =>
  addItem('monitor', 'Weight', { id: 'M', monitorEntries: Array.from({ length: 41 }, (_, index) => [70, index]) });

describe('limit warning', () => {
  async function activateAtLimit() {
    const app = await renderApp('/lanes/project?status=backlog', { seed });
    await pressControl('Activate C');
    return app;
  }

  it('appears in place of the activation', async () => {
    const app = await activateAtLimit();

    expect(
      screen.getByText('You already have 2 active projects. Finish or move one back to Backlog first.'),
    ).toBeOnTheScreen();
    expect(await app.listTitles('project', 'backlog')).toEqual(['C', 'D']);
  });

  it('takes the focus of the screen reader and hides the screen behind it', async () => {
    const app = await activateAtLimit();

    expect(app.services.focusScreenReader).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  it('swaps a project and logs where it stopped', async () => {
    const app = await activateAtLimit();
    await pressControl('Swap A');
    await typeText('Note for the log', 'Chapter 8');

    await pressControl('Swap');

    expect(await app.listTitles('project', 'active')).toEqual(['C', 'B']);
    expect((await app.readData()).activityLogs).toMatchObject([{ itemId: 'A', text: 'Chapter 8' }]);
  });
});

describe('more actions', () => {
  it('marks an abandoned project as Let go', async () => {
    await renderApp('/items/A', { seed });
    await pressControl('More actions');
    await pressControl('Let it go');

    await pressControl('Let it go');

    expect(screen.getByText('Let go · Today')).toBeOnTheScreen();
  });

  it('moves an item to the top', async () => {
    const app = await renderApp('/items/D', { seed });
    await pressControl('More actions');

    await pressControl('Move to top');

    expect(await app.listTitles('project', 'backlog')).toEqual(['D', 'C']);
  });

  it('keeps the requestor and due date of a converted obligation in its notes', async () => {
    await renderApp('/items/A', {
      seed: ({ addItem }) => addItem('obligation', 'A', { id: 'A', requestor: 'Dad', dueDate: '2027-03-01' }),
    });
    await pressControl('More actions');
    await pressControl('Make it a project');

    await pressControl('Make it a project');

    expect(screen.getByText('For Dad · Due 1 Mar 2027')).toBeOnTheScreen();
  });
});

describe('monitor confirmations', () => {
  it('names the entry count before deleting', async () => {
    await renderApp('/items/M', { seed: seedMonitor });

    await pressControl('Delete');

    expect(screen.getByText('Delete “Weight” and its 41 entries?')).toBeOnTheScreen();
  });

  it('offers to add an entry instead of completing', async () => {
    await renderApp('/items/M', { seed: seedMonitor });
    await pressControl('Complete');
    expect(screen.getByText(/^Tracking stops/)).toBeOnTheScreen();

    await pressControl('Add entry');

    expect(screen.getByRole('heading', { name: 'Add entry' })).toBeOnTheScreen();
  });
});
