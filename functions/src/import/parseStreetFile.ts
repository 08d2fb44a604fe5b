import { getDistanceMeters } from '../../../domain/geo/coordinates';
import type { ImportOptions } from '../../../domain/import/importContracts';
import { normalizeText } from '../../../domain/search/normalizeText';
import { type StreetEntry, streetEntrySchema } from '../../../domain/search/street';
import { type MappedRow, readLine } from './columns/mappedRow';
import { readLocation } from './geometry/readLocation';
import { ImportError } from './importError';
import { toImportError } from './kinds/contentKind';
import { type ParsedFile, parseFile } from './parseFile';
import { readLocality } from './values/address';

/** Rows with one name are segments of one street within this distance, and homonyms beyond it. */
const SAME_STREET_RADIUS_METERS = 1500;
const MAX_LOCALITY_DISTANCE_METERS = 1500;

/** Roman numerals, and the acronyms that occur in street names. */
const UPPERCASE_WORD = /^([IVX]+|BIT|CERN|CFF|OMS|ONU|SIG|TPG|UIT)$/;
const PARTICLE = /(?<=[ -])(?:(?:D[eu]s?|L[ae]s?|Aux?|Et)(?=[ -])|[DL](?=’))/g;

/** Official registers write surnames in capitals, as in "Chemin HUBER-SALADIN", and some the whole name. */
function formatStreetName(name: string): string {
  const capitalized = name
    .replaceAll("'", '’')
    .replace(/\p{Lu}{2,}/gu, (word) =>
      UPPERCASE_WORD.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    );
  return name === name.toUpperCase()
    ? capitalized.replace(PARTICLE, (particle) => particle.toLowerCase())
    : capitalized;
}

/** The nearest locality may lie across a border, so the text names an area and not a commune. */
function describeArea(street: StreetEntry, localities: readonly StreetEntry[]): string {
  const [nearest] = localities
    .map((locality) => ({ label: locality.label, distanceMeters: getDistanceMeters(street, locality) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  return nearest && nearest.distanceMeters <= MAX_LOCALITY_DISTANCE_METERS ? `Secteur ${nearest.label}` : '';
}

function readStreet(row: MappedRow): StreetEntry {
  const name = readLine(row, 'name') ?? '';
  if (name === '' || normalizeText(name).startsWith('a denommer')) {
    throw new ImportError('missingValue', { field: 'name' });
  }
  const street = {
    kind: 'street',
    label: formatStreetName(name),
    detail: readLocality(row),
    ...readLocation(row),
  };
  const { data, error } = streetEntrySchema.safeParse(street);
  if (data === undefined) {
    throw toImportError(error.issues[0], street);
  }
  return data;
}

/** `localities` are the districts and communes that describe a street whose row names none. */
export function parseStreetFile(
  bytes: Buffer,
  localities: readonly StreetEntry[],
  options: ImportOptions = {},
): Promise<ParsedFile<StreetEntry>> {
  const streetsByName = new Map<string, StreetEntry[]>();
  return parseFile(bytes, 'streets', options, (row) => {
    const street = readStreet(row);
    const name = normalizeText(street.label);
    const homonyms = streetsByName.get(name) ?? [];
    if (homonyms.some((homonym) => getDistanceMeters(homonym, street) <= SAME_STREET_RADIUS_METERS)) {
      return [];
    }
    streetsByName.set(name, [...homonyms, street]);
    return [{ ...street, detail: street.detail || describeArea(street, localities) }];
  });
}
