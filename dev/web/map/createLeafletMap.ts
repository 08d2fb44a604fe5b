import { Map as LeafletMap, TileLayer } from 'leaflet';

import { type Camera, MAX_ZOOM, MIN_ZOOM, type Viewport } from '@domain/map/viewport';

import { motion } from '@/theme/theme';

import { getTileUrlTemplate } from '../../config';

export function createLeafletMap(container: HTMLElement, { center, zoom }: Camera): LeafletMap {
  return new LeafletMap(container, {
    center: [center.lat, center.lon],
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    keyboard: false,
    fadeAnimation: false,
    // Leaflet would also follow the window while the map's screen is hidden and measures zero.
    trackResize: false,
    layers: [new TileLayer(getTileUrlTemplate(location.hostname))],
  });
}

export function readViewport(map: LeafletMap): Viewport {
  const bounds = map.getBounds();
  return {
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
    zoom: map.getZoom(),
  };
}

export function moveCamera(map: LeafletMap, { center, zoom }: Camera): void {
  // The animation divides by the map's size, which is zero if it mounted on a hidden screen.
  const animate = map.getSize().x > 0;
  map.flyTo([center.lat, center.lon], Math.min(zoom, MAX_ZOOM), { animate, duration: motion.slowMs / 1000 });
}
