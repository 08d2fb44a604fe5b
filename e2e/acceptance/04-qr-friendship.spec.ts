import { openAppAs } from '../support/accounts';
import { createDogOwner } from '../support/dogs';
import { FAKE_CAMERA_OPTIONS, pointCameraAtQrCode } from '../support/fakeCamera';
import { expect, test } from '../support/fixtures';

test.use(FAKE_CAMERA_OPTIONS);

test('check 4: scanning a QR code makes both users friends', async ({ page, device, secondDevice }) => {
  const camille = await createDogOwner({ displayName: 'Camille', dog: { name: 'Nala' } });
  const leo = await createDogOwner({ displayName: 'Léo', dog: { name: 'Biscotte' } });
  const leoPage = secondDevice.page;
  await openAppAs(secondDevice, leo, '/friends?section=network');
  await leoPage.getByRole('button', { name: 'Mon QR' }).click();
  await pointCameraAtQrCode(leoPage);
  await openAppAs(device, camille, '/friends?section=network');

  await page.getByRole('button', { name: 'Scanner', exact: true }).click();

  await page.getByRole('button', { name: 'Voir mon réseau' }).click();
  await expect(page.getByRole('heading', { name: 'Mes amis' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Léo avec Biscotte' })).toBeVisible();
  await leoPage.getByRole('button', { name: 'Voir mon réseau' }).click();
  await expect(leoPage.getByRole('heading', { name: 'Mes amis' })).toBeVisible();
  await expect(leoPage.getByRole('button', { name: 'Camille avec Nala' })).toBeVisible();
});
