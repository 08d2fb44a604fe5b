import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { EventDetail } from '@/components/events/EventDetail';
import { useEvent } from '@/hooks/events/useEvents';
import { translate } from '@/locales/translate';

export default function EventScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { record: event, ...content } = useEvent(eventId);

  if (event === null) {
    return (
      <MissingRecordScreen
        content={content}
        title={translate('events.missingTitle')}
        message={translate('events.missingMessage')}
      />
    );
  }
  return <EventDetail event={event} />;
}
