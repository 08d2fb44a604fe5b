import Papa from 'papaparse';

import type { DogSize } from '../../../domain/dogs/dogSize';
import type { Place, PlaceCategory } from '../../../domain/places/place';
import { FORMULA_START } from './formulaEscaping';

const BYTE_ORDER_MARK = '\ufeff';

const CATEGORY_LABELS: Record<PlaceCategory, string> = {
  park: 'parc',
  offleash: 'espace de liberté',
  beach: 'plage',
  restaurant: 'restaurant',
  bar: 'bar',
};

const SIZE_LABELS: Record<DogSize, string> = { s: 'petit', m: 'moyen', l: 'grand' };

function formatBoolean(value: boolean | null | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  return value ? 'oui' : 'non';
}

const COLUMNS: Record<string, (place: Place) => string | number> = {
  id_cabot: ({ id }) => id,
  version_cabot: ({ editVersion }) => editVersion,
  nom: ({ name }) => name,
  catégorie: ({ category }) => CATEGORY_LABELS[category],
  adresse: ({ address }) => address,
  téléphone: ({ phone }) => phone ?? '',
  intérieur: ({ policy }) => formatBoolean(policy?.inside),
  'terrasse uniquement': ({ policy }) => formatBoolean(policy?.terraceOnly),
  gamelle: ({ policy }) => formatBoolean(policy?.waterBowl),
  'taille max': ({ policy }) => (policy?.maxSize ? SIZE_LABELS[policy.maxSize] : ''),
  clôturé: ({ isFenced }) => formatBoolean(isFenced),
  'point d’eau': ({ hasWaterPoint }) => formatBoolean(hasWaterPoint),
  horaires: ({ openingNotes }) => openingNotes,
  description: ({ description }) => description,
  latitude: ({ lat }) => Number(lat.toFixed(6)),
  longitude: ({ lon }) => Number(lon.toFixed(6)),
};

/** Excel in French-speaking Switzerland needs the semicolons, and the byte order mark to read UTF-8. */
export function formatPlacesCsv(places: readonly Place[]): string {
  const data = [...places]
    .sort((left, right) => left.name.localeCompare(right.name, 'fr'))
    .map((place) => Object.values(COLUMNS).map((getCell) => getCell(place)));
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { delimiter: ';', escapeFormulae: FORMULA_START },
  );
  return BYTE_ORDER_MARK + csv;
}
