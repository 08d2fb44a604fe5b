import { insertPlace } from '../testing/emulator/admin';
import { openAppAs } from './support/accounts';
import { createDogOwner, createIsolatedPosition } from './support/dogs';
import { expect, test } from './support/fixtures';
import { submitRatingForm, waitUntilSynced } from './support/ratings';

function listKeysMentioning(page, text) {
  return page.evaluate(
    (needle) => Object.keys(localStorage).filter((key) => `${key}${localStorage[key]}`.includes(needle)),
    text,
  );
}

test('a phone keeps nothing of an account that was deleted on another', async ({
  page,
  device,
  secondDevice,
}) => {
  const user = await createDogOwner({ displayName: 'Camille', position: createIsolatedPosition() });
  await openAppAs(device, user, `/places/${await insertPlace({ category: 'bar' })}`);
  await submitRatingForm(page, '2 étoiles');
  await waitUntilSynced(page);
  await expect.poll(() => listKeysMentioning(page, user.userId)).toContain('cabot/ownRatings/v1');
  await openAppAs(secondDevice, user, '/account');
  await secondDevice.page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await secondDevice.page.getByRole('button', { name: 'Supprimer définitivement' }).click();
  await expect(secondDevice.page.getByText('Votre compte a été supprimé.')).toBeVisible();

  await page.goto('/');

  await expect.poll(() => listKeysMentioning(page, user.userId)).toEqual([]);
});
