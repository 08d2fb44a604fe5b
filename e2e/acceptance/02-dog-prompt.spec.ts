import { createUser, openAppAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('check 2: a signed-in user without a dog is prompted to create a profile', async ({ page, device }) => {
  await openAppAs(device, await createUser());

  await page.getByRole('tab', { name: 'Amis' }).click();

  await expect(page.getByRole('heading', { name: 'Présentez-nous votre chien' })).toBeVisible();
  await page.getByRole('button', { name: 'Créer son profil' }).click();
  await expect(page.getByRole('heading', { name: 'Nouveau chien' })).toBeVisible();
});
