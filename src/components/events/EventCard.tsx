import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type EventStatus, isAttendable } from '@domain/events/agenda';
import type { CityEvent } from '@domain/events/event';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { formatCityDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';
import { colors, radii, spacing, tones } from '@/theme/theme';

import { EVENT_APPEARANCE } from './eventAppearance';
import { EventTags } from './EventTags';
import { formatEventStart, getLocality } from './eventTexts';
import { SaveEventButton } from './SaveEventButton';

export interface EventCardProps {
  event: CityEvent;
  status: EventStatus;
  isSaved: boolean;
  isPending: boolean;
}

export function EventCard({ event, status, isSaved, isPending }: EventCardProps): ReactNode {
  const { strong, tint } = tones[isAttendable(status) ? EVENT_APPEARANCE[event.type].tone : 'neutral'];
  return (
    <Card hasPadding={false} style={styles.card}>
      <Touchable style={styles.link} onPress={() => router.navigate(`/events/${event.id}`)}>
        <View style={[styles.date, { backgroundColor: tint }]}>
          <AppText variant="label" color={strong} maxFontSizeMultiplier={1.2}>
            {formatCityDate(event.startsAt, 'MMM').toUpperCase()}
          </AppText>
          <AppText variant="heading" color={strong} maxFontSizeMultiplier={1.2}>
            {formatCityDate(event.startsAt, 'd')}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="captionStrong" color={strong}>
            {translate(`events.types.${event.type}`)}
          </AppText>
          <AppText
            variant="headline"
            color={isAttendable(status) ? colors.text : colors.textSecondary}
            numberOfLines={3}
          >
            {event.title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {`${formatEventStart(event, 'EEEE')} · ${getLocality(event.address)}`}
          </AppText>
          <EventTags status={status} isPending={isPending} />
        </View>
      </Touchable>
      <SaveEventButton event={event} isSaved={isSaved} variant="plain" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  date: { width: 60, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  texts: { flex: 1, gap: 3 },
});
