import { type SaveChange, saveChangeSchema } from '@domain/events/savedEvent';

import { translate } from '@/locales/translate';
import { sendSaveChange } from '@/services/backend/events';
import { refetchQuery } from '@/services/sync/refetchQuery';

import { getSavedEventsQuery } from '../savedEvents';
import type { SyncActionDefinition } from './definition';

export const setEventSavedAction: SyncActionDefinition<SaveChange> = {
  schema: saveChangeSchema,
  getLabel: ({ event: { title }, isSaved }) =>
    translate(isSaved ? 'events.saveLabel' : 'events.unsaveLabel', { title }),
  send: sendSaveChange,
  refresh: (backend, userId) => refetchQuery(getSavedEventsQuery(backend, userId)),
};
