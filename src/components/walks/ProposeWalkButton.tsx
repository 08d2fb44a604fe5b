import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Place } from '@domain/places/place';
import { isWalkPlace } from '@domain/walks/walkPlace';

import { Button } from '@/components/ui/Button';
import { requireAccount } from '@/hooks/account/requireAccount';
import { useRedZones } from '@/hooks/zones/useRedZones';
import { translate } from '@/locales/translate';

/** Renders nothing for a venue, or for a place inside a red zone in force. */
export function ProposeWalkButton({ place }: { place: Place }): ReactNode {
  const { inForceIndex } = useRedZones();
  if (!isWalkPlace(place) || inForceIndex.findZonesAt(place).length > 0) {
    return null;
  }
  return (
    <Button
      label={translate('walks.proposeWalk')}
      icon="footsteps-outline"
      variant="secondary"
      onPress={() =>
        requireAccount(() => router.navigate({ pathname: '/walks/new', params: { placeId: place.id } }))
      }
    />
  );
}
