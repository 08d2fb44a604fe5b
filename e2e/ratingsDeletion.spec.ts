import { readRecord } from '../testing/emulator/admin';
import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getAverage, insertVenue, submitRatingForm, waitUntilSynced } from './support/ratings';

test('deleting an account removes its rating from the counts', async ({ page, device }) => {
  const placeId = await insertVenue({ ratingSum: 9, ratingCount: 2 });
  const user = await createUser();
  await openAppAs(device, user, `/places/${placeId}`);
  await submitRatingForm(page, '3 étoiles');
  await waitUntilSynced(page);
  await expect(getAverage(page, '4,0 (3)')).toBeVisible();

  await page.goto('/account');
  await page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();
  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();

  await page.goto(`/places/${placeId}`);
  await expect(getAverage(page, '4,5 (2)')).toBeVisible();
  expect(await readRecord(`ratings/${placeId}_${user.userId}`)).toBeNull();
});
