import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistanceMeters } from '@domain/geo/coordinates';
import { isVenue, type Place } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useCityPosition } from '@/hooks/location/useCityPosition';
import { usePendingRatings } from '@/hooks/ratings/usePendingRatings';
import { formatTrip } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

import { CATEGORY_APPEARANCE } from './placeAppearance';
import { RatingSummary } from './RatingSummary';

export function PlaceHeading({ place, isAllowed }: { place: Place; isAllowed: boolean }): ReactNode {
  const position = useCityPosition();
  const hasPendingRating = usePendingRatings().has(place.id);
  return (
    <View style={styles.heading}>
      <Row isWrapping>
        <Tag
          {...(isAllowed ? CATEGORY_APPEARANCE[place.category] : { icon: 'ban-outline', tone: 'red' })}
          label={translate(`places.categories.${place.category}`)}
        />
        {position !== null && (
          <AppText variant="caption" color={colors.textSecondary}>
            {formatTrip(getDistanceMeters(position, place))}
          </AppText>
        )}
        {hasPendingRating && <Tag icon="cloud-upload-outline" label={translate('ratings.pendingTag')} />}
      </Row>
      <AppText role="heading" variant="title">
        {place.name}
      </AppText>
      {isVenue(place) && <RatingSummary place={place} variant="body" />}
      {!isVenue(place) && place.address !== '' && (
        <AppText color={colors.textSecondary}>{place.address}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
