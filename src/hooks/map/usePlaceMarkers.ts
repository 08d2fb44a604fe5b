import { useCallback, useMemo } from 'react';

import { arePinsEqual, type ClusterExpansion } from '@domain/map/clusterIndex';
import type { ClusterMarker, MapMarker } from '@domain/map/mapFeatures';
import { createOutdoorIndex, createVenueIndex, getPlaceMarkers } from '@domain/map/placeMarkers';
import type { Viewport } from '@domain/map/viewport';
import { isVenue, type Place } from '@domain/places/place';

import { useStableList } from '../app/useStableList';

interface PlaceMarkers {
  markers: readonly MapMarker[];
  expandCluster: (marker: ClusterMarker) => ClusterExpansion;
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
    expandCluster: useCallback(
      (marker) => (outdoorIndex.hasCluster(marker) ? outdoorIndex : venueIndex).expandCluster(marker),
      [outdoorIndex, venueIndex],
    ),
  };
}
