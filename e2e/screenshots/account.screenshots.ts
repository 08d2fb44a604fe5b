import { getFunctionsUrl } from '../../dev/config';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { adminAuth, createId } from '../../testing/emulator/admin';
import { readEmails, readMagicLink } from '../../testing/emulator/inbox';
import { createUser, openAppAs, submitSignInForm } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pressLastButton } from '../support/pressLastButton';

test('captures password sign-in', async ({ page, device }) => {
  await device.openApp('/account');
  await captureWithText(page, 'Rejoignez la meute', 'account-guest');
  await pressLastButton(page, 'Se connecter');
  await captureWithText(page, 'Me connecter', 'sign-in');
  await submitSignInForm(page, { email: TEST_LOGINS.camille.email, password: 'wrong-password' });
  await captureWithText(page, 'Adresse ou mot de passe incorrect.', 'sign-in-refused');
  await page.getByRole('link', { name: /Mot de passe oublié/ }).click();
  await captureWithText(page, 'Envoyer le lien', 'sign-in-reset');
  await pressLastButton(page, 'Envoyer le lien');
  await captureWithText(page, 'Ouvrez vos e-mails', 'sign-in-reset-sent');
  await pressLastButton(page, 'Revenir à la connexion');
  await pressLastButton(page, 'Créer un compte');
  await captureWithText(page, 'Créer mon compte', 'sign-up');
  await pressLastButton(page, 'Créer mon compte');
  await captureWithText(page, 'Acceptez les conditions', 'sign-up-invalid');
});

test('captures magic link', async ({ page, device }) => {
  const email = `noa.${createId().slice(0, 4)}@example.org`;
  await device.openApp(`/request-link?email=${email}`);
  await captureWithText(page, 'Sans mot de passe', 'magic-link-request');
  await pressLastButton(page, 'Envoyer le lien');
  await captureWithText(page, 'Ouvrez vos e-mails', 'magic-link-sent');
  const link = await readMagicLink(email);
  await pressLastButton(page, 'Coller le lien reçu');
  // Filling a field while its sheet slides in makes the browser scroll the sheet out of position.
  await captureWithText(page, 'Lien de connexion', 'magic-link-paste');
  await page.getByRole('textbox', { name: 'Lien de connexion' }).fill(link.href);
  await pressLastButton(page, 'Continuer');
  await captureWithText(page, 'Faisons connaissance', 'complete-profile');
  await device.openApp(`/magic-link${link.search}`);
  await captureWithText(page, 'Ce lien n’est plus valable', 'magic-link-used');

  await page.goto(link.href);
  await captureScreen(page, 'web-magic-link');
  await page.goto(`${getFunctionsUrl('127.0.0.1')}/accountDeletionPage`);
  await captureScreen(page, 'web-account-deletion');
  await page.setContent((await readEmails(email))[0].html);
  await captureScreen(page, 'email-magic-link');
});

test('captures magic link redemption', async ({ page, device }) => {
  const linkPath = `/magic-link?token=${'a'.repeat(64)}`;
  await device.openApp(linkPath, { device: { isOffline: true } });
  await captureWithText(page, 'Connexion nécessaire', 'magic-link-offline');
  await openAppAs(device, { ...TEST_LOGINS.camille, password: TEST_PASSWORD }, linkPath);
  await captureWithText(page, 'Changer de compte', 'magic-link-switch');

  const { userId, email } = await createUser();
  await adminAuth.updateUser(userId, { disabled: true });
  await device.openApp(`/request-link?email=${email}`);
  await pressLastButton(page, 'Envoyer le lien');
  await expect(page.getByText('Ouvrez vos e-mails')).toBeVisible();
  await device.openApp(`/magic-link${(await readMagicLink(email)).search}`);
  await captureWithText(page, 'Ce compte est suspendu', 'magic-link-suspended');
});

test('captures account', async ({ page, device }) => {
  await openAppAs(device, { ...TEST_LOGINS.camille, password: TEST_PASSWORD }, '/account');
  await captureWithText(page, TEST_LOGINS.camille.email, 'account');
  for (const [label, name] of [
    [/^Langue/, 'account-language'],
    ['Se déconnecter', 'account-sign-out'],
    ['Supprimer mon compte', 'account-deletion'],
  ]) {
    await pressLastButton(page, label);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Fermer' }).click({ position: { x: 10, y: 10 } });
  }
  for (const [label, name] of [
    ['Modifier', 'account-name'],
    ['Confidentialité', 'legal-privacy'],
    ['Conditions d’utilisation', 'legal-terms'],
    ['Sources et crédits', 'legal-credits'],
  ]) {
    await pressLastButton(page, label);
    await captureScreen(page, name);
    await pressLastButton(page, 'Retour');
  }
});

test('captures unverified account with a long name', async ({ page, device }) => {
  const user = await createUser({ displayName: 'Marie-Charlotte de la Tour-de-Peilz' });
  await adminAuth.updateUser(user.userId, { emailVerified: false });
  await openAppAs(device, user, '/account');
  await captureWithText(page, 'Confirmez votre adresse', 'account-unverified');
});
