import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Adds the `app` fixture, and fails a test in which the page throws. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // Against `npm run dev`, Fast Refresh would reload the page whenever a source file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provideFixture(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
