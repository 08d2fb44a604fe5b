import { where } from 'firebase/firestore/lite';

import { type RedZone, redZoneSchema } from '@domain/zones/redZone';

import type { ContentSource } from './contentSource';

export const redZoneSource: ContentSource<RedZone> = {
  collectionName: 'redZones',
  schema: redZoneSchema,
  getInitialQueries: () => [[where('active', '==', true)]],
};
