import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { isVenue, type Place } from '@domain/places/place';

import { ResultRow } from '@/components/map/ResultRow';
import { translate } from '@/locales/translate';

import { CATEGORY_APPEARANCE } from './placeAppearance';
import { getPlaceTags } from './placeTags';
import { RatingSummary } from './RatingSummary';

interface PlaceRowProps {
  place: Place;
  distance?: string;
}

export const PlaceRow = memo(function PlaceRow({ place, distance }: PlaceRowProps): ReactNode {
  return (
    <ResultRow
      {...CATEGORY_APPEARANCE[place.category]}
      title={place.name}
      distance={distance}
      subtitle={
        isVenue(place) ? (
          <RatingSummary place={place} variant="caption" />
        ) : (
          [translate(`places.categories.${place.category}`), place.address].filter(Boolean).join(' · ')
        )
      }
      tags={getPlaceTags(place)}
      onPress={() => router.navigate(`/places/${place.id}`)}
    />
  );
});
