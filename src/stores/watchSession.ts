import { focusManager, onlineManager } from '@tanstack/react-query';

import { translate } from '@/locales/translate';
import type { Backend } from '@/services/backend/backend';
import { getErrorCode, isConnectionError } from '@/services/backend/backendErrors';
import { queryClient } from '@/services/queryClient';

import { restoreSessionUser, setSessionUser, useSessionStore } from './session';
import { refreshSession, resumeSignOut } from './sessionActions';
import { showErrorToast } from './toast';

/** Includes the "sessionRevoked" refusal, whose code is "permission-denied". */
const ACCESS_ERROR_CODES = [
  'permission-denied',
  'unauthenticated',
  'user-token-expired',
  'invalid-refresh-token',
];

/** Signing out clears the store first, so a user who is still in it was signed out by Firebase. */
function handleFirebaseSignOut(): void {
  if (useSessionStore.getState().user !== null) {
    showErrorToast(translate('signIn.session.expired'));
  }
  setSessionUser(null);
}

function subscribeToAccessErrors(listener: () => void): void {
  function handleError(error: unknown): void {
    if (ACCESS_ERROR_CODES.includes(getErrorCode(error) ?? '')) {
      listener();
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error') {
      handleError(event.action.error);
    }
  });
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error') {
      handleError(event.action.error);
    }
  });
}

/**
 * Shows the stored user at once, then verifies the session with the server: at launch, on foreground, on
 * reconnection, and when a request is denied.
 */
export async function watchSession(backend: Backend): Promise<void> {
  function startSessionRefresh(): void {
    refreshSession(backend).catch((error: unknown) => {
      if (!isConnectionError(error)) {
        console.warn('Failed to refresh the session', error);
      }
    });
  }

  function refreshActiveSession(): void {
    if (useSessionStore.getState().user !== null) {
      startSessionRefresh();
    }
  }

  await restoreSessionUser();
  await resumeSignOut(backend);
  await backend.auth.authStateReady();

  const { currentUser } = backend.auth;
  if (currentUser !== null) {
    if (currentUser.uid !== useSessionStore.getState().user?.id) {
      setSessionUser(null);
    }
    startSessionRefresh();
  }
  backend.auth.onAuthStateChanged((firebaseUser) => {
    if (firebaseUser === null) {
      handleFirebaseSignOut();
    }
  });
  focusManager.subscribe((isFocused) => isFocused && refreshActiveSession());
  onlineManager.subscribe((isOnline) => isOnline && refreshActiveSession());
  subscribeToAccessErrors(refreshActiveSession);
}
