import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistanceMeters } from '@domain/geo/coordinates';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useCityPosition } from '@/hooks/location/useCityPosition';
import { formatDistance } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { colors, spacing, tones } from '@/theme/theme';

import { EVENT_APPEARANCE, getEventCover } from './eventAppearance';
import type { EventCardProps } from './EventCard';
import { EventTags } from './EventTags';
import { formatEventStart } from './eventTexts';
import { SaveEventButton } from './SaveEventButton';

/** The first card of the upcoming list, and the only one with a cover, so that no cover repeats. */
export function FeaturedEventCard({ event, status, isSaved, isPending }: EventCardProps): ReactNode {
  const position = useCityPosition();
  const distance = position && formatDistance(getDistanceMeters(position, event));
  return (
    <View>
      <Card hasPadding={false} onPress={() => router.navigate(`/events/${event.id}`)}>
        <Image
          source={getEventCover(event)}
          accessibilityLabel=""
          contentPosition="bottom"
          style={styles.cover}
        />
        <View style={styles.texts}>
          <AppText variant="captionStrong" color={tones[EVENT_APPEARANCE[event.type].tone].strong}>
            {`${translate(`events.types.${event.type}`)} · ${formatEventStart(event, 'EEEE d MMMM')}`}
          </AppText>
          <AppText variant="heading" numberOfLines={3}>
            {event.title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {[event.address, distance].filter(Boolean).join(' · ')}
          </AppText>
          <EventTags status={status} isPending={isPending} />
        </View>
      </Card>
      <View style={styles.save}>
        <SaveEventButton event={event} isSaved={isSaved} variant="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2 },
  texts: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.md },
  save: { position: 'absolute', top: spacing.md, right: spacing.md },
});
