import type { PlaceCategory } from '../../../../domain/places/place';

type Tags = ReadonlyMap<string, string>;

interface ZoneKind {
  name: string;
  ruleText: string;
}

const OSM_CATEGORY_KEYS = ['leisure', 'amenity', 'natural', 'landuse'];

const PLACE_CATEGORIES_BY_TAG: Record<string, PlaceCategory> = {
  'leisure=dog_park': 'offleash',
  'amenity=restaurant': 'restaurant',
  'amenity=cafe': 'restaurant',
  'amenity=fast_food': 'restaurant',
  'amenity=food_court': 'restaurant',
  'amenity=ice_cream': 'restaurant',
  'amenity=bar': 'bar',
  'amenity=pub': 'bar',
  'amenity=biergarten': 'bar',
  'leisure=park': 'park',
  'leisure=garden': 'park',
  'natural=beach': 'beach',
  'leisure=bathing_place': 'beach',
};

function createZoneKind(name: string, location: string): ZoneKind {
  return { name, ruleText: `Les chiens sont interdits ${location}, même tenus en laisse.` };
}

const SCHOOL = createZoneKind('École', 'dans les écoles et leurs préaux');
const CEMETERY = createZoneKind('Cimetière', 'dans les cimetières');
const BATHS = createZoneKind('Bains publics', 'dans les bains et les piscines publics');

/** The kinds of site from which article 13 of the canton's dog regulation (RChiens) bans dogs. */
const ZONE_KINDS_BY_TAG: Record<string, ZoneKind> = {
  'leisure=playground': createZoneKind('Place de jeux', 'sur les places de jeux'),
  'leisure=paddling_pool': createZoneKind('Pataugeoire', 'dans les pataugeoires'),
  'amenity=school': SCHOOL,
  'amenity=kindergarten': SCHOOL,
  'leisure=schoolyard': SCHOOL,
  'landuse=cemetery': CEMETERY,
  'amenity=grave_yard': CEMETERY,
  'natural=beach': createZoneKind('Plage', 'sur les plages publiques'),
  'amenity=public_bath': BATHS,
  'leisure=swimming_pool': BATHS,
  'leisure=nature_reserve': {
    name: 'Réserve naturelle',
    ruleText:
      'Les chiens sont interdits dans les réserves naturelles, même tenus en laisse, sauf si le plan de gestion du site les admet.',
  },
};

function findByTag<Value>(valuesByTag: Record<string, Value>, tags: Tags): Value | undefined {
  return OSM_CATEGORY_KEYS.map((key) => valuesByTag[`${key}=${tags.get(key)}`]).find(
    (value) => value !== undefined,
  );
}

export function getOsmPlaceCategory(tags: Tags): PlaceCategory | undefined {
  return findByTag(PLACE_CATEGORIES_BY_TAG, tags);
}

export function getOsmZoneKind(tags: Tags): ZoneKind | undefined {
  return findByTag(ZONE_KINDS_BY_TAG, tags);
}

export function hasOsmCategoryColumn(columns: readonly string[]): boolean {
  return columns.some((column) => OSM_CATEGORY_KEYS.includes(column));
}
