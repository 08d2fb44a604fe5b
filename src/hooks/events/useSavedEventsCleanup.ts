import { useEffect } from 'react';

import { getStoredSavedEvents } from '@/stores/savedEvents';
import { useSessionStore } from '@/stores/session';

/** Removes a user's saved events from the device when their session ends. */
export function useSavedEventsCleanup(): void {
  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, { user: previousUser }) => {
        if (previousUser !== null && previousUser.id !== user?.id) {
          getStoredSavedEvents(previousUser.id).remove().catch(console.warn);
        }
      }),
    [],
  );
}
