import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isWalkPlace } from '@domain/walks/walkPlace';

import { NoFriendsState } from '@/components/friends/NoFriendsState';
import { SignedOutScreen } from '@/components/friends/SignedOutScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { WalkForm } from '@/components/walks/WalkForm';
import { useNetwork } from '@/hooks/friends/useNetwork';
import { usePlaces } from '@/hooks/places/usePlaces';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function NewWalkScreen(): ReactNode {
  const { placeId, friendId } = useLocalSearchParams<{ placeId?: string; friendId?: string }>();
  const user = useUser();
  const { data: network, error, isFetching, refetch } = useNetwork();
  const places = usePlaces();
  const isPlaceLoading = placeId !== undefined && places.status === 'loading';

  if (user === null) {
    return <SignedOutScreen />;
  }
  if (network !== undefined && network.friends.length > 0 && !isPlaceLoading) {
    return (
      <WalkForm
        friends={network.friends}
        initialPlace={places.records.find((place) => place.id === placeId && isWalkPlace(place)) ?? null}
        initialInviteeIds={friendId === undefined ? [] : [friendId]}
      />
    );
  }

  function renderState(): ReactNode {
    if (isFetching || isPlaceLoading) {
      return <Skeleton cardHeight={64} count={4} />;
    }
    if (network === undefined) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return <NoFriendsState title={translate('walks.form.noFriendsTitle')} />;
  }

  return <Screen title={translate('walks.proposeWalk')}>{renderState()}</Screen>;
}
