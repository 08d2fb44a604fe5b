import { z } from 'zod';

import { ratingFieldsSchema } from '@domain/ratings/rating';
import { ratingCountersSchema } from '@domain/ratings/ratingCounters';
import { documentIdSchema } from '@domain/records/fields';

import { translate } from '@/locales/translate';
import type { Backend } from '@/services/backend/backend';
import { deleteRating, saveRating } from '@/services/backend/ratings';
import { getRefreshQuery } from '@/services/content/contentQueries';
import { placeSource } from '@/services/content/placeSource';
import { refetchQuery } from '@/services/sync/refetchQuery';

import { getOwnRatingsQuery } from '../ownRatings';
import type { SyncActionDefinition } from './definition';

const deletionSchema = z.object({
  placeId: documentIdSchema,
  placeName: z.string(),
  /** Shown while the item is pending. They are absolute, so a refresh cannot count the rating twice. */
  predictedCounters: ratingCountersSchema,
});

const saveSchema = deletionSchema.extend({ fields: ratingFieldsSchema });

async function refreshRatings(backend: Backend, userId: string): Promise<void> {
  await Promise.all([
    refetchQuery(getRefreshQuery(backend, placeSource)),
    refetchQuery(getOwnRatingsQuery(backend, userId)),
  ]);
}

export const saveRatingAction: SyncActionDefinition<z.infer<typeof saveSchema>> = {
  schema: saveSchema,
  getLabel: ({ placeName }) => translate('ratings.saveActionLabel', { name: placeName }),
  send: (backend, userId, { placeId, fields }) => saveRating(backend, userId, placeId, fields),
  refresh: refreshRatings,
};

export const deleteRatingAction: SyncActionDefinition<z.infer<typeof deletionSchema>> = {
  schema: deletionSchema,
  getLabel: ({ placeName }) => translate('ratings.deleteActionLabel', { name: placeName }),
  send: (backend, userId, { placeId }) => deleteRating(backend, userId, placeId),
  refresh: refreshRatings,
};
