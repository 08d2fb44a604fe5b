import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('map and list', async ({ page, device }) => {
  await device.openApp();
  await expect(page.getByRole('button', { name: /^Groupe de/ }).first()).toBeVisible();
  await captureScreen(page, 'map');
  await page.getByRole('button', { name: 'Liste' }).click();
  await captureScreen(page, 'map-list');
  await page.getByRole('button', { name: 'Filtres' }).click();
  await captureScreen(page, 'map-filters');
  await page.getByRole('button', { name: /^Voir/ }).click();
  await page.getByRole('checkbox', { name: 'Parcs' }).click();
  await page.getByRole('checkbox', { name: 'Restos & bars' }).click();
  await page.getByRole('button', { name: /^Parc Gourgas/ }).click();
  await captureScreen(page, 'map-zone');
});

test('empty list', async ({ page, device }) => {
  await device.openApp();
  await page.getByRole('button', { name: 'Liste' }).click();
  for (const name of ['Parcs', 'Restos & bars', 'Zones rouges']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'map-list-empty');
});

test('map without data', async ({ page, device }) => {
  await device.openApp('/', { device: { isOffline: true } });
  await expect(page.getByText('Lieux indisponibles')).toBeVisible();
  await captureScreen(page, 'map-offline');
  await page.getByRole('button', { name: 'Liste' }).click();
  await captureScreen(page, 'map-list-offline');
});

test('search', async ({ page, device }) => {
  await device.openApp('/search');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'search-idle');
  await page.getByRole('searchbox').fill('carouge');
  await expect(page.getByText('Rue de Carouge', { exact: true })).toBeVisible();
  await captureScreen(page, 'search-results');
});

for (const placeId of [
  'le-comptoir-des-tilleuls',
  'chez-marguerite',
  'parc-des-bastions',
  'enclos-du-parc-liotard',
]) {
  test(`place ${placeId}`, async ({ page, device }) => {
    await device.openApp(`/places/${placeId}`);
    await expect(page.getByRole('button', { name: 'Itinéraire' })).toBeVisible();
    await captureScreen(page, `place-${placeId}`);
  });
}

test('unknown link', async ({ page, device }) => {
  await device.openApp('/unknown');
  await expect(page.getByText('Fausse piste')).toBeVisible();
  await captureScreen(page, 'not-found');
});
