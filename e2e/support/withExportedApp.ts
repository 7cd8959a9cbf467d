import { chromium, type BrowserContextOptions } from 'playwright-core';

import { chromiumLaunchOptions } from '../../dev/server/chromium';
import { serveExport } from '../../dev/server/serveExport';
import { AppDriver } from './AppDriver';

type NewApp = (options: BrowserContextOptions) => Promise<AppDriver>;

/** Serves the exported build while `work` runs. Each `newApp()` is a fresh install. */
export async function withExportedApp(work: (newApp: NewApp) => Promise<void>) {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const server = await serveExport();
  try {
    await work(
      async (options) =>
        new AppDriver(await browser.newPage({ baseURL: server.url, ...options }), server.url),
    );
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
}
