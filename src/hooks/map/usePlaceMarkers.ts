import { useCallback, useMemo } from 'react';

import { getDistanceMeters } from '@domain/geo/coordinates';
import { arePinsEqual, type ClusterExpansion } from '@domain/map/clusterIndex';
import type { MapMarker } from '@domain/map/mapFeatures';
import { createOutdoorIndex, createVenueIndex, getPlaceMarkers } from '@domain/map/placeMarkers';
import type { Viewport } from '@domain/map/viewport';
import { isVenue, type Place } from '@domain/places/place';

import { useStableList } from '../app/useStableList';

const SAME_ADDRESS_METERS = 6;

interface PlaceMarkers {
  markers: readonly MapMarker[];
  /** Returns what a tap on `marker` leads to. */
  expandMarker: (marker: MapMarker) => ClusterExpansion;
}

/** Rebuilds a cluster index only when one of its pins changes, and not for a new rating. */
export function usePlaceMarkers(places: readonly Place[], viewport: Viewport): PlaceMarkers {
  const outdoorPins = useStableList(
    useMemo(() => places.filter((place) => !isVenue(place)), [places]),
    arePinsEqual,
  );
  const venuePins = useStableList(
    useMemo(() => places.filter(isVenue), [places]),
    arePinsEqual,
  );
  const outdoorIndex = useMemo(() => createOutdoorIndex(outdoorPins), [outdoorPins]);
  const venueIndex = useMemo(() => createVenueIndex(venuePins), [venuePins]);

  return {
    markers: useMemo(
      () => getPlaceMarkers(outdoorIndex, venueIndex, viewport),
      [outdoorIndex, venueIndex, viewport],
    ),
    expandMarker: useCallback(
      (marker) => {
        if (marker.type === 'cluster') {
          return (outdoorIndex.hasCluster(marker) ? outdoorIndex : venueIndex).expandCluster(marker);
        }
        // The two indexes never merge their pins, so a park and a venue can be drawn on top of each other.
        const pins = [...outdoorPins, ...venuePins];
        return {
          placeIds: pins
            .filter((pin) => getDistanceMeters(pin, marker) < SAME_ADDRESS_METERS)
            .map(({ id }) => id),
        };
      },
      [outdoorPins, venuePins, outdoorIndex, venueIndex],
    ),
  };
}
