import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { insertUser } from '../../testing/emulator/admin';
import { createGuestClient } from '../../testing/emulator/clients';

/** Creates a user with a profile, and returns `{ userId, email, password, displayName, isEditor }`. */
export async function createUser({ displayName = 'Camille', isEditor = false } = {}) {
  return { ...(await insertUser({ displayName, isEditor })), displayName, isEditor };
}

/** Like `device.openApp`, on a phone where `user` signed in earlier. */
export async function openAppAs(device, user, path = '/', options = {}) {
  const { userId, email, password, displayName, isEditor } = user;
  const { auth } = createGuestClient();
  const credential = await signInWithEmailAndPassword(auth, email, password);
  const storage = {
    ...options.storage,
    [`firebase:authUser:${auth.config.apiKey}:[DEFAULT]`]: credential.user.toJSON(),
    'cabot/session/v1': { id: userId, email, displayName, isEditor },
  };
  await deleteApp(auth.app);
  await device.openApp(path, { ...options, storage });
}

/** Fills and submits the sign-in screen, which must be open. */
export async function submitSignInForm(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByLabel('Mot de passe', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Me connecter', exact: true }).click();
}
