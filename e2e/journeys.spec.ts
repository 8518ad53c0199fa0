import { expect, test } from './support/test';

test('a first session with every lane, the limit, a drag and a swipe survives a restart', async ({ app }) => {
  await app.launch();
  for (const [lane, title] of [
    ['Obligation', 'Pay rent'],
    ['Monitor', 'Weight'],
    ['Leisure', 'Swim'],
    ['Project', 'Shed'],
    ['Project', 'Novel'],
    ['Project', 'Spanish'],
  ]) {
    await app.tap('New');
    await app.selectOption(lane);
    await app.getField('Title').fill(title);
    await app.closeSheetWith('Save');
  }
  await app.openRow('Projects');
  for (const [index, title] of ['Shed', 'Novel', 'Spanish'].entries()) {
    await expect(app.getText(`${index} of 2 active`)).toBeVisible();
    await app.tap(`Activate ${title}`);
  }
  await app.closeSheetWith('Keep it in Backlog');
  await app.selectTab('Active');
  await app.dragAbove('Novel', 'Shed');
  await expect(app.getRow('Novel')).toContainText('Primary');
  await app.swipe('Novel', 'right');
  await app.closeSheetWith('Complete');
  await app.tap('Done');
  await app.tap('Back');

  await app.restart();

  await expect(app.getRow('Shed')).toContainText('Primary');
  await expect(app.getRow('Projects')).toContainText('1 finished');
  await expect(app.getRow('Weight')).toContainText('Due now');
});

test('a month of use ends with the same data on a fresh install', async ({ app, freshApp }) => {
  test.slow();

  await test.step('paste 30 projects and activate two', async () => {
    await app.launch();
    await app.scrollTo(app.getRow('Import from another app'));
    await app.openRow('Import from another app');
    await app
      .getField('Or paste a list')
      .fill(Array.from({ length: 30 }, (_, index) => `- Project ${index + 1}`).join('\n'));
    for (const name of ['Preview', 'Import 30 items', 'Activate Project 1']) await app.tap(name);
    await expect(app.getText('1 of 2 active')).toBeVisible();
    await app.tap('Activate Project 2');
    await expect(app.getText('2 of 2 active')).toBeVisible();
  });

  await test.step('reach the limit and swap', async () => {
    await app.tap('Activate Project 3');
    await app.tap('Swap Project 2');
    await app.getField('Note for the log').fill('Nothing started yet');
    await app.closeSheetWith('Swap');
    await app.tap('Back');
    await expect(app.getRow('Project 3')).toContainText('Secondary');
  });

  await test.step('add an obligation for another person, due on Friday', async () => {
    await app.tap('New');
    await app.getField('Title').fill('Water the plants');
    await app.tap('Mine');
    await app.getField('Requestor').fill('Maya');
    await app.tap('Due date');
    await app.tap('Friday');
    await app.closeSheetWith('Save');
  });

  await test.step('add a wrong monitor entry and correct it', async () => {
    await app.openRow('Monitor');
    await app.addItem('Weight');
    await app.tap('Log Weight');
    await app.getField('Value').fill('724');
    await app.closeSheetWith('Save');
    await app.openRow('Weight');
    await app.tap(/^724 9 Jan/);
    await app.getField('Value').fill('72,4');
    await app.closeSheetWith('Save');
    await expect(app.getButton(/^72.4 9 Jan/)).toBeVisible();
  });

  await test.step('review after a month of inactivity, and complete a project', async () => {
    await app.launch('/', { now: '2027-02-08T09:00:00Z' });
    await expect(app.getRow('Project 1')).toContainText('Quiet for 30 days');
    for (const name of [/^Weekly review/, 'Continue', 'Complete']) await app.tap(name);
    await app.closeSheetWith('Complete');
    await app.getField('What did you learn?').fill('Start smaller');
    for (const name of ['Activate Project 4', 'Done', 'Keep going']) await app.tap(name);
    await expect(app.getRow('Water the plants')).toContainText('Overdue by 24 days · for Maya');
    await app.tap('Finish review');
  });

  await test.step('export and restore', async () => {
    await app.tap('Settings');
    const exportFile = await app.exportData();
    await freshApp.launch();
    await freshApp.scrollTo(freshApp.getRow('Restore'));
    await freshApp.pickFile(freshApp.getRow('Restore'), exportFile);
    await freshApp.closeSheetWith('Replace everything');
    await freshApp.tap('Settings');

    const expected = { ...JSON.parse(exportFile.content), exportedAt: expect.any(String) };
    expect(expected.learnings).toMatchObject([{ text: 'Start smaller' }]);
    expect(JSON.parse((await freshApp.exportData()).content)).toEqual(expected);
  });
});
