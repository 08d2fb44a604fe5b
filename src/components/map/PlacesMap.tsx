import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import type { MapMarker, PinMarker } from '@domain/map/mapFeatures';
import { getVisibleZones } from '@domain/map/visibleZones';
import type { SearchResult } from '@domain/search/searchAddressContract';
import { createZoneIndex } from '@domain/zones/zoneIndex';

import { PlaceRow } from '@/components/places/PlaceRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/app/useServices';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import type { MapResults } from '@/hooks/map/useMapResults';
import { usePlaceMarkers } from '@/hooks/map/usePlaceMarkers';
import { translate } from '@/locales/translate';
import { requestCamera, showZone, useMapStore } from '@/stores/map';
import { usePositionStore } from '@/stores/position';

function toAddressMarker({ label, lat, lon }: SearchResult): PinMarker {
  return { type: 'pin', id: 'searched:address', image: 'address', label, lat, lon };
}

export function PlacesMap({ places, zones }: Pick<MapResults, 'places' | 'zones'>): ReactNode {
  const { MapView } = useServices();
  const bottomInset = useTabBarInset();
  const position = usePositionStore((state) => state.position);
  const searchedAddress = useMapStore((state) => state.searchedAddress);
  const { mapRef, initialCamera, viewport, setViewport } = useMapCamera();
  const { markers: placeMarkers, expandMarker } = usePlaceMarkers(places, viewport);
  const [listedPlaceIds, setListedPlaceIds] = useState<string[] | null>(null);

  const zoneIndex = useMemo(() => createZoneIndex(zones), [zones]);
  const polygons = useMemo(() => getVisibleZones(zoneIndex, viewport), [zoneIndex, viewport]);
  const markers = useMemo(
    () => (searchedAddress === null ? placeMarkers : [...placeMarkers, toAddressMarker(searchedAddress)]),
    [placeMarkers, searchedAddress],
  );

  const handleMarkerPress = useCallback(
    (marker: MapMarker) => {
      const expansion = expandMarker(marker);
      if ('camera' in expansion) {
        requestCamera(expansion.camera);
      } else if (expansion.placeIds.length === 1) {
        router.navigate(`/places/${expansion.placeIds[0]}`);
      } else if (expansion.placeIds.length > 1) {
        setListedPlaceIds(expansion.placeIds);
      }
    },
    [expandMarker],
  );

  const handlePolygonPress = useCallback(
    (zoneId: string) => {
      const zone = zones.find(({ id }) => id === zoneId);
      if (zone !== undefined) {
        showZone(zone);
      }
    },
    [zones],
  );

  return (
    <>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        polygons={polygons}
        userPosition={position}
        bottomInset={bottomInset}
        onViewportChange={setViewport}
        onMarkerPress={handleMarkerPress}
        onPolygonPress={handlePolygonPress}
      />
      {listedPlaceIds !== null && (
        <Sheet
          title={translate('map.placesHere', { count: listedPlaceIds.length })}
          onClose={() => setListedPlaceIds(null)}
        >
          {places
            .filter(({ id }) => listedPlaceIds.includes(id))
            .map((place) => (
              <PlaceRow key={place.id} place={place} />
            ))}
        </Sheet>
      )}
    </>
  );
}
