import { readRecord } from '../../testing/emulator/admin';
import { createUser, openAppAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getAverage, insertVenue, submitRatingForm, waitUntilSynced } from '../support/ratings';

test('check 3: a first rating shows 4,0 (1), and changing it shows 2,0 (1)', async ({ page, device }) => {
  const placeId = await insertVenue({ name: 'La Table d’Essai' });
  await openAppAs(device, await createUser(), `/places/${placeId}`);
  await expect(page.getByRole('heading', { name: 'La Table d’Essai' })).toBeVisible();

  await submitRatingForm(page, '4 étoiles');
  await waitUntilSynced(page);
  await expect(getAverage(page, '4,0 (1)')).toBeVisible();

  await submitRatingForm(page, '2 étoiles');
  await waitUntilSynced(page);
  await expect(getAverage(page, '2,0 (1)')).toBeVisible();
  expect(await readRecord(`places/${placeId}`)).toMatchObject({ ratingSum: 2, ratingCount: 1 });
});
