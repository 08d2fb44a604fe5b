import type { Place } from '@domain/places/place';
import type { RatingFields } from '@domain/ratings/rating';
import { predictCounters } from '@domain/ratings/ratingCounters';

import { translate } from '@/locales/translate';

import { submitAction } from '../sync/submitAction';
import type { OwnRating } from './useOwnRating';

/** Enqueues `fields` as the user's rating, or its deletion when null. Resolves to false when that fails. */
export function changeRating(
  place: Place,
  ownRating: OwnRating | null,
  fields: RatingFields | null,
): Promise<boolean> {
  const predictedCounters = ownRating?.isHidden
    ? predictCounters(place, null, null)
    : predictCounters(place, ownRating?.stars ?? null, fields?.stars ?? null);
  const payload = { placeId: place.id, placeName: place.name, predictedCounters };
  return fields === null
    ? submitAction({ type: 'deleteRating', payload }, translate('ratings.deleted'))
    : submitAction({ type: 'saveRating', payload: { ...payload, fields } }, translate('ratings.thanks'));
}
