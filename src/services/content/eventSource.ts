import { where } from 'firebase/firestore/lite';

import { type CityEvent, eventSchema } from '@domain/events/event';

import { getEndCutoff } from '../backend/endCutoff';
import type { ContentSource } from './contentSource';

export const eventSource: ContentSource<CityEvent> = {
  collectionName: 'events',
  schema: eventSchema,
  getInitialQueries: () => [[where('active', '==', true), where('endsAt', '>', getEndCutoff())]],
};
