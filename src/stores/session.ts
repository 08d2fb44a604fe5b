import { z } from 'zod';
import { create } from 'zustand';

import { refreshContent } from '@/services/content/contentQueries';
import { placeSource } from '@/services/content/placeSource';
import { queryClient } from '@/services/queryClient';
import { defineStoredValue } from '@/services/storage/storedValue';
import { removeUserData } from '@/services/storage/userData';

const USER_QUERY_PREFIX = 'user';

const sessionUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isEditor: z.boolean(),
});

export type SessionUser = z.infer<typeof sessionUserSchema>;

interface SessionState {
  /** Null for a guest, and until a new user has chosen a display name. */
  user: SessionUser | null;
  /** The action that a guest started, to resume after sign-in. */
  interruptedAction: (() => void) | null;
  /** True while the stored user is read from the device. */
  isRestoring: boolean;
  /** True when Firebase has authenticated a user who has no profile yet. */
  isProfileMissing: boolean;
  isEmailUnverified: boolean;
  /** The profile's `alertsEnabled`, or null until the profile has been fetched. */
  profileAlertsEnabled: boolean | null;
}

/** Firebase reports its own stored user only after a request, which can hang for a minute. */
const storedUser = defineStoredValue('session', 1, sessionUserSchema);

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  interruptedAction: null,
  isRestoring: false,
  isProfileMissing: false,
  isEmailUnverified: false,
  profileAlertsEnabled: null,
}));

export function useUser(): SessionUser | null {
  return useSessionStore((state) => state.user);
}

/** Starts the key of every query that holds a user's data, so that signing out can remove them all. */
export function getUserQueryKey(userId: string | undefined, ...parts: unknown[]): unknown[] {
  return [USER_QUERY_PREFIX, userId, ...parts];
}

export async function restoreSessionUser(): Promise<void> {
  useSessionStore.setState({ isRestoring: true });
  useSessionStore.setState({ user: await storedUser.read(), isRestoring: false });
}

export function setSessionUser(user: SessionUser | null): void {
  const previousUserId = useSessionStore.getState().user?.id;
  if (user?.id !== previousUserId) {
    queryClient.removeQueries({ queryKey: [USER_QUERY_PREFIX] });
    if (previousUserId !== undefined) {
      removeUserData(previousUserId).catch(console.warn);
      // When the session ends with the account's deletion, its ratings have left the counters.
      void refreshContent(placeSource);
    }
  }
  useSessionStore.setState({ user, isProfileMissing: false });
  (user === null ? storedUser.remove() : storedUser.write(user)).catch(console.warn);
}
