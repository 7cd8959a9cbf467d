import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/server/chromium';

// Not the dev server's own port, so that tests can run beside it.
const PORT = 8091;
const baseURL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // The first test waits for a cold bundle.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: baseURL,
    // Turns file watching off, so that an edit cannot reload a page under test.
    env: { CI: '1' },
    timeout: 180_000,
  },
});
