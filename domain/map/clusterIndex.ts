import Supercluster from 'supercluster';

import type { Place } from '../places/place';
import type { ClusterMarker, MapMarker, PinMarker } from './mapFeatures';
import { type Camera, MAX_ZOOM, MIN_ZOOM, TILE_SIZE, type Viewport } from './viewport';

export type PinnedPlace = Pick<Place, 'id' | 'name' | 'category' | 'lat' | 'lon'>;

/** The camera that splits a cluster, or its places when they stay together at the maximum zoom. */
export type ClusterExpansion = { camera: Camera } | { placeIds: string[] };

export interface ClusterIndex {
  getMarkers(viewport: Viewport): MapMarker[];
  hasCluster(marker: ClusterMarker): boolean;
  expandCluster(marker: ClusterMarker): ClusterExpansion;
}

interface ClusterIndexOptions {
  /** Prefixes cluster ids, which are unique only within one index. */
  name: string;
  radiusPoints: number;
  maxMarkerCount: number;
}

export function arePinsEqual(left: PinnedPlace, right: PinnedPlace): boolean {
  return (
    left.id === right.id &&
    left.lat === right.lat &&
    left.lon === right.lon &&
    left.category === right.category &&
    left.name === right.name
  );
}

function toPinMarker({ id, name, category, lat, lon }: PinnedPlace): PinMarker {
  return { type: 'pin', id, label: name, image: category, lat, lon };
}

export function createClusterIndex(
  places: readonly PinnedPlace[],
  { name, radiusPoints, maxMarkerCount }: ClusterIndexOptions,
): ClusterIndex {
  const idPrefix = `${name}:`;
  const supercluster = new Supercluster<PinMarker, object>({
    radius: radiusPoints,
    extent: TILE_SIZE,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(
    places.map((place) => ({
      type: 'Feature',
      properties: toPinMarker(place),
      geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    })),
  );

  function getMarkers({ bounds, zoom }: Viewport): MapMarker[] {
    const level = Math.min(Math.round(zoom), MAX_ZOOM);
    const features = supercluster.getClusters([bounds.west, bounds.south, bounds.east, bounds.north], level);
    if (features.length > maxMarkerCount && level > MIN_ZOOM) {
      return getMarkers({ bounds, zoom: level - 1 });
    }
    return features.map(({ properties, geometry }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      return 'cluster' in properties
        ? { type: 'cluster', id: idPrefix + properties.cluster_id, count: properties.point_count, lat, lon }
        : properties;
    });
  }

  function expandCluster({ id, lat, lon }: ClusterMarker): ClusterExpansion {
    const clusterId = Number(id.slice(idPrefix.length));
    const zoom = supercluster.getClusterExpansionZoom(clusterId);
    return zoom <= MAX_ZOOM
      ? { camera: { center: { lat, lon }, zoom } }
      : { placeIds: supercluster.getLeaves(clusterId, Infinity).map(({ properties }) => properties.id) };
  }

  return { getMarkers, hasCluster: ({ id }) => id.startsWith(idPrefix), expandCluster };
}
