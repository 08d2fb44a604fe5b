import { readFriendship } from '../../testing/emulator/friends';
import { createUser, openAppAs } from '../support/accounts';
import { FAKE_CAMERA_OPTIONS, pointCameraAtQrCode } from '../support/fakeCamera';
import { expect, test } from '../support/fixtures';

test.use(FAKE_CAMERA_OPTIONS);

test('check 5: scanning one’s own QR code shows an error and creates no friendship', async ({
  page,
  device,
}) => {
  const camille = await createUser();
  await openAppAs(device, camille, '/friends/qr');
  await pointCameraAtQrCode(page);

  await page.getByRole('button', { name: 'Scanner un code' }).click();

  await expect(page.getByRole('dialog', { name: 'C’est votre propre code' })).toBeVisible();
  expect(await readFriendship(camille, camille)).toBeNull();
});
