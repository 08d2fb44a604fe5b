import { insertPlace } from '../../testing/emulator/admin';
import { openAppAs } from '../support/accounts';
import { createDogOwner, createIsolatedPosition } from '../support/dogs';
import { expect, test } from '../support/fixtures';
import { getAverage, submitRatingForm, waitUntilSynced } from '../support/ratings';

test('check 12: deleting an account removes its rating from the counts and its dog from matches', async ({
  page,
  device,
  secondDevice,
}) => {
  const position = createIsolatedPosition();
  const placePath = `/places/${await insertPlace({ category: 'bar', ratingSum: 5, ratingCount: 1 })}`;
  const camille = await createDogOwner({ displayName: 'Camille', position, dog: { name: 'Nala' } });
  const leo = await createDogOwner({ displayName: 'Léo', position });
  await createDogOwner({ displayName: 'Inès', position, dog: { name: 'Moka' } });
  const leoPage = secondDevice.page;
  await openAppAs(device, camille, placePath);
  await submitRatingForm(page, '2 étoiles');
  await waitUntilSynced(page);
  await expect(getAverage(page, '3,5 (2)')).toBeVisible();
  await openAppAs(secondDevice, leo, '/friends', { device: { position } });
  await expect(leoPage.getByRole('button', { name: /^Nala/ })).toBeVisible();

  await page.goto('/account');
  await page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();
  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();

  await secondDevice.restartApp();
  await expect(leoPage.getByRole('button', { name: /^Moka/ })).toBeVisible();
  await expect(leoPage.getByRole('button', { name: /^Nala/ })).toBeHidden();
  await leoPage.goto(placePath);
  await expect(getAverage(leoPage, '5,0 (1)')).toBeVisible();
});
