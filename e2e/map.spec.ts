import { PORTS } from '../dev/config';
import { expect, test } from './support/fixtures';

const PARK_NAME = 'Parc des Bastions';

test('opens the list and a place in airplane mode after a restart', async ({ page, device }) => {
  await device.openApp();
  await expect(page.getByRole('button', { name: PARK_NAME })).toBeVisible();
  await device.setOffline(true);

  await device.restartApp();
  await page.getByRole('button', { name: 'Liste' }).click();
  await page.getByRole('checkbox', { name: 'Restos & bars' }).click();
  await page.getByRole('button', { name: new RegExp(`^${PARK_NAME}`) }).click();

  await expect(page.getByText('Pelouses interdites')).toBeVisible();
});

test('finds a street from an abbreviation with a typo', async ({ page, device }) => {
  await device.openApp();
  await page.getByRole('button', { name: 'Un lieu, une adresse…' }).click();

  await page.getByRole('searchbox').fill('bd carl vogd');

  await expect(page.getByText('Boulevard Carl-Vogt', { exact: true })).toBeVisible();
});

test('sends no backend request while the map is idle for an hour', async ({ page, device }) => {
  await page.clock.install();
  await device.openApp();
  await expect(page.getByRole('button', { name: PARK_NAME })).toBeVisible();
  await page.waitForLoadState('networkidle');
  const backendUrls = [];
  page.on('request', (request) => {
    if ([PORTS.firestore, PORTS.functions].includes(Number(new URL(request.url()).port))) {
      backendUrls.push(request.url());
    }
  });

  await page.clock.fastForward('01:00:00');
  await page.getByRole('button', { name: 'Liste' }).click();

  expect(backendUrls).toEqual([]);
});

test('closes a sheet with a tap on its backdrop', async ({ page, device }) => {
  await device.openApp();
  await page.getByRole('button', { name: 'Filtres' }).click();

  await page.getByRole('button', { name: 'Fermer' }).click({ position: { x: 100, y: 100 } });

  await expect(page.getByRole('dialog')).toBeHidden();
});
