import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createUser, openAppAs } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { chooseDogPhoto, createDogOwner, createIsolatedPosition } from '../support/dogs';
import { expect, test } from '../support/fixtures';

const CAMILLE = { ...TEST_LOGINS.camille, password: TEST_PASSWORD };

test('matches', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/friends');
  const oslo = page.getByRole('button', { name: /^Oslo,/ });
  await expect(page.getByRole('button', { name: /^Inviter/ }).first()).toBeEnabled();
  await captureScreen(page, 'matches');
  await oslo.click();
  await expect(page.getByRole('heading', { name: 'Affinité avec Nala' })).toBeVisible();
  await captureScreen(page, 'match-detail');
  await page.getByRole('button', { name: 'Retour' }).click();
  await page.getByRole('button', { name: /^5\skm/ }).click();
  await captureScreen(page, 'matches-radius');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.setOffline(true);
  await captureScreen(page, 'matches-offline-list');
  await page.getByRole('radio', { name: 'Pixel' }).click();
  await expect(page.getByRole('heading', { name: 'Connexion nécessaire' })).toBeVisible();
  await captureScreen(page, 'matches-offline');
});

test('dog editor', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/dogs/camille_0');
  await expect(page.getByRole('heading', { name: 'Profil de Nala' })).toBeVisible();
  await captureScreen(page, 'dog-editor');
  await page.getByRole('slider').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dog-editor-bottom');
  await page.getByRole('button', { name: 'Supprimer ce profil' }).click();
  await captureScreen(page, 'dog-delete');
});

test('new dog', async ({ page, device }) => {
  await openAppAs(device, await createUser(), '/friends');
  await expect(page.getByRole('button', { name: 'Créer son profil' })).toBeVisible();
  await captureScreen(page, 'matches-no-dog');
  await page.getByRole('button', { name: 'Créer son profil' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await captureScreen(page, 'dog-editor-errors');
  await page.getByRole('button', { name: 'Race, Choisir' }).click();
  await page.getByRole('searchbox').fill('ro');
  await captureScreen(page, 'dog-breeds');
  await page.getByRole('button', { name: 'Rottweiler' }).click();
  await chooseDogPhoto(page);
  await expect(page.getByRole('button', { name: 'Changer la photo' })).toBeVisible();
  await captureScreen(page, 'dog-editor-banned-breed');
});

test('matches without a result', async ({ page, device }) => {
  const owner = await createDogOwner({ dog: { name: 'Croquette de la Belle Époque', matchable: false } });
  await openAppAs(device, owner, '/friends', {
    device: { locationPermission: 'undetermined', position: createIsolatedPosition() },
  });
  await expect(page.getByRole('button', { name: 'Activer les rencontres' })).toBeVisible();
  await captureScreen(page, 'matches-hidden');
  await page.getByRole('button', { name: 'Activer les rencontres' }).click();
  await expect(page.getByRole('button', { name: 'Activer la position' })).toBeVisible();
  await captureScreen(page, 'matches-no-position');
  await page.getByRole('button', { name: 'Activer la position' }).click();
  await expect(page.getByRole('button', { name: /^Élargir/ })).toBeVisible();
  await captureScreen(page, 'matches-empty');
});
