import type { DogSize } from '../dogs/dogSize';
import { isSizeAccepted, isVenue, type Place, type PlaceCategory } from '../places/place';

export const MAP_LAYERS = ['parks', 'beaches', 'venues', 'redZones'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

const CATEGORY_LAYERS: Record<PlaceCategory, MapLayer> = {
  park: 'parks',
  offleash: 'parks',
  beach: 'beaches',
  restaurant: 'venues',
  bar: 'venues',
};

export interface PlaceFilters {
  requiresInside: boolean;
  requiresWaterBowl: boolean;
  dogSize: DogSize | null;
  requiresFence: boolean;
}

export const NO_FILTERS: PlaceFilters = {
  requiresInside: false,
  requiresWaterBowl: false,
  dogSize: null,
  requiresFence: false,
};

export function countActiveFilters(filters: PlaceFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

/** A venue whose policy is unknown matches only while no venue filter is set. */
function matchesVenueFilters(
  { policy }: Place,
  { requiresInside, requiresWaterBowl, dogSize }: PlaceFilters,
): boolean {
  return (
    (!requiresInside || policy?.inside === true) &&
    (!requiresWaterBowl || policy?.waterBowl === true) &&
    (dogSize === null || (policy !== null && isSizeAccepted(policy, dogSize)))
  );
}

/** Each filter narrows only the layer that it is about: the fence filter hides no restaurant. */
export function filterPlaces(
  places: readonly Place[],
  layers: readonly MapLayer[],
  filters: PlaceFilters,
): Place[] {
  return places.filter((place) => {
    const layer = CATEGORY_LAYERS[place.category];
    if (!layers.includes(layer)) {
      return false;
    }
    if (isVenue(place)) {
      return matchesVenueFilters(place, filters);
    }
    return layer !== 'parks' || !filters.requiresFence || place.isFenced === true;
  });
}
