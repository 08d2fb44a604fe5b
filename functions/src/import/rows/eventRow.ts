import type { EventFields } from '../../../../domain/events/event';
import { type MappedRow, readLine, readText } from '../columns/mappedRow';
import { readLocation } from '../geometry/readLocation';
import { readAddress } from '../values/address';
import { parseEventType, readCategory } from '../values/categories';
import { readPeriod } from '../values/dateValues';

export function readEvent(row: MappedRow): Partial<EventFields> {
  return {
    type: readCategory(row, parseEventType),
    title: readLine(row, 'title'),
    description: readText(row, 'description'),
    ...readPeriod(row),
    ...readLocation(row),
    address: readAddress(row),
  };
}
