import { insertPlace, readRecord } from '../testing/emulator/admin';
import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { isBackendUrl } from './support/isBackendUrl';
import { submitRatingForm, waitUntilSynced } from './support/ratings';

test('a rating made while the backend refuses connections is counted once it returns', async ({
  page,
  device,
}) => {
  const placeId = await insertPlace({ category: 'bar', name: 'Le Relais' });
  await openAppAs(device, await createUser(), `/places/${placeId}`);
  await expect(page.getByRole('heading', { name: 'Le Relais' })).toBeVisible();
  await page.route(isBackendUrl, (route) => route.abort('connectionrefused'));
  await submitRatingForm(page, '4 étoiles');
  await expect(page.getByText('Sera synchronisé')).toBeVisible();

  await page.unroute(isBackendUrl);

  await waitUntilSynced(page);
  expect(await readRecord(`places/${placeId}`)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
});
