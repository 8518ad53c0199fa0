import { seedProjects } from '@test/builders';
import { createEnvironment } from '@test/environment';
import { dropRow, swipeRow } from '@test/gestures';
import { launchApp, pressControl, renderApp, runAccessibilityAction, screen } from '@test/renderApp';
import { failStatements } from '@test/sqlConnection';

const twoActiveProjects = seedProjects({ active: ['A', 'B'], backlog: ['C'] });

function seedPassport({ addItem }) {
  addItem('obligation', 'Renew passport', { checklistEntries: [['Photos', 'done'], ['Form'], ['Post']] });
}

function seedRequestors({ addItem }) {
  addItem('obligation', 'A');
  addItem('obligation', 'B', { requestor: 'Dad' });
  addItem('obligation', 'C');
  addItem('obligation', 'D', { requestor: 'Maya' });
}

describe('tabs', () => {
  it('opens on Active when that tab has items', async () => {
    await renderApp('/lanes/project', { seed: twoActiveProjects });

    expect(screen.getByRole('tab', { name: 'Active 2' })).toBeSelected();
  });

  it('opens on Backlog when Active is empty', async () => {
    await renderApp('/lanes/obligation', { seed: seedPassport });

    expect(screen.getByRole('tab', { name: 'Backlog 1' })).toBeSelected();
  });

  it('opens the editor from the Add button of an empty tab', async () => {
    await renderApp('/lanes/leisure');

    await pressControl('Add');

    expect(screen.getByRole('radio', { name: 'Leisure' })).toBeChecked();
  });

  it('loads the list on Retry after a failed read', async () => {
    const environment = await createEnvironment({ seed: seedPassport });
    failStatements(environment.connection, /AS documentCount/);
    await launchApp(environment, '/lanes/obligation');
    environment.connection.beforeStatement = () => undefined;

    await pressControl('Retry');

    expect(screen.getByText('Renew passport')).toBeOnTheScreen();
  });
});

describe('ranking', () => {
  it('labels a project dragged to the top as Primary', async () => {
    await renderApp('/lanes/project', { seed: twoActiveProjects });

    await dropRow(1, 0);

    expect(screen.getByRole('button', { name: 'Primary' })).toHaveTextContent(/^PrimaryB/);
  });

  it('reorders through the Move up accessibility action', async () => {
    const app = await renderApp('/lanes/project', { seed: twoActiveProjects });

    await runAccessibilityAction('Reorder B', 'Move up');

    expect(await app.listTitles('project', 'active')).toEqual(['B', 'A']);
  });

  it('shows the stored order when a reorder fails', async () => {
    const app = await renderApp('/lanes/project', { seed: twoActiveProjects, backend: 'fake' });
    app.repository.failNextWrite();

    await dropRow(1, 0);

    expect(screen.getByRole('button', { name: 'Primary' })).toHaveTextContent(/^PrimaryA/);
  });

  it('keeps filtered rows at their indexes during a drag', async () => {
    const app = await renderApp('/lanes/obligation', { seed: seedRequestors });
    await pressControl('For others', 'radio');

    await dropRow(1, 0);

    expect(await app.listTitles('obligation', 'backlog')).toEqual(['A', 'D', 'C', 'B']);
  });
});

describe('swipes', () => {
  it('names the open steps before completing', async () => {
    await renderApp('/lanes/obligation', { seed: seedPassport });

    await swipeRow('Renew passport', 120);

    expect(screen.getByText(/^2 steps are still open/)).toBeOnTheScreen();
  });

  it('names the checklist entries before deleting', async () => {
    await renderApp('/lanes/obligation', { seed: seedPassport });

    await swipeRow('Renew passport', -120);

    expect(screen.getByText('Its 3 checklist entries go with it. This can’t be undone.')).toBeOnTheScreen();
  });

  it('ignores a swipe below the threshold', async () => {
    await renderApp('/lanes/obligation', { seed: seedPassport });

    await swipeRow('Renew passport', 40);

    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  it('plays a haptic at the threshold', async () => {
    const app = await renderApp('/lanes/obligation', { seed: seedPassport });

    await swipeRow('Renew passport', 120);

    expect(app.services.playHaptic.mock.calls).toEqual([['selection']]);
  });

  it('reopens a completed item after a swipe to the right', async () => {
    const app = await renderApp('/lanes/leisure?status=completed', {
      seed: ({ addItem }) => addItem('leisure', 'Swim', { completedDaysAgo: 1 }),
    });

    await swipeRow('Swim', 120);
    await pressControl('Reopen');

    expect(await app.listTitles('leisure', 'backlog')).toEqual(['Swim']);
  });

  it('completes through the Complete accessibility action', async () => {
    const app = await renderApp('/lanes/obligation', { seed: seedPassport });

    await runAccessibilityAction('Renew passport', 'Complete');
    await pressControl('Complete');

    expect(await app.listTitles('obligation', 'completed')).toEqual(['Renew passport']);
  });

  it('deletes through the Delete accessibility action', async () => {
    const app = await renderApp('/lanes/obligation', { seed: seedPassport });

    await runAccessibilityAction('Renew passport', 'Delete');
    await pressControl('Delete');

    expect(await app.readData()).toMatchObject({ items: [], checklistEntries: [] });
  });
});
