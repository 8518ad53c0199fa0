import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

export { expect };

/** Fails the test when `page` logs an error or requests an origin other than `baseURL`. */
async function provideDriver(page, baseURL, runTest) {
  const errorMessages = [];
  const externalUrls = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errorMessages.push(message.text()));
  await page.context().route(
    (url) => url.origin !== baseURL,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );

  await runTest(new AppDriver(page));

  expect(errorMessages, 'console errors').toEqual([]);
  expect(externalUrls, 'requests to other origins').toEqual([]);
}

/** `freshApp` is a second installation, with its own storage. */
export const test = baseTest.extend<{ app: AppDriver; freshApp: AppDriver }>({
  app: ({ page, baseURL }, runTest) => provideDriver(page, baseURL, runTest),
  async freshApp({ browser, baseURL }, runTest) {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), baseURL, runTest);
    await context.close();
  },
});
