import { insertUser } from '../../../testing/emulator/admin';
import { createGuestClient, createSignedInClient } from '../../../testing/emulator/clients';
import {
  fetchIdentity,
  getAuthenticatedUserId,
  registerCredentials,
  requestPasswordReset,
} from './authentication';

jest.mock('@/locales/translate', () => ({ currentLocale: 'fr' }));

it('resumes a sign-up whose credentials already exist', async () => {
  const { userId, email, password } = await insertUser();
  const client = createGuestClient();

  await registerCredentials(client, { email, password });

  expect(getAuthenticatedUserId(client)).toBe(userId);
});

it('refuses to register a taken address with another password', async () => {
  const { email } = await insertUser();

  await expect(
    registerCredentials(createGuestClient(), { email, password: 'other-password' }),
  ).rejects.toMatchObject({ code: 'auth/email-already-in-use' });
});

it('accepts a password reset for an unknown address', async () => {
  await expect(requestPasswordReset(createGuestClient(), 'nobody@example.org')).resolves.toBeUndefined();
});

it('reads the editor claim from the token', async () => {
  const client = await createSignedInClient({ isEditor: true });

  expect(await fetchIdentity(client)).toMatchObject({ isEditor: true, isEmailVerified: true });
});
