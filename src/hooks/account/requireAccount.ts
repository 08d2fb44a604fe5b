import { router } from 'expo-router';

import { useSessionStore } from '@/stores/session';

/** Opens sign-in, which returns to the current screen. */
export function openSignIn(): void {
  requireAccount(() => undefined);
}

/** Runs `action` now for a signed-in user. A guest is sent to sign-in, and `action` runs on success. */
export function requireAccount(action: () => void): void {
  if (useSessionStore.getState().user !== null) {
    action();
    return;
  }
  useSessionStore.setState({ interruptedAction: action });
  router.navigate('/sign-in');
}
