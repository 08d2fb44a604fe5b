import { getBounds, getBoundsCenter } from '../domain/geo/coordinates';
import { adminFirestore } from '../testing/emulator/admin';
import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';

const ZONE_NAME = 'Pré fleuri';

const CORNERS = [
  [110, 300],
  [280, 300],
  [280, 460],
  [110, 460],
];

async function findZoneDocuments() {
  return (await adminFirestore.collection('redZones').where('name', '==', ZONE_NAME).get()).docs;
}

// The zone covers the city centre, where other tests expect none.
test.afterEach(async () => {
  await Promise.all((await findZoneDocuments()).map(({ ref }) => ref.delete()));
});

test('an editor draws a zone, and an owner is then alerted in it', async ({ device, page, secondDevice }) => {
  // The owner's phone already holds the zones, so the new one has to arrive as a change.
  await openAppAs(secondDevice, await createUser(), '/', { device: { position: { lat: 46.2, lon: 6.138 } } });
  await expect(secondDevice.page.getByLabel('Parc Gourgas', { exact: true })).toBeVisible();

  await openAppAs(device, await createUser({ isEditor: true }), '/account');
  await page.getByRole('button', { name: /Espace éditeur/ }).click();
  await page.getByRole('button', { name: 'Ajouter un contenu' }).click();
  await page.getByRole('button', { name: 'Nouvelle zone' }).click();
  await page.getByRole('textbox', { name: 'Nom' }).fill(ZONE_NAME);
  await page.getByRole('textbox', { name: 'Règle affichée' }).fill('Interdit pendant les semis.');
  await page.getByRole('button', { name: 'Dessiner la zone' }).click();
  for (const [index, [x, y]] of CORNERS.entries()) {
    await page.mouse.click(x, y);
    await expect(page.getByRole('button', { name: `Point ${index + 1}` })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Terminé' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('heading', { name: 'Espace éditeur' })).toBeVisible();

  const [zone] = await findZoneDocuments();
  await secondDevice.restartApp();
  await expect(secondDevice.page.getByLabel('Parc Gourgas', { exact: true })).toBeVisible();
  await secondDevice.setPosition(getBoundsCenter(getBounds(zone.get('polygon'))));

  await expect
    .poll(secondDevice.readNotifications)
    .toContainEqual(expect.objectContaining({ title: `Zone rouge\u00a0: ${ZONE_NAME}` }));
});
