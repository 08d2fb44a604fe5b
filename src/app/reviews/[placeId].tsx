import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isVenue } from '@domain/places/place';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { ReviewList } from '@/components/ratings/ReviewList';
import { Screen } from '@/components/ui/Screen';
import { usePlaces } from '@/hooks/places/usePlaces';
import { translate } from '@/locales/translate';

export default function ReviewsScreen(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const places = usePlaces();
  const place = places.records.find(({ id }) => id === placeId);

  if (place === undefined || !isVenue(place)) {
    return (
      <MissingRecordScreen
        content={places}
        title={translate('places.missingTitle')}
        message={translate('places.missingMessage')}
      />
    );
  }
  return (
    <Screen title={translate('ratings.title')} isScrollable={false}>
      <ReviewList place={place} />
    </Screen>
  );
}
