import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Any test that uses `app` also fails on a console warning, or on a request beyond the dev server. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    const isOutside = ({ protocol, host }: URL) =>
      /^(http|ws)/.test(protocol) && host !== new URL(baseURL!).host;
    await context.route(isOutside, (route) => {
      complaints.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isOutside, (socket) =>
      complaints.push(`Socket to ${socket.url()}`),
    );

    await runTest(new AppDriver(page, baseURL!));
    expect(complaints).toEqual([]);
  },
});

export { expect };
