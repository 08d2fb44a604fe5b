import { create } from 'zustand';

export interface SessionUser {
  id: string;
  email: string;
  displayName: string;
  isEditor: boolean;
}

interface SessionState {
  /** Null for a guest, and until a new user has chosen a display name. */
  user: SessionUser | null;
  /** The action that a guest started, to resume after sign-in. */
  interruptedAction: (() => void) | null;
}

export const useSessionStore = create<SessionState>(() => ({ user: null, interruptedAction: null }));

export function useUser(): SessionUser | null {
  return useSessionStore((state) => state.user);
}

/** Starts the key of every query that holds a user's data, so that signing out can remove them all. */
export function getUserQueryKey(userId: string | undefined, ...parts: unknown[]): unknown[] {
  return ['user', userId, ...parts];
}
