import { expect, test } from './support/test';

const SAMPLE = { dataset: 'sample' };

test.describe('a double tap', () => {
  test('on Save adds one item', async ({ app, page }) => {
    await app.launch('/lanes/obligation');
    await app.tap('New');
    await app.getField('Title').fill('Pay rent');

    await app.doubleTap(app.getButton('Save'));

    await expect(page.locator('[role=dialog]')).toHaveCount(0);
    await expect(app.getByRole('tab', 'Backlog 1')).toBeVisible();
  });

  test('on Save adds one monitor entry', async ({ app }) => {
    await app.launch('/items/smoke-alarm', SAMPLE);
    await app.tap('Add entry');

    await app.doubleTap(app.getButton('Save'));
    await app.restart();

    await expect(app.getRow('Checked')).toHaveCount(1);
  });

  test('on Activate does not activate the row that moves up', async ({ app }) => {
    await app.launch('/lanes/leisure', SAMPLE);
    await app.selectTab('Backlog');

    await app.doubleTap(app.getButton('Activate Walk the coast path'));
    await app.restart();

    await expect(app.getByRole('tab', 'Active 3')).toBeVisible();
  });

  test('on a lane opens one screen', async ({ app }) => {
    await app.launch('/', SAMPLE);

    await app.doubleTap(app.getRow('Obligations'));
    await app.tap('Back');

    await expect(app.getButton('Settings')).toBeVisible();
  });
});

test.describe('dragging the editor sheet down', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.tap('New');
  });

  test('closes it when it is untouched', async ({ app, page }) => {
    await app.dragVertically(page.getByTestId('sheet-handle'), 250);

    await expect(page.locator('[role=dialog]')).toHaveCount(0);
  });

  test('keeps typed text when the discard is declined', async ({ app, page }) => {
    await app.getField('Title').fill('Pay rent');

    await app.dragVertically(page.getByTestId('sheet-handle'), 250);
    await app.tap('Keep editing');

    await expect(app.getField('Title')).toHaveValue('Pay rent');
    await expect(app.getButton('Save')).toBeInViewport();
  });
});

test('a drag under a filter leaves the hidden rows at their indexes', async ({ app }) => {
  await app.launch('/lanes/obligation', SAMPLE);
  const rows = app.page.getByTestId('list-row').filter({ visible: true });
  await app.selectOption('For others');
  await expect(rows).toHaveCount(2);

  await app.dragAbove('Proofread the grant letter', 'Book Dad’s eye test');
  await expect(rows).toContainText(['Proofread', 'Book Dad’s']);
  await app.selectOption('All');

  await expect(rows).toContainText(['Proofread', 'Renew', 'Return', 'Book Dad’s', 'Descale']);
});

test('a drag reorders the checklist in the editor', async ({ app }) => {
  await app.launch('/items/passport', SAMPLE);
  await app.tap('Edit');

  await app.dragAbove('Post the old passport', 'Get photos taken');
  await expect(app.getField('Step 1')).toHaveValue('Post the old passport');
  await app.tap('Save');

  await expect(app.getByRole('checkbox')).toContainText([
    'Post the old passport',
    'Get photos taken',
    'Fill in the form',
  ]);
});

test('Return in a step of the editor moves the focus to a new step', async ({ app }) => {
  await app.launch('/items/passport/edit', SAMPLE);
  await app.getField('Step 1').press('End');

  await app.page.keyboard.press('Enter');

  await expect(app.getField('Step 2')).toBeFocused();
  await expect(app.getField('Step 2')).toBeEmpty();
});

test('a vertical drag on a row scrolls the list', async ({ app }) => {
  await app.launch('/lanes/obligation', SAMPLE);
  await app.selectTab('Completed');

  await app.dragVertically(app.getRow('Call the plumber'), -300);

  await expect(app.getRow('File the tax return')).not.toBeInViewport();
});

test('a swipe with the mouse does not also open the item', async ({ app, page }) => {
  await app.launch('/lanes/obligation', SAMPLE);
  const { x, y } = await app.getRow('Renew passport').boundingBox();

  await page.mouse.move(x + 100, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 260, y + 20, { steps: 20 });
  await page.mouse.up();
  await app.closeSheetWith('Cancel');

  await expect(app.getByRole('heading', 'Obligations')).toBeVisible();
});

test('a long press on a checklist entry opens its menu without cycling it', async ({ app }) => {
  await app.launch('/items/passport', SAMPLE);

  await app.longPress(app.getByRole('checkbox', 'Fill in the form'));
  await app.closeSheetWith('Cancel');

  await expect(app.getByRole('checkbox', 'Fill in the form')).toBeChecked();
});

test('a touch on the chart shows the nearest value', async ({ app, page }) => {
  await app.launch('/items/weight', SAMPLE);

  await page.getByTestId('line-chart').tap({ position: { x: 12, y: 60 } });

  await expect(page.locator('[aria-live=polite]')).toHaveText('75.8 kg14 Nov 2026');
});

test('a list of thousands of rows loads further pages and mounts at most 100', async ({ app, page }) => {
  test.slow();
  await app.launch('/items/daily-monitor/history', { dataset: 'large' });

  await app.scrollTo(app.getText('1 Aug 2026'));

  expect(await page.getByTestId('list-row').count()).toBeLessThanOrEqual(100);
});
