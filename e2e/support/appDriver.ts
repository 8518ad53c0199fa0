import fs from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import { getFixturePath, writeOutputFile } from './files';

export const NOW = '2027-01-09T09:41:00Z';

/** Slightly longer than the interval in which the app ignores a second tap at the same position. */
const DOUBLE_TAP_TIMEOUT_MS = 380;
const DOUBLE_TAP_RADIUS = 30;
/** A larger step makes the gesture handlers miss the start of a gesture. */
const GESTURE_STEP_PX = 8;
const FRAME_DURATION_MS = 16;
/** A swipe starts this far from the edge, between the drag handles and the floating button. */
const SWIPE_MARGIN_PX = 90;

type Name = string | RegExp;
type Point = { x: number; y: number };
export type LaunchOptions = {
  dataset?: string;
  now?: string;
  fontScale?: number;
  sqlFault?: { pattern: string; mode: 'reject' | 'hang' };
};

/** Drives the preview with touch input. A string name matches exactly. */
export class AppDriver {
  private lastTap = { x: NaN, y: NaN, time: 0, target: '' };

  constructor(readonly page: Page) {}

  async launch(route = '/', { dataset = '', now = NOW, fontScale = 1, sqlFault }: LaunchOptions = {}) {
    if (sqlFault) await this.page.addInitScript((fault) => Object.assign(window, { sqlFault: fault }), sqlFault);
    await this.page.goto(`${route}?${new URLSearchParams({ dataset, now, fontScale: String(fontScale) })}`);
    await this.page.getByRole('button').first().waitFor({ timeout: 120_000 });
  }

  async restart() {
    await this.waitForStorage();
    await this.page.reload();
  }

  async waitForStorage() {
    await this.page.waitForFunction(() => window.sqlCounters.pendingCount === 0);
  }

  async setSqlFault(sqlFault: LaunchOptions['sqlFault']) {
    await this.page.evaluate((fault) => void Object.assign(window, { sqlFault: fault }), sqlFault);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getField(name: Name) {
    return this.getByRole('textbox', name);
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The pressable area that contains `title`. */
  getRow(title: string) {
    return this.page.getByRole('button').filter({ has: this.page.getByText(title, { exact: true }) });
  }

  /** Waits until `locator` is visible and has stopped moving. */
  private async getCenter(locator: Locator): Promise<Point> {
    await locator.scrollIntoViewIfNeeded();
    let previousBox = null;
    for (;;) {
      await expect(locator).toBeInViewport();
      const box = await locator.boundingBox();
      if (JSON.stringify(box) === JSON.stringify(previousBox))
        return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      previousBox = box;
      await this.page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
    }
  }

  /** A string or a pattern names a button. */
  async tap(target: Name | Locator) {
    const locator = typeof target === 'string' || target instanceof RegExp ? this.getButton(target) : target;
    const { x, y } = await this.getCenter(locator);
    const isSameTarget =
      String(locator) === this.lastTap.target || Math.hypot(x - this.lastTap.x, y - this.lastTap.y) < DOUBLE_TAP_RADIUS;
    if (isSameTarget)
      await this.page.evaluate(
        (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
        this.lastTap.time + DOUBLE_TAP_TIMEOUT_MS - Date.now(),
      );
    await locator.tap();
    this.lastTap = { x, y, time: Date.now(), target: String(locator) };
  }

  async doubleTap(locator: Locator) {
    await this.getCenter(locator);
    // The second click is dispatched in the page, so that a slow test machine cannot stretch the interval.
    await locator.evaluate(async (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const options = { bubbles: true, clientX: x + width / 2, clientY: y + height / 2 };
      const intervalEnd = new Promise((resolve) => setTimeout(resolve, 120));
      element.dispatchEvent(new MouseEvent('click', options));
      await intervalEnd;
      document.elementFromPoint(options.clientX, options.clientY).dispatchEvent(new MouseEvent('click', options));
    });
  }

  selectTab(name: string) {
    return this.tap(this.getByRole('tab', new RegExp(`^${name}`)));
  }

  selectOption(name: string) {
    return this.tap(this.getByRole('radio', name));
  }

  openRow(title: string) {
    return this.tap(this.getRow(title).first());
  }

  /** Presses at `start` and moves by `offset`. Returns the function that lifts the finger. */
  private async startTouch(start: Point, offset: Point, holdMs = 0) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await this.page.waitForTimeout(holdMs);
    const stepCount = Math.ceil(Math.hypot(offset.x, offset.y) / GESTURE_STEP_PX);
    for (let step = 1; step <= stepCount; step += 1) {
      const point = { x: start.x + (offset.x * step) / stepCount, y: start.y + (offset.y * step) / stepCount };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      await this.page.waitForTimeout(FRAME_DURATION_MS);
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async startSwipe(title: string, distance: number) {
    const { y } = await this.getCenter(this.getRow(title));
    const x = distance > 0 ? SWIPE_MARGIN_PX : this.page.viewportSize().width - SWIPE_MARGIN_PX;
    return this.startTouch({ x, y }, { x: distance, y: 0 });
  }

  async swipe(title: string, direction: 'left' | 'right') {
    const endTouch = await this.startSwipe(title, direction === 'right' ? 135 : -135);
    await endTouch();
  }

  /** Drags the row `title` by its handle to just above the handle of `targetTitle`. */
  async startDrag(title: string, targetTitle: string) {
    const target = await this.getCenter(this.getButton(`Reorder ${targetTitle}`));
    const start = await this.getCenter(this.getButton(`Reorder ${title}`));
    return this.startTouch(start, { x: 0, y: target.y - start.y - 12 }, 250);
  }

  async dragAbove(title: string, targetTitle: string) {
    const endTouch = await this.startDrag(title, targetTitle);
    await endTouch();
  }

  async dragVertically(locator: Locator, distance: number) {
    const endTouch = await this.startTouch(await this.getCenter(locator), { x: 0, y: distance });
    await endTouch();
  }

  async longPress(locator: Locator) {
    const endTouch = await this.startTouch(await this.getCenter(locator), { x: 0, y: 0 }, 900);
    await endTouch();
  }

  /** Scrolls until a virtualised list mounts `locator`. */
  async scrollTo(locator: Locator) {
    await expect(async () => {
      if ((await locator.count()) === 0) await this.scrollBy(500);
      await locator.first().evaluate((element) => element.scrollIntoView({ block: 'center' }), null, { timeout: 300 });
    }).toPass({ timeout: 20_000, intervals: [50] });
  }

  async scrollBy(distance: number) {
    await this.page.evaluate((top) => {
      const isScrollable = (element) =>
        element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
      [...document.querySelectorAll('div')].findLast(isScrollable)?.scrollBy({ top });
    }, distance);
  }

  /** `file` is the name of a fixture, or a name with its content. */
  async pickFile(trigger: Name | Locator, file: string | { name: string; content: string | Buffer }) {
    const filePath = typeof file === 'string' ? getFixturePath(file) : writeOutputFile(file);
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(trigger)]);
    await fileChooser.setFiles(filePath);
  }

  /** Starts on the Settings screen. */
  async exportData() {
    const download = this.page.waitForEvent('download');
    await this.openRow('Export all data');
    return {
      name: (await download).suggestedFilename(),
      content: fs.readFileSync(await (await download).path(), 'utf8'),
    };
  }

  /** Taps a button of the open sheet and waits until every sheet has closed. */
  async closeSheetWith(buttonName: string) {
    await this.tap(this.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).last());
    await expect(this.page.locator('[role=dialog]')).toHaveCount(0);
  }

  /** Adds an item through the editor sheet of the current screen. */
  async addItem(title: string) {
    await this.tap('New');
    await this.getField('Title').fill(title);
    await this.closeSheetWith('Save');
  }

  async pickDate(date: string) {
    await this.page.getByLabel('Pick a date').fill(date);
    await this.tap('Done');
    await expect(this.page.getByLabel('Pick a date')).toHaveCount(0);
  }
}
