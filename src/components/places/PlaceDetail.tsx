import type { ReactNode } from 'react';

import { isVenue, type Place } from '@domain/places/place';
import type { RedZone } from '@domain/zones/redZone';

import { Button } from '@/components/ui/Button';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { shareText } from '@/hooks/app/shareText';
import { getShareableMapUrl, openDirections } from '@/hooks/map/directions';
import { translate } from '@/locales/translate';

import { AccessRules } from './AccessRules';
import { PlaceCover } from './PlaceCover';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHeading } from './PlaceHeading';
import { PolicyBlock } from './PolicyBlock';

interface PlaceDetailProps {
  place: Place;
  /** The red zone in force that contains the place. Its ban replaces the place's own rules. */
  enclosingZone: RedZone | undefined;
}

function sharePlace(place: Place): void {
  shareText([place.name, place.address, getShareableMapUrl(place)].filter(Boolean).join('\n'));
}

export function PlaceDetail({ place, enclosingZone }: PlaceDetailProps): ReactNode {
  const isAllowed = enclosingZone === undefined;
  return (
    <CoverScreen
      title={place.name}
      cover={<PlaceCover place={place} />}
      headerAction={
        <IconButton
          icon="share-outline"
          label={translate('common.share')}
          variant="surface"
          onPress={() => sharePlace(place)}
        />
      }
      footer={
        <Button
          label={translate('common.navigate')}
          icon="navigate-outline"
          onPress={() => openDirections(place)}
        />
      }
    >
      <PlaceHeading place={place} />
      {!isAllowed && (
        <Notice
          icon="ban-outline"
          tone="red"
          title={translate('places.insideRedZone', { zone: enclosingZone.name })}
          message={enclosingZone.ruleText}
        />
      )}
      {isAllowed && (isVenue(place) ? <PolicyBlock policy={place.policy} /> : <AccessRules place={place} />)}
      <PlaceFacts place={place} />
    </CoverScreen>
  );
}
