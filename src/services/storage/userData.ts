import { z } from 'zod';

import { type Dog, dogSchema } from '@domain/dogs/dog';
import { type CityEvent, eventSchema } from '@domain/events/event';
import { type Rating, ratingSchema } from '@domain/ratings/rating';

import { defineStoredValue, type StoredValue } from './storedValue';

const ANNOUNCEMENT_KINDS = ['request', 'invitation'] as const;

export type AnnouncementKind = (typeof ANNOUNCEMENT_KINDS)[number];

/** The copy that shows until the server answers. */
export function getStoredDogs(userId: string): StoredValue<Dog[]> {
  return defineStoredValue(`dogs/${userId}`, 1, z.array(dogSchema));
}

/** Offline, this copy tells an edit from a first rating. */
export function getStoredRatings(): StoredValue<Rating[]> {
  return defineStoredValue('ownRatings', 1, z.array(ratingSchema));
}

/** The content cache drops withdrawn events and never loads past ones, so saved events have their own copy. */
export function getStoredSavedEvents(userId: string): StoredValue<CityEvent[]> {
  return defineStoredValue(`savedEvents/${userId}`, 1, z.array(eventSchema));
}

/** The keys of the requests or invitations that a notification has announced. */
export function getAnnouncedKeys(kind: AnnouncementKind): StoredValue<string[]> {
  return defineStoredValue(`announced/${kind}`, 1, z.array(z.string()));
}

/** Removes the device's copies of a user's data, when their session ends. */
export async function removeUserData(userId: string): Promise<void> {
  const storedValues = [
    getStoredDogs(userId),
    getStoredRatings(),
    getStoredSavedEvents(userId),
    ...ANNOUNCEMENT_KINDS.map(getAnnouncedKeys),
  ];
  await Promise.all(storedValues.map((storedValue) => storedValue.remove()));
}
