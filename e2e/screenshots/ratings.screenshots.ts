import { createUser, openAppAs } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pressLastButton } from '../support/pressLastButton';
import { insertVenue, submitRatingForm, waitUntilSynced } from '../support/ratings';

const LONGEST_COMMENT = 'Une place au calme pour Nala, et la gamelle est arrivée avant la carte. '
  .repeat(7)
  .slice(0, 500);

test('captures reviews and an offline rating', async ({ page, device }) => {
  await openAppAs(device, await createUser(), '/places/le-comptoir-des-tilleuls');
  await expect(page.getByRole('button', { name: 'Tout voir' })).toBeVisible();
  await page.getByRole('button', { name: 'Signaler un problème' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ratings-section');
  await device.setOffline(true);
  await pressLastButton(page, 'Noter');
  await pressLastButton(page, 'Publier mon avis');
  await captureScreen(page, 'ratings-form-error');
  await page.getByRole('radio', { name: '4 étoiles' }).click();
  await page.getByRole('textbox', { name: /^Commentaire/ }).fill('Une place au calme pour Nala.');
  await captureScreen(page, 'ratings-form');
  await pressLastButton(page, 'Publier mon avis');
  await page.getByText('Avis en attente').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ratings-pending');
  await pressLastButton(page, 'Tout voir');
  await captureScreen(page, 'ratings-list');
  await pressLastButton(page, 'Modifier');
  await captureScreen(page, 'ratings-edit');
});

test('captures a review of 500 characters and its deletion', async ({ page, device }) => {
  const placeId = await insertVenue({ name: 'La Table des Longues Soirées' });
  await openAppAs(device, await createUser(), `/places/${placeId}`);
  await submitRatingForm(page, '5 étoiles', LONGEST_COMMENT);
  await waitUntilSynced(page);
  await page.goto(`/reviews/${placeId}`);
  await captureWithText(page, 'Votre avis', 'ratings-long-comment');

  await pressLastButton(page, 'Modifier');
  await captureScreen(page, 'ratings-long-edit');

  await pressLastButton(page, 'Supprimer mon avis');
  await captureScreen(page, 'ratings-delete');

  await device.setOffline(true);
  await pressLastButton(page, 'Supprimer');
  await captureWithText(page, 'Sera synchronisé', 'ratings-delete-pending');
});

test('captures reviews that fail to load', async ({ page, device }) => {
  await page.route('**/listReviews', (route) => route.abort());
  await device.openApp('/reviews/le-comptoir-des-tilleuls');
  await captureWithText(page, 'Réessayer', 'ratings-error');
});

test('captures reviews of an unrated venue', async ({ page, device }) => {
  await device.openApp('/reviews/chez-marguerite');
  await captureWithText(page, /Laissez le premier avis/, 'ratings-empty');
});

test('captures reports', async ({ page, device }) => {
  await device.openApp('/places/chez-marguerite');
  await page.getByRole('button', { name: 'Signaler un problème' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-invitation');
  await pressLastButton(page, /Vous connaissez cette adresse/);
  await captureScreen(page, 'reports-policy');
  await device.restartApp();
  await pressLastButton(page, 'Signaler un problème');
  await captureScreen(page, 'reports-form');
});
