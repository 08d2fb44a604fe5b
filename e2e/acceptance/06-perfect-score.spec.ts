import { getBirthDateForAge } from '../../testing/dogRecords';
import { waitForMatchIndex } from '../../testing/emulator/dogs';
import { createUser, openAppAs } from '../support/accounts';
import { chooseDogPhoto, createDogOwner, createIsolatedPosition } from '../support/dogs';
import { expect, test } from '../support/fixtures';

test('check 6: two playful, calm dogs of the same energy, size and age score 100', async ({
  page,
  device,
  secondDevice,
}) => {
  const position = createIsolatedPosition();
  const birthDate = getBirthDateForAge(3);
  const leo = await createDogOwner({
    displayName: 'Léo',
    position,
    dog: { name: 'Biscotte', traits: ['playful', 'calm'], energy: 2, size: 'm', birthDate },
  });
  const camille = await createUser();
  await openAppAs(device, camille, '/friends', { device: { position } });

  await page.getByRole('button', { name: 'Créer son profil' }).click();
  await chooseDogPhoto(page);
  await expect(page.getByRole('button', { name: 'Changer la photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Nom' }).fill('Rio');
  await page.getByRole('button', { name: 'Race, Choisir' }).click();
  await page.getByRole('button', { name: 'Croisé' }).click();
  await page.getByRole('button', { name: 'Naissance, Choisir' }).click();
  await page.getByLabel('Naissance', { exact: true }).fill(birthDate);
  await page.getByRole('button', { name: 'Valider' }).click();
  for (const name of ['Mâle', 'Moyenne', 'Modérée']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('checkbox', { name: 'Joueur' }).click();
  await page.getByRole('checkbox', { name: 'Calme' }).click();
  await page.getByRole('switch', { name: 'Visible dans les rencontres' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  await expect(page.getByRole('button', { name: /^Biscotte, .* compatible à 100\s%/ })).toBeVisible();
  await waitForMatchIndex(camille.userId);
  await openAppAs(secondDevice, leo, '/friends', { device: { position } });
  await expect(secondDevice.page.getByRole('button', { name: /^Rio, .* compatible à 100\s%/ })).toBeVisible();
});
