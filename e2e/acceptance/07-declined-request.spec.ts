import { DAY_MS, insertFriendship } from '../../testing/emulator/friends';
import { openAppAs } from '../support/accounts';
import { createDogOwner, createIsolatedPosition } from '../support/dogs';
import { expect, test } from '../support/fixtures';

test('check 7: a declined request disables "Inviter" for 7 days', async ({ page, device, secondDevice }) => {
  const position = createIsolatedPosition();
  const camille = await createDogOwner({ displayName: 'Camille', position });
  const leo = await createDogOwner({ displayName: 'Léo', position });
  const requestButton = page.getByRole('button', { name: 'Inviter Camille' });
  await openAppAs(device, leo, '/friends', { device: { position } });
  await requestButton.click();
  await expect(page.getByText('Demande envoyée', { exact: true })).toBeVisible();

  await openAppAs(secondDevice, camille, '/friends?section=network');
  await secondDevice.page.getByRole('button', { name: /^Refuser la demande/ }).click();
  await expect(secondDevice.page.getByText('Demande refusée')).toBeVisible();

  await device.restartApp();
  await expect(page.getByText(/^Possible dès le/)).toBeVisible();
  await expect(requestButton).toBeDisabled();

  await insertFriendship(leo, camille, 'declined', Date.now() - 7 * DAY_MS - 1000);
  await device.restartApp();
  await expect(requestButton).toBeEnabled();
});
