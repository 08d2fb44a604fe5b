import { Dimensions } from 'react-native';
import { create } from 'zustand';

import { getBounds, getBoundsCenter } from '@domain/geo/coordinates';
import { type MapLayer, NO_FILTERS, type PlaceFilters } from '@domain/map/placeFilters';
import { type Camera, getCameraAboveSheet } from '@domain/map/viewport';
import type { SearchResult } from '@domain/search/searchAddressContract';
import type { RedZone } from '@domain/zones/redZone';

interface MapState {
  mode: 'map' | 'list';
  layers: readonly MapLayer[];
  filters: PlaceFilters;
  /** Pinned on the map, and the origin of the list's distances. */
  searchedAddress: SearchResult | null;
  /** The zone whose sheet is open. */
  selectedZoneId: string | null;
  /** The map moves whenever this changes. */
  requestedCamera: Camera | null;
}

export const useMapStore = create<MapState>(() => ({
  mode: 'map',
  layers: ['parks', 'venues', 'redZones'],
  filters: NO_FILTERS,
  searchedAddress: null,
  selectedZoneId: null,
  requestedCamera: null,
}));

const ADDRESS_ZOOMS: Record<SearchResult['kind'], number> = {
  place: 17,
  street: 16,
  district: 15,
  commune: 14,
};

export function toggleMapMode(): void {
  useMapStore.setState(({ mode }) => ({ mode: mode === 'map' ? 'list' : 'map' }));
}

export function toggleLayer(layer: MapLayer): void {
  useMapStore.setState(({ layers }) => ({
    layers: layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer],
  }));
}

export function updateFilters(changes: Partial<PlaceFilters>): void {
  useMapStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function resetLayersAndFilters(): void {
  const { layers, filters } = useMapStore.getInitialState();
  useMapStore.setState({ layers, filters });
}

export function requestCamera(camera: Camera): void {
  useMapStore.setState({ requestedCamera: camera });
}

export function showAddress(address: SearchResult): void {
  useMapStore.setState({
    searchedAddress: address,
    requestedCamera: { center: address, zoom: ADDRESS_ZOOMS[address.kind] },
  });
}

export function clearAddress(): void {
  useMapStore.setState({ searchedAddress: null });
}

/** Closes the sheet and centres `zone`, which the search bar would otherwise cover. */
export function closeZone(zone: RedZone): void {
  useMapStore.setState(({ requestedCamera }) => ({
    selectedZoneId: null,
    requestedCamera: requestedCamera && {
      ...requestedCamera,
      center: getBoundsCenter(getBounds(zone.polygon)),
    },
  }));
}

/** Moves the map to `zone`, with its layer on and its sheet open. */
export function showZone(zone: RedZone): void {
  useMapStore.setState(({ layers }) => ({
    mode: 'map',
    layers: layers.includes('redZones') ? layers : [...layers, 'redZones'],
    selectedZoneId: zone.id,
    requestedCamera: getCameraAboveSheet(getBounds(zone.polygon), Dimensions.get('window').height),
  }));
}
