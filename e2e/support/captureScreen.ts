import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/processes/childProcesses';

/** Saves `screenshots/<width>x<height>/<name>.png` once fonts and images have loaded and transitions have ended. */
export async function captureScreen(page, name, { showsNotifications = false } = {}) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
    ),
  );

  // Animations driven from JavaScript expose no end event, so frames are compared until two are equal.
  let previousFrame;
  let frame = await page.screenshot();
  for (let attempt = 0; attempt < 10 && !previousFrame?.equals(frame); attempt += 1) {
    previousFrame = frame;
    frame = await page.screenshot();
  }

  const { width, height } = page.viewportSize();
  await page.screenshot({
    style: showsNotifications ? '' : '[aria-label^="Notification :"] { visibility: hidden; }',
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${width}x${height}`, `${name}.png`),
  });
}

/** Captures the screen once the last element with `text` is visible. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
