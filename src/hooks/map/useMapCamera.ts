import { type RefObject, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { cityConfig } from '@domain/cityConfig';
import { type Camera, getViewport, NEIGHBOURHOOD_ZOOM, type Viewport } from '@domain/map/viewport';

import type { MapViewHandle } from '@/services/device/mapViewProps';
import { requestCamera, useMapStore } from '@/stores/map';

import { useCityPosition } from '../location/useCityPosition';

const CITY_CAMERA: Camera = { center: cityConfig.center, zoom: NEIGHBOURHOOD_ZOOM };

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: Camera;
  viewport: Viewport;
  setViewport: (viewport: Viewport) => void;
}

/** Starts on the city, then follows camera requests. The first position near the city makes one. */
export function useMapCamera(): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const screenSize = useWindowDimensions();
  const position = useCityPosition();
  const requestedCamera = useMapStore((state) => state.requestedCamera);
  const [viewport, setViewport] = useState(() => getViewport(CITY_CAMERA, screenSize));

  useEffect(() => {
    if (position !== null && requestedCamera === null) {
      requestCamera({ center: position, zoom: NEIGHBOURHOOD_ZOOM });
    }
  }, [position, requestedCamera]);

  useEffect(() => {
    if (requestedCamera !== null) {
      mapRef.current?.animateTo(requestedCamera);
    }
  }, [requestedCamera]);

  return { mapRef, initialCamera: CITY_CAMERA, viewport, setViewport };
}
