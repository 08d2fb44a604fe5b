import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';

import type { Credentials } from '@domain/accounts/credentials';

import { currentLocale } from '@/locales/translate';

import { withTimeout } from '../withTimeout';
import type { Backend } from './backend';
import { getErrorCode, isConnectionError } from './backendErrors';

interface Identity {
  id: string;
  email: string;
  isEditor: boolean;
  isEmailVerified: boolean;
}

function requireCurrentUser({ auth }: Backend): User {
  if (auth.currentUser === null) {
    throw new Error('auth.currentUser is null');
  }
  return auth.currentUser;
}

export function getAuthenticatedUserId({ auth }: Backend): string | undefined {
  return auth.currentUser?.uid;
}

/** Renews the ID token, so that the claims are current and a revoked session is rejected. */
export async function fetchIdentity(backend: Backend): Promise<Identity> {
  const user = requireCurrentUser(backend);
  const { claims } = await withTimeout(user.getIdTokenResult(true));
  return {
    id: user.uid,
    email: user.email ?? '',
    isEditor: claims.editor === true,
    isEmailVerified: claims.email_verified === true,
  };
}

export async function authenticateWithPassword(
  { auth }: Backend,
  { email, password }: Credentials,
): Promise<void> {
  await withTimeout(signInWithEmailAndPassword(auth, email, password));
}

export async function authenticateWithCustomToken({ auth }: Backend, customToken: string): Promise<void> {
  await withTimeout(signInWithCustomToken(auth, customToken));
}

/** Signs in when these credentials already exist, as they do after an interrupted sign-up. */
export async function registerCredentials(backend: Backend, credentials: Credentials): Promise<void> {
  try {
    await withTimeout(createUserWithEmailAndPassword(backend.auth, credentials.email, credentials.password));
  } catch (registrationError) {
    if (getErrorCode(registrationError) !== 'email-already-in-use') {
      throw registrationError;
    }
    await authenticateWithPassword(backend, credentials).catch((signInError: unknown) => {
      throw isConnectionError(signInError) ? signInError : registrationError;
    });
  }
}

export async function requestVerificationEmail(backend: Backend): Promise<void> {
  backend.auth.languageCode = currentLocale;
  await withTimeout(sendEmailVerification(requireCurrentUser(backend)));
}

/** Resolves for an unknown address too, so that the screen never reveals whether it has an account. */
export async function requestPasswordReset({ auth }: Backend, email: string): Promise<void> {
  auth.languageCode = currentLocale;
  await withTimeout(sendPasswordResetEmail(auth, email)).catch((error: unknown) => {
    if (getErrorCode(error) !== 'user-not-found') {
      throw error;
    }
  });
}

export function signOutOfFirebase({ auth }: Backend): Promise<void> {
  return auth.signOut();
}
