import path from 'node:path';

import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/processes/childProcesses';
import { enlargeText } from './enlargeText';
import { findAccessibilityViolations } from './findAccessibilityViolations';

const MAX_FRAME_COUNT = 10;
const HIDDEN_REFRESH_BADGE_STYLE = '.__expo_fast_refresh { display: none; }';
const HIDDEN_NOTIFICATIONS_STYLE = '[aria-label^="Notification :"] { visibility: hidden; }';

async function waitForAssets(page) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
    ),
  );
}

/** Animations driven from JavaScript expose no end event, so frames are captured until two are equal. */
async function saveStableFrame(page, directoryName, name, style) {
  const options = { style, path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`) };
  let previousFrame;
  let frame = await page.screenshot(options);
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT && !previousFrame?.equals(frame); frameCount += 1) {
    previousFrame = frame;
    frame = await page.screenshot(options);
  }
}

/**
 * Saves `screenshots/<width>x<height>/<name>.png`. At the regular size it also checks accessibility, and
 * saves the screen with its text at 200 % in `screenshots/<width>x<height>-large-text`.
 */
export async function captureScreen(page, name, { showsNotifications = false } = {}) {
  const { width, height } = page.viewportSize();
  const style = HIDDEN_REFRESH_BADGE_STYLE + (showsNotifications ? '' : HIDDEN_NOTIFICATIONS_STYLE);

  // A phone has no pointer, so no control may keep the hover state of the last click.
  await page.mouse.move(0, 0);
  await waitForAssets(page);
  await saveStableFrame(page, `${width}x${height}`, name, style);

  if (test.info().project.name === 'screenshots-390') {
    expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    const restoreText = await enlargeText(page);
    await saveStableFrame(page, `${width}x${height}-large-text`, name, style);
    await restoreText();
  }
}

/** Captures the screen once the last element with `text` is visible. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
