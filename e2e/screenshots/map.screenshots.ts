import { POSITIONS } from '../../dev/web/positions';
import { insertPlace } from '../../testing/emulator/admin';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('captures map and list', async ({ page, device }) => {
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

test('captures empty list', async ({ page, device }) => {
  await device.openApp();
  await page.getByRole('button', { name: 'Liste' }).click();
  for (const name of ['Parcs', 'Restos & bars', 'Zones rouges']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'map-list-empty');
});

test('captures map without data', async ({ page, device }) => {
  await device.openApp('/', { device: { isOffline: true } });
  await expect(page.getByText('Lieux indisponibles')).toBeVisible();
  await captureScreen(page, 'map-offline');
  await page.getByRole('button', { name: 'Liste' }).click();
  await captureScreen(page, 'map-list-offline');
});

test('captures map while loading', async ({ page, device }) => {
  await page.route('**/documents:runQuery*', () => undefined);
  await device.openApp();
  await captureWithText(page, 'Chargement des lieux…', 'map-loading');

  await page.getByRole('button', { name: 'Liste' }).click();
  await captureScreen(page, 'map-list-loading');
});

test('captures stored data while offline', async ({ page, device }) => {
  await device.openApp();
  await expect(page.getByRole('button', { name: /^Groupe de/ }).first()).toBeVisible();
  await device.setOffline(true);
  await captureWithText(page, /^Hors ligne/, 'map-stored');

  await page.getByRole('button', { name: /adresse…$/ }).click();
  await page.getByRole('searchbox').fill('bastions');
  await captureWithText(page, /^Sans connexion/, 'search-offline');
});

test('captures search', async ({ page, device }) => {
  await device.openApp('/search');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'search-idle');
  await page.getByRole('searchbox').fill('carouge');
  await expect(page.getByText('Rue de Carouge', { exact: true })).toBeVisible();
  await captureScreen(page, 'search-results');

  await page.getByRole('searchbox').fill('xylophone');
  await captureWithText(page, 'Aucun résultat', 'search-empty');

  await page.route('**/searchAddress', (route) => route.abort());
  await page.getByRole('searchbox').fill('tilleuls');
  await captureWithText(page, 'Réessayer', 'search-failed');
});

for (const placeId of [
  'le-comptoir-des-tilleuls',
  'chez-marguerite',
  'parc-des-bastions',
  'enclos-du-parc-liotard',
]) {
  test(`captures place ${placeId}`, async ({ page, device }) => {
    await device.openApp(`/places/${placeId}`);
    await expect(page.getByRole('button', { name: 'Itinéraire' })).toBeVisible();
    await captureScreen(page, `place-${placeId}`);
  });
}

test('captures place inside a red zone, with a long name', async ({ page, device }) => {
  const { lat, lon } = POSITIONS.insideRedZone;
  const name = 'Buvette associative de la Maison de quartier de la Jonction et de Plainpalais';
  await device.openApp(`/places/${await insertPlace({ category: 'bar', name, lat, lon })}`);
  await captureWithText(page, /^Interdit aux chiens/, 'place-forbidden');
});

test('captures missing place', async ({ page, device }) => {
  await device.openApp('/places/removed');
  await captureWithText(page, 'Ce lieu n’est plus sur la carte', 'place-missing');
});
