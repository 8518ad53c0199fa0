import { expect, test } from './support/test';

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ app }) => {
    await app.launch('/lanes/obligation');
    await app.tap('New');
    await app.getField('Title').fill('Pay rent');
    await app.tap('Due date');
    await app.pickDate('2027-03-01');
    await app.closeSheetWith('Save');
  });

  test('a due date is the same in the row, the detail, the editor and the export', async ({ app }) => {
    await expect(app.getRow('Pay rent')).toContainText('Mon 1 Mar');
    await app.openRow('Pay rent');
    await expect(app.getText('1 Mar 2027')).toBeVisible();
    await app.tap('Edit');
    await expect(app.getButton('Due date: Mon 1 Mar')).toBeVisible();
    await app.launch('/settings');
    expect(JSON.parse((await app.exportData()).content).obligationDetails).toMatchObject([{ dueDate: '2027-03-01' }]);
  });

  test('an obligation is not overdue at 23:59 on its due date', async ({ app }) => {
    await app.launch('/', { now: '2027-03-01T23:59:00-08:00' });

    await expect(app.getRow('Pay rent')).toContainText('Due today');
  });
});

test('right-to-left text aligns to the right', async ({ app }) => {
  await app.launch('/lanes/obligation');

  await app.addItem('לחדש דרכון');

  await expect(app.getText('לחדש דרכון')).toHaveCSS('text-align', 'right');
});
