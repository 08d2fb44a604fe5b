import { adminFirestore, insertPlace } from '../../testing/emulator/admin';
import { createUser, openAppAs } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function openAsEditor(device, path) {
  await openAppAs(device, await createUser({ isEditor: true }), path);
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('captures editor home and lists', async ({ page, device }) => {
  await openAsEditor(device, '/editor');
  await expect(page.getByRole('button', { name: /\d\s*signalements/ })).toBeVisible();
  await expect(page.getByText('Chargement…')).toHaveCount(0);
  await captureScreen(page, 'editor-home');
  await pressButton(page, 'Ajouter un contenu');
  await captureWithText(page, 'Nouvel article', 'editor-create');
  await page.getByRole('button', { name: 'Fermer' }).click({ position: { x: 10, y: 10 } });
  await pressButton(page, /lieux à vérifier/);
  await captureScreen(page, 'editor-places');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'editor-places-no-match');
  await pressButton(page, 'Retour');
  await pressButton(page, /^Offres/);
  await captureScreen(page, 'editor-offers');
  await pressButton(page, 'Nouvelle offre');
  await pressButton(page, 'Enregistrer');
  await captureScreen(page, 'editor-offer-errors');
  await page.getByRole('switch', { name: /^Publié/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-offer-dates');
});

test('captures editor offline', async ({ page, device }) => {
  await openAsEditor(device, '/editor');
  await expect(page.getByRole('button', { name: /\d\s*lieux à vérifier/ })).toBeVisible();
  await expect(page.getByText('Chargement…')).toHaveCount(0);
  await device.setOffline(true);
  await pressButton(page, /^Événements/);
  await captureWithText(page, 'n’a pas pu être mise à jour', 'editor-events-offline');
  await page
    .getByRole('button', { name: /À venir/ })
    .first()
    .click();
  await captureWithText(page, 'Modifier l’événement', 'editor-form-offline');
});

test('captures editor event form', async ({ page, device }) => {
  await openAsEditor(device, '/editor/events/new');
  await captureWithText(page, 'Nouvel événement', 'editor-event');
  await page.getByRole('textbox', { name: 'Titre' }).fill('Balade au bord de l’Arve');
  await pressButton(page, 'Retour');
  await captureWithText(page, 'Abandonner les modifications', 'editor-discard');
});

test('captures editor place form', async ({ page, device }) => {
  await openAsEditor(device, '/editor/places/chez-marguerite');
  await expect(page.getByRole('textbox', { name: 'Nom' })).toBeVisible();
  await captureScreen(page, 'editor-place');
  await page.getByRole('textbox', { name: /^Description/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-place-photos');
  await pressButton(page, 'Déplacer le repère');
  await captureScreen(page, 'editor-position');
});

test('captures editor conflict', async ({ page, device }) => {
  const placeId = await insertPlace({ active: false });
  await openAsEditor(device, `/editor/places/${placeId}`);
  await page.getByRole('textbox', { name: 'Nom' }).fill('Promenade des Bastions');
  await adminFirestore.doc(`places/${placeId}`).update({ editVersion: 2 });
  await pressButton(page, 'Enregistrer');
  await expect(page.getByRole('heading', { name: 'Modifié entre-temps' })).toBeVisible();
  await captureScreen(page, 'editor-conflict');
});

test('captures editor zone form', async ({ page, device }) => {
  await openAsEditor(device, '/editor/redZones/parc-gourgas');
  await page.getByRole('switch', { name: /^Zone saisonnière/ }).click();
  await captureScreen(page, 'editor-zone');
  await pressButton(page, 'Ajuster le tracé');
  await captureScreen(page, 'editor-zone-shape');
});

test('captures editor article form', async ({ page, device }) => {
  await openAsEditor(device, '/editor/infoArticles/laisse-et-saisons');
  await expect(page.getByRole('heading', { name: 'Aperçu' })).toBeVisible();
  await captureScreen(page, 'editor-article');
  await pressButton(page, 'Ajouter un lien');
  await pressButton(page, 'Insérer');
  await captureScreen(page, 'editor-article-link');
  await page.getByRole('button', { name: 'Fermer' }).click({ position: { x: 10, y: 10 } });
  await page.getByRole('heading', { name: 'Selon la saison' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-article-preview');
});

test('captures editor mode as a guest', async ({ page, device }) => {
  await device.openApp('/editor');
  await expect(page.getByRole('heading', { name: 'Réservé à l’équipe' })).toBeVisible();
  await captureScreen(page, 'editor-locked');
});
