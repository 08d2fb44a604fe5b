import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { insertDog } from '../../testing/emulator/dogs';
import { insertFriendship } from '../../testing/emulator/friends';
import { createUser, openAppAs } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { chooseDogPhoto, createDogOwner, createIsolatedPosition } from '../support/dogs';
import { expect, test } from '../support/fixtures';
import { holdCallable } from '../support/holdCallable';

const CAMILLE = { ...TEST_LOGINS.camille, password: TEST_PASSWORD };
const LONG_USER_NAME = 'Marie-Hélène de la Tour-Saint-Gervais';
const LONG_NAMED_DOG = {
  name: 'Sir Archibald de Champel-Plage',
  breed: 'Retriever de la Nouvelle-Écosse',
  sex: 'm',
  traits: ['playful', 'independent', 'protective', 'sociable', 'curious'],
};

test('captures matches', async ({ page, device }) => {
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

test('captures dog editor', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/dogs/camille_0');
  await expect(page.getByRole('heading', { name: 'Profil de Nala' })).toBeVisible();
  await captureScreen(page, 'dog-editor');
  await page.getByRole('slider').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dog-editor-bottom');
  await page.getByRole('button', { name: 'Supprimer ce profil' }).click();
  await captureScreen(page, 'dog-delete');
});

test('captures new dog', async ({ page, device }) => {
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

test('captures matches without a result', async ({ page, device }) => {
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

test('captures five dogs and long names', async ({ page, device }) => {
  const position = createIsolatedPosition();
  await createDogOwner({ displayName: LONG_USER_NAME, position, dog: LONG_NAMED_DOG });
  const owner = await createDogOwner({ position, dog: LONG_NAMED_DOG });
  for (const [index, name] of ['Pixel', 'Moka', 'Gaston', 'Plume'].entries()) {
    await insertDog(owner.userId, {
      index: index + 1,
      name,
      breed: 'Caniche',
      isModerated: name === 'Plume',
    });
  }
  await openAppAs(device, owner, '/friends', { device: { position } });
  await expect(page.getByRole('button', { name: /^Inviter/ })).toBeEnabled();
  await captureScreen(page, 'matches-long-names');

  await page.getByRole('button', { name: /compatible à/ }).click();
  await captureWithText(page, /^Affinité avec/, 'match-detail-long-names');

  await page.getByRole('button', { name: 'Retour' }).click();
  await device.setOffline(true);
  await page.getByRole('button', { name: /^Inviter/ }).click();
  await captureWithText(page, 'Sera synchronisé', 'matches-pending-sync');

  await page.getByRole('radio', { name: 'Plume' }).click();
  await page.getByRole('radio', { name: 'Mon réseau' }).click();
  await page.getByRole('radio', { name: 'Rencontres' }).click();
  await expect(page.getByRole('radio', { name: 'Plume' })).toBeInViewport();
  await captureWithText(page, 'Profil masqué par la modération', 'matches-moderated');
});

test('captures matches after a decline', async ({ page, device }) => {
  const position = createIsolatedPosition();
  const owner = await createDogOwner({ position });
  await insertFriendship(owner, await createDogOwner({ displayName: 'Inès', position }), 'declined');
  await openAppAs(device, owner, '/friends', { device: { position } });
  await page.getByText(/^Possible dès le/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'matches-declined');
});

test('captures loading and failed matches', async ({ page, device }) => {
  const failRequests = await holdCallable(page, 'computeMatches');
  await openAppAs(device, CAMILLE, '/friends');
  await captureWithText(page, 'Pixel', 'matches-loading');

  failRequests();
  await captureWithText(page, 'Il y a un os', 'matches-error');
});

test('captures failed photo upload and missing dog', async ({ page, device }) => {
  const failRequests = await holdCallable(page, 'uploadPhoto');
  await openAppAs(device, CAMILLE, '/dogs/camille_4');
  await captureWithText(page, 'Profil introuvable', 'dog-missing');

  await page.goto('/dogs/camille_1');
  await chooseDogPhoto(page);
  await captureWithText(page, 'Envoi…', 'dog-photo-uploading');

  failRequests();
  await captureWithText(page, 'La photo n’a pas été envoyée.', 'dog-photo-failed');
});
