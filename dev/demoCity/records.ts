import type { PlaceFields } from '../../domain/places/place';
import { normalizeText } from '../../domain/search/normalizeText';

/** A place before it gets its id and metadata. Omitted fields are empty or unknown. */
export type PlaceDraft = Pick<PlaceFields, 'category' | 'name' | 'lat' | 'lon' | 'address' | 'description'> &
  Partial<Omit<PlaceFields, 'verifiedAt'>> & { isVerified: boolean };

/** The instant of generated records, unless the caller passes another. */
export const DEFAULT_NOW = Date.UTC(2027, 0, 1);

export const CITY_RULES_URL =
  'https://www.geneve.ch/public/proprietaires-chiens/lieux-permis-interdits-chiens';

/** Returns a readable document id: "Parc de l’Ariana" becomes "parc-de-l-ariana". */
export function createSlug(name: string): string {
  return normalizeText(name).replace(/[^a-z0-9]+/g, '-');
}
