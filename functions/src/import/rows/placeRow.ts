import type { DogSize } from '../../../../domain/dogs/dogSize';
import type { DogPolicy, PlaceCategory, PlaceFields } from '../../../../domain/places/place';
import { type MappedRow, readLine, readText, readValue } from '../columns/mappedRow';
import { readLocation } from '../geometry/readLocation';
import { createProblem, ImportError } from '../importError';
import { readAddress } from '../values/address';
import { parsePlaceCategory, readCategory } from '../values/categories';
import { translateOpeningHours } from '../values/openingHours';
import { createEnumParser, parseBoolean, parseDogAccess, parsePhone, parseUrl } from '../values/scalarValues';
import { getOsmPlaceCategory } from './osmTags';

const UNNAMED_OFFLEASH_NAME = 'Espace de liberté pour chiens';

const parseSizeLimit = createEnumParser<DogSize | 'none'>({
  s: 'petit, petite, petits, small',
  m: 'moyen, moyenne, moyens, medium',
  l: 'grand, grande, grands, large',
  none: '-, aucune, toutes, sans limite, any, all',
});

/** A policy needs a yes for either the dining room or the terrace. Nothing is inferred from the other cells. */
function readPolicy(row: MappedRow): DogPolicy | null | undefined {
  const inside = readValue(row, 'inside', parseBoolean);
  const terraceOnly = readValue(row, 'terraceOnly', parseBoolean);
  const waterBowl = readValue(row, 'waterBowl', parseBoolean);
  const sizeLimit = readValue(row, 'maxSize', parseSizeLimit);
  const answers = [inside, terraceOnly, waterBowl, sizeLimit];
  if (answers.every((answer) => answer === undefined)) {
    return undefined;
  }
  if (answers.every((answer) => answer === undefined || answer === null || answer === 'none')) {
    return null;
  }
  if (inside === false && terraceOnly === false) {
    throw new ImportError('dogsForbidden', { field: 'inside', value: readLine(row, 'inside') });
  }
  if (Boolean(inside) === Boolean(terraceOnly)) {
    throw new ImportError('invalidPolicy', { field: 'inside' });
  }
  return {
    inside: Boolean(inside),
    terraceOnly: Boolean(terraceOnly),
    waterBowl: Boolean(waterBowl),
    maxSize: sizeLimit === 'none' ? null : (sizeLimit ?? null),
  };
}

/** Untranslatable hours cost neither the row nor the hours that the place already has. */
function readOpeningNotes(row: MappedRow, recordName: string | undefined): string | undefined {
  const text = readText(row, 'openingNotes');
  const isOsmColumn = /^opening_?hours$/.test(row.mapping.openingNotes ?? '');
  if (!text || !isOsmColumn) {
    return text;
  }
  const notes = translateOpeningHours(text);
  if (notes === undefined) {
    const context = { row: row.number, field: 'openingNotes', value: text } as const;
    row.warnings.push({ ...createProblem('untranslatableHours', context), recordName });
  }
  return notes;
}

function readPlaceCategory(row: MappedRow): PlaceCategory {
  return getOsmPlaceCategory(row.cells) ?? readCategory(row, parsePlaceCategory);
}

export function readPlace(row: MappedRow): Partial<PlaceFields> {
  const dogAccess = readLine(row, 'dogAccess') ?? '';
  if (parseDogAccess(dogAccess) === false) {
    throw new ImportError('dogsForbidden', { field: 'dogAccess', value: dogAccess });
  }
  // A row of an export updates a stored place, so the editor may delete the columns that it leaves alone.
  const isUpdate = Boolean(readText(row, 'recordId'));
  const hasLocation = Boolean(row.mapping.lat ?? row.mapping.position ?? row.mapping.geometry);
  const location = isUpdate && !hasLocation ? {} : readLocation(row);
  const category = isUpdate && row.mapping.category === undefined ? undefined : readPlaceCategory(row);
  const statedName = readLine(row, 'name');
  const name = !statedName && !isUpdate && category === 'offleash' ? UNNAMED_OFFLEASH_NAME : statedName;
  return {
    ...location,
    category,
    name,
    address: readAddress(row),
    description: readText(row, 'description'),
    openingNotes: readOpeningNotes(row, name),
    phone: readValue(row, 'phone', parsePhone),
    policy: readPolicy(row),
    isFenced: row.cells.get('barrier') === 'fence' || readValue(row, 'isFenced', parseBoolean),
    hasWaterPoint: readValue(row, 'hasWaterPoint', parseBoolean),
    sourceUrl: readValue(row, 'sourceUrl', parseUrl),
  };
}
