import type { ReactNode } from 'react';

import { type CityEvent, EVENT_TYPES } from '@domain/events/event';

import { EVENT_APPEARANCE } from '@/components/events/eventAppearance';
import { FormTextField } from '@/components/forms/FormTextField';
import { formatDayRange } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';

import { ChoiceField } from '../fields/ChoiceField';
import { PeriodFields } from '../fields/PeriodFields';
import { PositionField } from '../fields/PositionField';
import type { KindDefinition } from './kindDefinition';
import { countPeriods, getCityInstant, getPeriodTags } from './periods';

function EventFields(): ReactNode {
  return (
    <>
      <FormTextField name="title" label={translate('editor.fields.title')} />
      <ChoiceField
        name="type"
        label={translate('editor.fields.type')}
        options={EVENT_TYPES}
        getLabel={(type) => translate(`events.types.${type}`)}
      />
      <PeriodFields />
      <PositionField pinImage="address" />
      <FormTextField name="description" label={translate('editor.fields.description')} multiline />
    </>
  );
}

export const eventDefinition: KindDefinition<CityEvent> = {
  icon: 'calendar-clear-outline',
  tone: 'purple',
  summarize: (events, now) =>
    translate('editor.home.upcomingEvents', { total: events.length - countPeriods(events, 'past', now) }),
  describe: (event) => ({
    ...EVENT_APPEARANCE[event.type],
    title: event.title,
    subtitle: `${formatDayRange(event, 'd MMM')} · ${event.address}`,
  }),
  getTags: getPeriodTags,
  compareRecords: (left, right) => right.startsAt - left.startsAt,
  createValues: (now) => ({
    type: 'social',
    title: '',
    description: '',
    startsAt: getCityInstant(now, 1, 10),
    endsAt: getCityInstant(now, 1, 12),
    lat: null,
    lon: null,
    address: '',
  }),
  getErrorMessages: () => ({ lat: translate('editor.errors.position') }),
  Fields: EventFields,
};
