import { z } from 'zod';

import {
  deleteAccountContract,
  type MagicLinkRedemptionResult,
  resumeAccountDeletionContract,
} from '@domain/accounts/accountContracts';
import type { Credentials } from '@domain/accounts/credentials';

import { currentLocale, translate } from '@/locales/translate';
import {
  authenticateWithCustomToken,
  authenticateWithPassword,
  fetchIdentity,
  getAuthenticatedUserId,
  registerCredentials,
  requestVerificationEmail,
  signOutOfFirebase,
} from '@/services/backend/authentication';
import type { Backend } from '@/services/backend/backend';
import { getErrorCode } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { createProfile, fetchProfile, updateProfile } from '@/services/backend/userProfiles';
import { defineStoredValue } from '@/services/storage/storedValue';

import { setSessionUser, useSessionStore } from './session';
import { discardUserItems } from './syncQueue';
import { showErrorToast, showToast } from './toast';

/** The rules deny a user's own profile only after a deletion or a revocation. */
const REVOKED_SESSION_CODES = [
  'permission-denied',
  'user-token-expired',
  'invalid-user-token',
  'invalid-refresh-token',
  'user-disabled',
];

const DELETION_TIMEOUT_MS = 120_000;

/** Stored until Firebase has signed out, since it would otherwise restore its user after a kill. */
const storedPendingSignOut = defineStoredValue('pendingSignOut', 1, z.literal(true));

async function endFirebaseSession(backend: Backend): Promise<void> {
  await Promise.all([storedPendingSignOut.write(true).catch(console.warn), signOutOfFirebase(backend)]);
  await storedPendingSignOut.remove();
}

/** Clears the store first, because Firebase queues the sign-out behind its initialization request. */
export function signOut(backend: Backend): void {
  setSessionUser(null);
  endFirebaseSession(backend).catch(console.warn);
}

/** Completes a sign-out that was still pending when the app was killed. */
export async function resumeSignOut(backend: Backend): Promise<void> {
  if (await storedPendingSignOut.read()) {
    await endFirebaseSession(backend).catch(console.warn);
  }
}

async function loadSession(backend: Backend): Promise<void> {
  const { isEmailVerified, ...identity } = await fetchIdentity(backend);
  const profile = await fetchProfile(backend, identity.id);
  if (getAuthenticatedUserId(backend) !== identity.id) {
    return;
  }
  setSessionUser(profile && { ...identity, displayName: profile.displayName });
  useSessionStore.setState({
    isProfileMissing: profile === null,
    isEmailUnverified: !isEmailVerified,
    profileAlertsEnabled: profile?.alertsEnabled ?? null,
  });
}

/** A deletion that failed midway also revokes the session, and only its user can complete it. */
async function endRevokedSession(backend: Backend, userId: string): Promise<void> {
  const deletion = await callFunction(backend, resumeAccountDeletionContract, {}).catch(() => null);
  signOut(backend);
  showErrorToast(translate(deletion?.isDeleted ? 'signIn.session.deleted' : 'signIn.session.expired'));
  if (deletion?.isDeleted) {
    await discardUserItems(userId);
  }
}

/** Loads the authenticated user's claims and profile into the store, or signs out if the session is revoked. */
export async function refreshSession(backend: Backend): Promise<void> {
  const userId = getAuthenticatedUserId(backend);
  try {
    await loadSession(backend);
  } catch (error) {
    if (!REVOKED_SESSION_CODES.includes(getErrorCode(error) ?? '')) {
      throw error;
    }
    if (userId !== undefined && getAuthenticatedUserId(backend) === userId) {
      await endRevokedSession(backend, userId);
    }
  }
}

export async function signInWithPassword(backend: Backend, credentials: Credentials): Promise<void> {
  await authenticateWithPassword(backend, credentials);
  setSessionUser(null);
  await refreshSession(backend);
}

export async function signInWithRedemption(
  backend: Backend,
  { customToken, wasPasswordRevoked }: MagicLinkRedemptionResult,
): Promise<void> {
  await authenticateWithCustomToken(backend, customToken);
  setSessionUser(null);
  await refreshSession(backend);
  if (wasPasswordRevoked) {
    showToast(translate('signIn.session.passwordRevoked'));
  }
}

export async function completeProfile(backend: Backend, displayName: string): Promise<void> {
  const { id, isEmailVerified } = await fetchIdentity(backend);
  await createProfile(backend, id, {
    displayName,
    locale: currentLocale,
    alertsEnabled: true,
    approxLocation: null,
  });
  if (!isEmailVerified) {
    // The account screen offers to send it again, so a failure does not fail the sign-up.
    requestVerificationEmail(backend).catch(console.warn);
  }
  await refreshSession(backend);
}

export async function signUp(backend: Backend, credentials: Credentials, displayName: string): Promise<void> {
  await registerCredentials(backend, credentials);
  setSessionUser(null);
  await completeProfile(backend, displayName);
}

export async function renameUser(backend: Backend, userId: string, displayName: string): Promise<void> {
  await updateProfile(backend, userId, { displayName });
  const { user } = useSessionStore.getState();
  if (user?.id === userId) {
    setSessionUser({ ...user, displayName });
  }
}

export async function deleteAccount(backend: Backend, userId: string): Promise<void> {
  await callFunction(backend, deleteAccountContract, {}, DELETION_TIMEOUT_MS);
  signOut(backend);
  await discardUserItems(userId);
}
