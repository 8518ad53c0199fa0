import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

const PORT = 8173;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', use: { screenshot: 'only-on-failure' } },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 3_600_000 },
  ],
  webServer: { command: `node e2e/support/previewServer.js ${PORT}`, url: baseURL },
});
