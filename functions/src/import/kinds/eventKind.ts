import { type EventFields, eventFieldsSchema } from '../../../../domain/events/event';
import { type MappedRow, readLine, readText } from '../columns/mappedRow';
import { readLocation } from '../geometry/readLocation';
import { readAddress } from '../values/address';
import { parseEventType, readCategory } from '../values/categories';
import { formatCityDateTime, readPeriod } from '../values/dateValues';
import { defineContentKind } from './contentKind';

function readEvent(row: MappedRow): Partial<EventFields> {
  return {
    type: readCategory(row, parseEventType),
    title: readLine(row, 'title'),
    description: readText(row, 'description'),
    ...readPeriod(row),
    ...readLocation(row),
    address: readAddress(row),
  };
}

export const eventKind = defineContentKind<EventFields>({
  collectionName: 'events',
  schema: eventFieldsSchema,
  defaults: { description: '' },
  parseRow: (row) => [() => readEvent(row)],
  summarize: ({ title, address, startsAt }) => ({
    label: title,
    detail: `${formatCityDateTime(startsAt)} · ${address}`,
    qualifier: String(startsAt),
    area: null,
  }),
});
