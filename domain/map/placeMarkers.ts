import { cityConfig } from '../cityConfig';
import { getLatitudeScale } from '../geo/coordinates';
import { type ClusterIndex, createClusterIndex, type PinnedPlace } from './clusterIndex';
import type { MapMarker } from './mapFeatures';
import { getDegreesPerPoint, type Viewport } from './viewport';

const MIN_MARKER_SPACING_POINTS = 42;

// Outdoor places have their own index so that ten times as many venues do not absorb their pins.
// The two marker limits leave room for a searched address within a total of 100.
export function createOutdoorIndex(places: readonly PinnedPlace[]): ClusterIndex {
  return createClusterIndex(places, { name: 'outdoor', radiusPoints: 52, maxMarkerCount: 49 });
}

export function createVenueIndex(places: readonly PinnedPlace[]): ClusterIndex {
  return createClusterIndex(places, { name: 'venue', radiusPoints: 104, maxMarkerCount: 50 });
}

/** Moves `marker` directly away from `obstacle` until the two no longer overlap on screen. */
function separateMarker(
  marker: MapMarker,
  obstacle: MapMarker,
  spacingDegrees: number,
  latitudeScale: number,
): MapMarker {
  const east = marker.lon - obstacle.lon;
  const north = (marker.lat - obstacle.lat) / latitudeScale;
  if (east * east + north * north >= spacingDegrees * spacingDegrees) {
    return marker;
  }
  const angle = Math.atan2(north, east);
  return {
    ...marker,
    lon: obstacle.lon + spacingDegrees * Math.cos(angle),
    lat: obstacle.lat + spacingDegrees * Math.sin(angle) * latitudeScale,
  };
}

/** A cluster stands for an area, so a venue cluster is moved off any outdoor marker. Pins never move. */
export function getPlaceMarkers(
  outdoorIndex: ClusterIndex,
  venueIndex: ClusterIndex,
  viewport: Viewport,
): MapMarker[] {
  const spacingDegrees = MIN_MARKER_SPACING_POINTS * getDegreesPerPoint(viewport.zoom);
  const latitudeScale = getLatitudeScale(cityConfig.center.lat);
  const outdoorMarkers = outdoorIndex.getMarkers(viewport);
  const venueMarkers = venueIndex.getMarkers(viewport).map((venueMarker) => {
    let marker = venueMarker;
    if (marker.type === 'cluster') {
      for (const obstacle of outdoorMarkers) {
        marker = separateMarker(marker, obstacle, spacingDegrees, latitudeScale);
      }
    }
    return marker;
  });
  return [...venueMarkers, ...outdoorMarkers];
}
