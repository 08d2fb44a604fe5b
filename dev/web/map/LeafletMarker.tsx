import { DivIcon, type Map as LeafletMap, Marker } from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@domain/map/mapFeatures';

import { getClusterDiameter, getMarkerLabel } from '@/components/map/markerAppearance';
import type { MapViewProps } from '@/services/device/mapViewProps';

import { toCoordinates } from './toCoordinates';

const PIN_Z_INDEX_OFFSET = 1000;

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress: MapViewProps['onMarkerPress'];
  onDragEnd: MapViewProps['onMarkerDragEnd'];
}

export function LeafletMarker({ map, marker, onPress, onDragEnd }: LeafletMarkerProps): ReactNode {
  const [container] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => onPress?.(marker));
  const reportDragEnd = useEffectEvent((layer: Marker) =>
    onDragEnd?.(marker, toCoordinates(layer.getLatLng())),
  );
  const { lat, lon, type } = marker;
  const isDraggable = marker.type === 'pin' && marker.isDraggable === true;

  useEffect(() => {
    const layer = new Marker([lat, lon], {
      icon: new DivIcon({ html: container, className: '', iconSize: [0, 0] }),
      draggable: isDraggable,
      keyboard: false,
      zIndexOffset: type === 'pin' ? PIN_Z_INDEX_OFFSET : 0,
    });
    layer.on({ click: () => reportPress(), dragend: () => reportDragEnd(layer) }).addTo(map);
    return () => void layer.remove();
  }, [map, container, lat, lon, type, isDraggable]);

  return createPortal(
    <button className="map-marker" aria-label={getMarkerLabel(marker)}>
      {marker.type === 'pin' ? (
        // Metro serves a browser only the 1x variant of an asset, so public/pins links to the app's files.
        <img src={`/pins/${marker.image}@3x.png`} alt="" draggable={false} />
      ) : (
        <span className="map-cluster" style={{ width: getClusterDiameter(marker.count) }}>
          {marker.count}
        </span>
      )}
    </button>,
    container,
  );
}
