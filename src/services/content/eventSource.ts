import { Timestamp, where } from 'firebase/firestore/lite';

import { type CityEvent, eventSchema } from '@domain/events/event';

import type { ContentSource } from './contentSource';

export const eventSource: ContentSource<CityEvent> = {
  collectionName: 'events',
  schema: eventSchema,
  getInitialQueries: () => [[where('active', '==', true), where('endsAt', '>', Timestamp.now())]],
};
