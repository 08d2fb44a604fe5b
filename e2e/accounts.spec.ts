import { adminAuth, createId, readRecord } from '../testing/emulator/admin';
import { readMagicLink } from '../testing/emulator/inbox';
import { createUser, openAppAs, submitSignInForm } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a magic link from the inbox creates an account', async ({ page, device }) => {
  const email = `${createId()}@example.org`;
  await device.openApp('/request-link');
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Envoyer le lien' }).click();
  await expect(page.getByRole('heading', { name: 'Ouvrez vos e-mails' })).toBeVisible();

  await page.goto((await readMagicLink(email)).href);
  await page.getByRole('link', { name: 'Ouvrir Cabot' }).click();
  await page.getByRole('textbox', { name: 'Prénom ou pseudo' }).fill('Noa');
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Terminer' }).click();

  await page.getByRole('button', { name: 'Mon compte' }).click();
  await expect(page.getByText(email)).toBeVisible();
});

test('a password session survives a restart on a hanging network', async ({ page, device }) => {
  const user = await createUser({ displayName: 'Noa' });
  await device.openApp('/account');
  await page.getByRole('button', { name: 'Se connecter' }).click();
  await submitSignInForm(page, user);
  await expect(page.getByRole('heading', { name: 'Noa' })).toBeVisible();

  await page.route(/googleapis\.com|\/v1\/projects\//, () => undefined);
  await device.restartApp();

  await expect(page.getByRole('heading', { name: 'Noa' })).toBeVisible();
});

test('deleting an account signs its other device out', async ({ page, device, secondDevice }) => {
  const user = await createUser();
  await openAppAs(device, user, '/account');
  await openAppAs(secondDevice, user, '/account');
  await expect(secondDevice.page.getByRole('heading', { name: 'Camille' })).toBeVisible();
  await secondDevice.setOffline(true);

  await page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();
  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();
  await secondDevice.setOffline(false);

  await expect(secondDevice.page.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

test('signing up stores the profile and sends a verification e-mail', async ({ page, device }) => {
  const email = `${createId()}@example.org`;
  await device.openApp('/sign-up');
  await page.getByRole('textbox', { name: 'Prénom ou pseudo' }).fill(' Noa ');
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByLabel('Mot de passe', { exact: true }).fill('long-password');
  await page.getByRole('checkbox').click();
  const verificationResponse = page.waitForResponse(/accounts:sendOobCode/);

  await page.getByRole('button', { name: 'Créer mon compte' }).click();

  await expect(page.getByRole('tab', { name: 'Carte' })).toBeVisible();
  expect((await verificationResponse).ok()).toBe(true);
  const { uid } = await adminAuth.getUserByEmail(email);
  expect(await readRecord(`users/${uid}`)).toMatchObject({ displayName: 'Noa', locale: 'fr' });
});
