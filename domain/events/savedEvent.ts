import { z } from 'zod';

import { documentIdSchema, instantSchema } from '../records/fields';
import { type CityEvent, eventSchema } from './event';

export const savedEventSchema = z.object({
  userId: z.string(),
  eventId: documentIdSchema,
  savedAt: instantSchema,
});

/** Holds the whole event, so that it shows while pending even if it is withdrawn meanwhile. */
export const saveChangeSchema = z.object({ event: eventSchema, isSaved: z.boolean() });

export type SaveChange = z.infer<typeof saveChangeSchema>;

export function getSavedEventId(userId: string, eventId: string): string {
  return `${userId}_${eventId}`;
}

/** Returns the saved events by id, as they will be once `changes` have reached the server in order. */
export function applySaveChanges(
  savedEvents: readonly CityEvent[],
  changes: readonly SaveChange[],
): Map<string, CityEvent> {
  const eventsById = new Map(savedEvents.map((event) => [event.id, event]));
  for (const { event, isSaved } of changes) {
    if (isSaved) {
      eventsById.set(event.id, event);
    } else {
      eventsById.delete(event.id);
    }
  }
  return eventsById;
}
