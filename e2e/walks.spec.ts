import { insertFriendship } from '../testing/emulator/friends';
import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a friend accepts a proposed walk, and the host sees it', async ({ page, device, secondDevice }) => {
  const camille = await createUser({ displayName: 'Camille' });
  const leo = await createUser({ displayName: 'Léo' });
  await insertFriendship(camille, leo);
  await openAppAs(device, camille, '/friends?section=network');
  await page.getByRole('button', { name: /^Proposer une balade/ }).click();
  await page.getByRole('button', { name: /^Lieu/ }).click();
  await page.getByRole('searchbox').fill('parc bertrand');
  await page.getByRole('button', { name: /^Parc Bertrand/ }).click();
  await page.getByRole('checkbox', { name: 'Léo' }).click();
  await page.getByRole('button', { name: 'Proposer la balade' }).click();
  await expect(page.getByText('1 sur 2')).toBeVisible();

  await openAppAs(secondDevice, leo);
  await secondDevice.page.getByRole('tab', { name: 'Amis, 1 nouveauté' }).click();
  await secondDevice.page.getByRole('radio', { name: /^Mon réseau/ }).click();
  await secondDevice.page.getByRole('button', { name: 'J’y serai' }).click();
  await expect(secondDevice.page.getByText(/Vous y serez/)).toBeVisible();

  await device.restartApp();
  await expect(page.getByText('2 sur 2')).toBeVisible();
});
