import { useMemo } from 'react';

import { filterPlaces } from '@domain/map/placeFilters';
import type { Place } from '@domain/places/place';

import { useMapStore } from '@/stores/map';

import type { ContentState } from '../content/useContent';
import { usePlaces } from '../places/usePlaces';
import { type DatedZone, useRedZones } from '../zones/useRedZones';

const NO_ZONES: DatedZone[] = [];

export interface MapResults extends Omit<ContentState<Place>, 'records'> {
  places: readonly Place[];
  zones: readonly DatedZone[];
}

/** Returns what the map and the list show for the selected chips and filters. */
export function useMapResults(): MapResults {
  const layers = useMapStore((state) => state.layers);
  const filters = useMapStore((state) => state.filters);
  const { records: allPlaces, ...placeState } = usePlaces();
  const { records: zones, inForceIndex, ...zoneState } = useRedZones();

  // A place inside a red zone is left out, and no place is shown until the zones are known.
  const areZonesReady = zoneState.status === 'ready';
  const allowedPlaces = useMemo(
    () => (areZonesReady ? allPlaces.filter((place) => inForceIndex.findZonesAt(place).length === 0) : []),
    [allPlaces, inForceIndex, areZonesReady],
  );
  const places = useMemo(
    () => filterPlaces(allowedPlaces, layers, filters),
    [allowedPlaces, layers, filters],
  );

  return {
    places,
    zones: layers.includes('redZones') ? zones : NO_ZONES,
    status: areZonesReady ? placeState.status : zoneState.status,
    error: zoneState.error ?? placeState.error,
    refresh: () => Promise.all([placeState.refresh(), zoneState.refresh()]),
  };
}
