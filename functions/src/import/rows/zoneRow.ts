import type { RedZoneFields } from '../../../../domain/zones/redZone';
import { type MappedRow, readLine, readText, readValue } from '../columns/mappedRow';
import { readPolygons, toZoneShape } from '../geometry/zoneShape';
import { ImportError } from '../importError';
import { parseMonthDay } from '../values/dateValues';
import { parseDogAccess, parseUrl } from '../values/scalarValues';
import { getOsmPlaceCategory, getOsmZoneKind } from './osmTags';

const GENERIC_ZONE = {
  name: 'Zone interdite aux chiens',
  ruleText: 'Les chiens sont interdits dans cette zone, même tenus en laisse.',
};

function readSeason(row: MappedRow): RedZoneFields['season'] | undefined {
  const start = readValue(row, 'seasonStart', parseMonthDay, 'invalidDate');
  const end = readValue(row, 'seasonEnd', parseMonthDay, 'invalidDate');
  if (start && end) {
    return { start, end };
  }
  if (start || end) {
    throw new ImportError('missingValue', { field: start ? 'seasonEnd' : 'seasonStart' });
  }
  return start === undefined ? undefined : null;
}

export function parseZoneRow(row: MappedRow): (() => Partial<RedZoneFields>)[] {
  const dogAccess = readLine(row, 'dogAccess') ?? '';
  const isDogPark = getOsmPlaceCategory(row.cells) === 'offleash';
  if (parseDogAccess(dogAccess) ?? isDogPark) {
    throw new ImportError('dogsAllowed', { field: 'dogAccess', value: dogAccess });
  }
  const kind = getOsmZoneKind(row.cells) ?? GENERIC_ZONE;
  const fields = {
    name: readLine(row, 'name') || kind.name,
    ruleText: readText(row, 'ruleText') || kind.ruleText,
    season: readSeason(row),
    sourceUrl: readValue(row, 'sourceUrl', parseUrl),
  };
  return readPolygons(row).map((rings) => () => ({ ...fields, ...toZoneShape(rings, row) }));
}
