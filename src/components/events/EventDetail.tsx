import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventStatus, isAttendable } from '@domain/events/agenda';
import type { CityEvent } from '@domain/events/event';

import { ReminderNotice } from '@/components/notifications/ReminderNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { FactLine } from '@/components/ui/FactLine';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { shareText } from '@/hooks/app/shareText';
import { usePeriodClock } from '@/hooks/app/usePeriodClock';
import { useSavedEvents } from '@/hooks/events/useSavedEvents';
import { useToggleEventSaved } from '@/hooks/events/useToggleEventSaved';
import { getShareableMapUrl } from '@/hooks/map/directions';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { AddToCalendarButton } from './AddToCalendarButton';
import { EVENT_APPEARANCE, getEventCover } from './eventAppearance';
import { EventLocation } from './EventLocation';
import { EventTags } from './EventTags';
import { formatEventDays, formatEventHours } from './eventTexts';

function shareEvent(event: CityEvent): void {
  const lines = [event.title, formatEventDays(event), formatEventHours(event), event.address];
  shareText([...lines, getShareableMapUrl(event)].join('\n'));
}

export function EventDetail({ event }: { event: CityEvent }): ReactNode {
  const { eventsById, pendingIds } = useSavedEvents();
  const now = usePeriodClock([event]);
  const status = getEventStatus(event, now);
  const canAttend = isAttendable(status);
  const isSaved = eventsById.has(event.id);
  const toggleSaved = useToggleEventSaved(event, isSaved);

  return (
    <CoverScreen
      title={event.title}
      cover={<Image source={getEventCover(event)} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      headerAction={
        canAttend && (
          <IconButton
            icon="share-outline"
            label={translate('common.share')}
            variant="surface"
            onPress={() => shareEvent(event)}
          />
        )
      }
      footer={
        (canAttend || isSaved) && (
          <Button
            label={translate(isSaved ? 'events.saved' : 'events.save')}
            accessibilityLabel={translate(isSaved ? 'events.savedHint' : 'events.save')}
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            variant={isSaved ? 'secondary' : 'primary'}
            onPress={toggleSaved}
          />
        )
      }
    >
      <View style={styles.heading}>
        <Row isWrapping gap="xs">
          <Tag {...EVENT_APPEARANCE[event.type]} label={translate(`events.types.${event.type}`)} />
          <EventTags status={status} isPending={pendingIds.has(event.id)} />
        </Row>
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
        <FactLine icon="calendar-clear-outline" text={formatEventDays(event)} />
        <FactLine icon="time-outline" text={formatEventHours(event)} />
      </View>
      {canAttend && <AddToCalendarButton event={event} />}
      {isSaved && <ReminderNotice event={event} now={now} />}
      {event.description !== '' && <AppText>{event.description}</AppText>}
      <EventLocation event={event} />
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
