import { NOW } from './support/appDriver';
import { expect, test } from './support/test';

const LIMIT_WARNING = 'You already have 2 active projects. Finish or move one back to Backlog first.';

/** Ends on the Backlog tab, with A and B active and C waiting. */
async function setUpProjects(app) {
  await app.launch();
  await app.openRow('Projects');
  for (const title of ['A', 'B', 'C']) await app.addItem(title);
  await app.tap('Activate A');
  await expect(app.getByRole('tab', 'Active 1')).toBeVisible();
  await app.tap('Activate B');
  await expect(app.getByRole('tab', 'Active 2')).toBeVisible();
}

async function addObligationWithChecklist(app) {
  await app.launch();
  await app.openRow('Obligations');
  await app.tap('New');
  await app.getField('Title').fill('Renew passport');
  await app.closeSheetWith('More');
  await app.getField('Add step').pressSequentially('Photos\nForm\nPost');
  await app.tap('Save');
  await expect(app.getRow('Renew passport')).toContainText('0/3');
}

async function addMonitorEntry(app, date) {
  await app.tap('Add entry');
  await app.tap('Date: Today');
  await app.pickDate(date);
  await app.closeSheetWith('Save');
}

test('a new obligation appears in the backlog and counts as no completion', async ({ app }) => {
  await app.launch();

  await app.addItem('Renew passport');

  await expect(app.getRow('Obligations')).toContainText('0 finished');
  await expect(app.getText('Nothing finished this week yet.')).toBeVisible();
  await app.openRow('Obligations');
  await expect(app.getByRole('tab', 'Backlog 1')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getRow('Renew passport')).toBeVisible();
});

test('activating a third project shows the warning and leaves it in the backlog', async ({ app }) => {
  await setUpProjects(app);

  await app.tap('Activate C');

  await expect(app.getText(LIMIT_WARNING)).toBeVisible();
  await app.closeSheetWith('Keep it in Backlog');
  await expect(app.getButton('Activate C')).toBeVisible();
});

test('a raised limit admits a third project, labelled 3', async ({ app }) => {
  await setUpProjects(app);
  for (const name of ['Back', 'Settings', 'Increase limit', 'Back', /^Projects/]) await app.tap(name);

  await app.selectTab('Backlog');
  await app.tap('Activate C');
  await app.selectTab('Active');

  await expect(app.getRow('C').getByText('3', { exact: true })).toBeVisible();
});

test('a project dragged to the top is Primary, also after a restart', async ({ app }) => {
  await setUpProjects(app);
  await app.selectTab('Active');

  await app.dragAbove('B', 'A');
  await expect(app.getRow('B')).toContainText('Primary');
  await app.restart();

  await expect(app.getRow('B')).toContainText('Primary');
  await expect(app.getRow('A')).toContainText('Secondary');
});

test('a swipe to the right completes an item only after confirmation', async ({ app }) => {
  await setUpProjects(app);
  await app.selectTab('Active');

  await app.swipe('A', 'right');
  await app.closeSheetWith('Cancel');
  await expect(app.getByRole('tab', 'Completed 0')).toBeVisible();
  await app.swipe('A', 'right');
  await app.closeSheetWith('Complete');
  await app.tap('Done');

  await expect(app.getByRole('tab', 'Completed 1')).toBeVisible();
  await app.tap('Back');
  await expect(app.getButton('A · Today · Project')).toBeVisible();
});

test('a confirmed swipe to the left deletes an item and its checklist', async ({ app }) => {
  await addObligationWithChecklist(app);

  await app.swipe('Renew passport', 'left');
  await app.closeSheetWith('Delete');

  await expect(app.getText('Nothing waiting')).toBeVisible();
  await app.tap('Back');
  await app.tap('Settings');
  expect(JSON.parse((await app.exportData()).content)).toMatchObject({ items: [], checklistEntries: [] });
});

test('three taps cycle a checklist entry through in progress, done and unchecked', async ({ app }) => {
  await addObligationWithChecklist(app);
  await app.openRow('Renew passport');
  const entry = app.getByRole('checkbox', /^Photos/);

  for (const expectedState of ['mixed', 'true', 'false']) {
    await app.tap(entry);
    await expect(entry).toHaveAttribute('aria-checked', expectedState);
  }
});

test('the next due date of a weekly monitor follows its latest entry', async ({ app }) => {
  await app.launch('/lanes/monitor');
  await app.addItem('Weight');
  await app.openRow('Weight');

  await addMonitorEntry(app, '2024-03-01');
  await expect(app.getText('8 Mar 2024')).toBeVisible();
  await addMonitorEntry(app, '2024-03-10');

  await expect(app.getText('17 Mar 2024')).toBeVisible();
});

test('a monitor without entries is due now', async ({ app }) => {
  await app.launch('/lanes/monitor');

  await app.addItem('Smoke alarm');

  await expect(app.getRow('Smoke alarm')).toContainText('Due now');
});

test('the items of a deleted category show as Uncategorised', async ({ app }) => {
  await app.launch('/', { dataset: 'sample' });
  for (const name of ['Settings', /^Leisure categories/, 'Delete Outdoors']) await app.tap(name);

  await app.closeSheetWith('Delete');

  for (const name of ['Back', 'Back', /^Leisure/]) await app.tap(name);
  await app.selectTab('Backlog');
  await expect(app.getRow('Walk the coast path')).toContainText('Uncategorised');
  await expect(app.getRow('Swim at the lido')).toContainText('Uncategorised');
});

test('the dashboard counts a completion of today and not one of eight days ago', async ({ app }) => {
  for (const [title, now] of [
    ['Old', '2027-01-01T09:41:00Z'],
    ['Recent', NOW],
  ]) {
    await app.launch('/lanes/obligation', { now });
    await app.addItem(title);
    await app.swipe(title, 'right');
    await app.closeSheetWith('Complete');
  }

  await app.tap('Back');

  await expect(app.getRow('Obligations')).toContainText('1 finished');
});

test('a Markdown document previews its heading and appears on its linked project', async ({ app }) => {
  await app.launch('/', { dataset: 'sample' });
  await app.tap('Documents');
  await app.tap('New');

  await app.getField('Body').fill('# Plan');
  await app.tap('Link to an item');
  await app.getByRole('searchbox').fill('marathon');
  await expect(app.getRow('Weight')).toHaveCount(0);
  await app.tap(/^Run a half marathon/);
  await app.selectTab('Preview');

  await expect(app.getByRole('heading', 'Plan')).toBeVisible();
  for (const name of ['Back', 'Back', /^Secondary/]) await app.tap(name);
  await app.scrollTo(app.getButton('Plan'));
  await expect(app.getButton('Plan')).toBeVisible();
});
