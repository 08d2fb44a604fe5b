import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';

import { fetchEvent, fetchSavedEvents, sendSaveChange } from '@/services/backend/events';

/** Makes the server hold `initialEvents` as saved. The test must mock '@/services/backend/events'. */
export function stubSavedEvents(initialEvents = []) {
  let events = initialEvents;
  fetchEvent.mockResolvedValue(null);
  fetchSavedEvents.mockImplementation(async () => {
    if (!onlineManager.isOnline()) {
      throw new FirebaseError('unknown', 'Network request failed');
    }
    return events;
  });
  sendSaveChange.mockImplementation(async (_backend, _userId, { event, isSaved }) => {
    events = [...events.filter(({ id }) => id !== event.id), ...(isSaved ? [event] : [])];
  });
}
