import { readRecord } from '../testing/emulator/admin';
import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getAverage, insertVenue, submitRatingForm, waitUntilSynced } from './support/ratings';

test('offline ratings survive a restart and a lost response, and count once', async ({ page, device }) => {
  const placeId = await insertVenue({ name: 'Le Bar Hors Ligne' });
  await openAppAs(device, await createUser(), `/places/${placeId}`);
  await expect(page.getByRole('heading', { name: 'Le Bar Hors Ligne' })).toBeVisible();
  await device.setOffline(true);
  await submitRatingForm(page, '4 étoiles');
  await submitRatingForm(page, '2 étoiles');

  await device.restartApp();
  await expect(page.getByText('Sera synchronisé')).toBeVisible();
  await expect(getAverage(page, '2,0 (1)')).toBeVisible();

  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/submitRating', dropResponse, { times: 1 });
  await device.setOffline(false);

  await waitUntilSynced(page);
  await expect(getAverage(page, '2,0 (1)')).toBeVisible();
  expect(await readRecord(`places/${placeId}`)).toMatchObject({ ratingSum: 2, ratingCount: 1 });
});

test('scrolling the reviews loads the next page', async ({ page, device }) => {
  await device.openApp('/places/le-comptoir-des-tilleuls');
  await page.getByRole('button', { name: 'Tout voir' }).click();
  const nextPage = page.waitForResponse(
    (response) =>
      response.url().endsWith('/listReviews') && response.request().postData()?.includes('reviewId'),
  );

  await page
    .getByRole('button', { name: /^Signaler.: Avis/ })
    .nth(6)
    .scrollIntoViewIfNeeded();

  expect((await (await nextPage).json()).result.reviews).toHaveLength(10);
});
