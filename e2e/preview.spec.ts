import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

async function readAppDeviceState(page) {
  const appFrame = page.mainFrame().childFrames()[0];
  return appFrame.evaluate(() => window.simulatedStores?.device.getState());
}

test('a wide window shows the app in a frame', async ({ device, page }) => {
  await device.openApp();

  await expect(page.getByTitle('Cabot').contentFrame().getByRole('tab', { name: 'Carte' })).toBeVisible();
});

test('the panel sets the position of the app in the frame', async ({ device, page }) => {
  await device.openApp();

  await page.getByRole('button', { name: 'Zurich (far away)' }).click();

  await expect
    .poll(() => readAppDeviceState(page))
    .toMatchObject({ position: { lat: 47.3769, lon: 8.5417 } });
});

test('airplane mode survives a reload', async ({ device, page }) => {
  await device.openApp();
  await page.getByRole('switch', { name: 'Airplane mode' }).check();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
});
