import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { PlaceDetail } from '@/components/places/PlaceDetail';
import { useWatchPosition } from '@/hooks/location/useWatchPosition';
import { usePlaces } from '@/hooks/places/usePlaces';
import { useRedZones } from '@/hooks/zones/useRedZones';
import { translate } from '@/locales/translate';

export default function PlaceScreen(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const places = usePlaces();
  const zones = useRedZones();
  const place = places.records.find(({ id }) => id === placeId);

  useWatchPosition();

  // Without the zones, a place inside one could be shown as allowing dogs.
  if (place === undefined || zones.status !== 'ready') {
    return (
      <MissingRecordScreen
        content={zones.status === 'ready' ? places : zones}
        title={translate('places.missingTitle')}
        message={translate('places.missingMessage')}
      />
    );
  }
  return <PlaceDetail place={place} enclosingZone={zones.inForceIndex.findZonesAt(place)[0]} />;
}
