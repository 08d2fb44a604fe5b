import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventStatus, listUpcomingEvents, sortSavedEvents } from '@domain/events/agenda';
import { type CityEvent, EVENT_TYPES, type EventType } from '@domain/events/event';

import { FilterChips } from '@/components/app/FilterChips';
import { TabList } from '@/components/app/TabList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePeriodClock } from '@/hooks/app/usePeriodClock';
import { useEvents } from '@/hooks/events/useEvents';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';
import { spacing } from '@/theme/theme';

import { EmptyAgenda, type EmptyReason } from './EmptyAgenda';
import { EventCard } from './EventCard';
import { FeaturedEventCard } from './FeaturedEventCard';

const LIST_NAMES = ['upcoming', 'saved'] as const;

export function Agenda(): ReactNode {
  const user = useUser();
  const { records, saved, ...content } = useEvents();
  const now = usePeriodClock(records);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('upcoming');
  const [type, setType] = useState<EventType | null>(null);

  const isSaved = ({ id }: CityEvent): boolean => saved.eventsById.has(id);
  const isFeatured = (index: number): boolean => listName === 'upcoming' && index === 0;
  const events =
    listName === 'upcoming'
      ? listUpcomingEvents(records, now)
      : sortSavedEvents(records.filter(isSaved), now);

  function getEmptyReason(): EmptyReason {
    if (events.length > 0) {
      return 'filter';
    }
    return listName === 'saved' && user === null ? 'guest' : listName;
  }

  function renderEvent({ item: event, index }: { item: CityEvent; index: number }): ReactElement {
    const CardComponent = isFeatured(index) ? FeaturedEventCard : EventCard;
    return (
      <CardComponent
        event={event}
        status={getEventStatus(event, now)}
        isSaved={isSaved(event)}
        isPending={saved.pendingIds.has(event.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.switcher}>
        <SegmentedControl
          label={translate('common.tabs.events')}
          options={LIST_NAMES.map((value) => ({ value, label: translate(`events.lists.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      </View>
      {events.length > 0 && (
        <FilterChips
          allLabel={translate('events.all')}
          values={EVENT_TYPES}
          getLabel={(value) => translate(`events.filters.${value}`)}
          selectedValue={type}
          onSelect={setType}
        />
      )}
      <TabList
        key={`${listName}/${type}`}
        content={listName === 'saved' ? saved : content}
        data={events.filter((event) => type === null || event.type === type)}
        keyExtractor={({ id }) => id}
        getItemType={(_event, index) => (isFeatured(index) ? 'featured' : 'compact')}
        renderItem={renderEvent}
        emptyState={
          <EmptyAgenda
            reason={getEmptyReason()}
            onRefresh={() => void content.refresh()}
            onClearFilter={() => setType(null)}
            onShowUpcoming={() => setListName('upcoming')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.screen },
});
