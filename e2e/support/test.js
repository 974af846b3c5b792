import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './createAppDriver';

export { expect };

/**
 * Playwright's `test` with an `app` driver. One page serves all tests of a worker, because loading
 * the bundle takes far longer than `app.start()`. An uncaught page error fails the test.
 */
export const test = baseTest.extend({
  workerApp: [
    async ({ browser }, provide, workerInfo) => {
      const { baseURL, deviceScaleFactor, actionTimeout } = workerInfo.project.use;
      const context = await browser.newContext({ baseURL, deviceScaleFactor, reducedMotion: 'reduce' });
      context.setDefaultTimeout(actionTimeout);
      await provide(await createAppDriver(await context.newPage()));
      await context.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ workerApp }, provide) => {
    const pageErrors = [];
    const recordError = (error) => pageErrors.push(error.stack || error.message);
    workerApp.page.on('pageerror', recordError);
    await provide(workerApp);
    workerApp.page.off('pageerror', recordError);
    expect(pageErrors).toEqual([]);
  },

  page: async ({ app }, provide) => provide(app.page),
});
