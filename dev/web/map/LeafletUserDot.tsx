import { DivIcon, type Map as LeafletMap, Marker } from 'leaflet';
import { useEffect } from 'react';

import type { Coordinates } from '@domain/geo/coordinates';

const USER_DOT_ICON = new DivIcon({
  html: '<div class="map-user-dot" role="img" aria-label="Votre position"></div>',
  className: '',
  iconSize: [48, 48],
});

export function LeafletUserDot({
  map,
  position: { lat, lon },
}: {
  map: LeafletMap;
  position: Coordinates;
}): null {
  useEffect(() => {
    // The tooltip pane is above the markers, so a cluster never hides the dot.
    const options = { icon: USER_DOT_ICON, interactive: false, keyboard: false, pane: 'tooltipPane' };
    const layer = new Marker([lat, lon], options).addTo(map);
    return () => void layer.remove();
  }, [map, lat, lon]);

  return null;
}
