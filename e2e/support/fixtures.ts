import { test as baseTest, expect } from '@playwright/test';

import { createDevice } from './device';

export { expect };

/** Runs the test with the device in `page`, then fails it if the page threw an uncaught error. */
async function provideDevice(page, runTest) {
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  await runTest(createDevice(page));
  expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend({
  /** The phone that runs in the test's `page`. */
  device: [({ page }, runTest) => provideDevice(page, runTest), { auto: true }],

  /** Another phone, with its own storage and user. Its page is `secondDevice.page`. */
  async secondDevice({ browser }, runTest) {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), runTest);
    await context.close();
  },
});
