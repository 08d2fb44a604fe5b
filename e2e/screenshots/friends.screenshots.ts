import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { insertFriendship, insertWalk } from '../../testing/emulator/friends';
import { createUser, openAppAs } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { createDogOwner, createIsolatedPosition } from '../support/dogs';
import { FAKE_CAMERA_OPTIONS, pointCameraAtQrCode } from '../support/fakeCamera';
import { expect, test } from '../support/fixtures';
import { holdCallable } from '../support/holdCallable';

const CAMILLE = { ...TEST_LOGINS.camille, password: TEST_PASSWORD };
const NETWORK_PATH = '/friends?section=network';
const LONG_NAME = 'Marie-Hélène de la Tour-Saint-Gervais';
const LONG_NOTE =
  'Rendez-vous à l’entrée de l’enclos, côté fontaine. J’apporte les balles et une gamelle ; prenez des bottes, le terrain est encore détrempé.';

test.use(FAKE_CAMERA_OPTIONS);

test('captures network, friend and blocked list', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, NETWORK_PATH);
  await captureWithText(page, 'Léo et Sarah', 'network');

  await page.getByRole('button', { name: /^Annuler la demande/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'network-bottom');
  await page.getByRole('button', { name: /^Sarah/ }).click();
  await captureWithText(page, 'Ses chiens', 'friend');
  await page.getByRole('button', { name: 'Bloquer' }).click();
  await captureScreen(page, 'friend-block');
  await page.goto('/account/blocked');
  await captureWithText(page, 'Débloquer', 'blocked');
});

test('captures walk and its form', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/walks/demo-walk');
  await captureWithText(page, 'avec Biscotte', 'walk');
  await page.goto('/walks/new');
  await page.getByRole('button', { name: 'Proposer la balade' }).click();
  await captureWithText(page, 'Choisissez un parc', 'walk-form-errors');
  await page.getByRole('button', { name: /^Lieu/ }).click();
  await captureScreen(page, 'walk-form-places');
  await page.getByRole('searchbox').fill('parc bertrand');
  await page.getByRole('button', { name: /^Parc Bertrand/ }).click();
  await page.getByRole('checkbox', { name: 'Léo' }).click();
  await captureScreen(page, 'walk-form');
});

test('captures long names and walks of a host', async ({ page, device }) => {
  const host = await createUser();
  const friend = await createDogOwner({
    displayName: LONG_NAME,
    dog: { name: 'Sir Archibald de Champel III' },
  });
  await insertFriendship(host, friend);
  await insertFriendship(await createUser({ displayName: LONG_NAME }), host, 'pending');
  await insertWalk(host, [friend], { note: LONG_NOTE });
  await insertWalk(friend, [host], { isCancelled: true });
  await openAppAs(device, host, NETWORK_PATH);
  await captureWithText(page, 'Mes amis', 'network-long-names');
  await page.getByRole('button', { name: /Vous y serez/ }).click();
  await captureWithText(page, 'Proposée par vous', 'walk-host');

  await page.getByRole('button', { name: 'Retour' }).click();
  await page.getByRole('button', { name: /Annulée/ }).click();
  await captureWithText(page, 'Balade annulée', 'walk-cancelled');

  await page.goto(`/friends/${friend.userId}`);
  await captureWithText(page, 'Son chien', 'friend-long-names');

  await page.goto('/walks/unknown');
  await captureWithText(page, 'Balade introuvable', 'walk-missing');
});

test('captures signed-out, empty and offline network', async ({ page, device }) => {
  await device.openApp(NETWORK_PATH);
  await captureWithText(page, 'Se connecter', 'network-signed-out');
  const position = createIsolatedPosition();
  await createDogOwner({ displayName: 'Inès', position });
  await openAppAs(device, await createDogOwner({ position }), NETWORK_PATH, { device: { position } });
  await captureWithText(page, 'Votre meute commence ici', 'network-empty');

  await page.goto('/walks/new');
  await captureWithText(page, 'Il vous faut d’abord un ami', 'walk-form-no-friends');

  await page.goto('/account/blocked');
  await captureWithText(page, 'Personne n’est bloqué', 'blocked-empty');

  await page.goto(NETWORK_PATH);
  await expect(page.getByText('Votre meute commence ici')).toBeVisible();
  await page.getByRole('radio', { name: 'Rencontres' }).click();
  await expect(page.getByRole('button', { name: 'Inviter Inès' })).toBeEnabled();
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Inviter Inès' }).click();
  await page.getByRole('radio', { name: 'Mon réseau' }).click();
  await captureWithText(page, 'Sera synchronisé', 'network-offline');
});

test('captures loading and failed network', async ({ page, device }) => {
  const failRequests = await holdCallable(page, 'listNetwork');
  await openAppAs(device, await createUser(), NETWORK_PATH);
  await captureWithText(page, 'Mon QR', 'network-loading');

  failRequests();
  await captureWithText(page, 'Il y a un os', 'network-error');
});

test('captures loading and failed QR code', async ({ page, device }) => {
  const failRequests = await holdCallable(page, 'createQrPayload');
  await openAppAs(device, CAMILLE, '/friends/qr');
  await captureWithText(page, 'avec Nala et Pixel', 'my-qr-loading');

  failRequests();
  await captureWithText(page, 'Il y a un os', 'my-qr-error');
});

test('captures my QR and the scanner', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/friends/qr');
  await captureWithText(page, /^Se renouvelle/, 'my-qr');
  await pointCameraAtQrCode(page);
  await page.getByRole('button', { name: 'Scanner un code' }).click();
  await captureWithText(page, 'C’est votre propre code', 'scan-own-code');
});

test('captures new friend', async ({ page, device, secondDevice }) => {
  const leo = await createDogOwner({ displayName: 'Léo', dog: { name: 'Biscotte', breed: 'Beagle' } });
  await openAppAs(secondDevice, leo, '/friends/qr');
  await pointCameraAtQrCode(secondDevice.page);
  const failRequests = await holdCallable(page, 'acceptQr');
  await openAppAs(device, await createUser(), '/friends/scan');
  await captureWithText(page, 'Vérification du code…', 'scan-checking');

  failRequests();
  await captureWithText(page, 'Le code n’a pas pu être vérifié', 'scan-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Scanner à nouveau' }).click();
  await captureWithText(page, 'Voir mon réseau', 'scan-new-friend');
});

test('captures camera permission', async ({ page, context, device }) => {
  await context.clearPermissions();
  await openAppAs(device, CAMILLE, '/friends/scan');
  await captureWithText(page, /^Cabot a besoin/, 'scan-permission');
});

test('captures a denied camera', async ({ page, context, device }) => {
  // Granting a list of permissions denies every other.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openAppAs(device, CAMILLE, '/friends/scan');
  await captureWithText(page, 'Appareil photo refusé', 'scan-denied');
});
