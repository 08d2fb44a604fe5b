import type { ReactNode } from 'react';

import searchIllustration from '@assets/illustrations/state-search.webp';
import { type Dog, MAX_RADIUS_KM } from '@domain/dogs/dog';

import { formatRadius } from '@/components/dogs/dogTexts';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDogMutations } from '@/hooks/dogs/useDogMutations';
import { translate } from '@/locales/translate';

const WIDER_RADII_KM = [5, 10, MAX_RADIUS_KM];

interface NoMatchStateProps {
  dog: Dog;
  isRefreshing: boolean;
  onRefresh: () => unknown;
}

export function NoMatchState({ dog, isRefreshing, onRefresh }: NoMatchStateProps): ReactNode {
  const { update } = useDogMutations(dog.ownerId);
  const radiusKm = WIDER_RADII_KM.find((widerKm) => widerKm > dog.radiusKm);
  const messageKey = radiusKm === undefined ? 'matches.empty.maxRadiusMessage' : 'matches.empty.message';

  return (
    <EmptyState
      illustration={searchIllustration}
      title={translate('matches.empty.title')}
      message={translate(messageKey, { name: dog.name, radius: formatRadius(dog.radiusKm) })}
      action={
        radiusKm === undefined
          ? {
              label: translate('matches.empty.refresh'),
              icon: 'refresh-outline',
              isLoading: isRefreshing,
              onPress: onRefresh,
            }
          : {
              label: translate('matches.empty.widen', { radius: formatRadius(radiusKm) }),
              icon: 'radar',
              isLoading: update.isPending,
              onPress: () => update.mutate({ dogId: dog.id, changes: { radiusKm } }),
            }
      }
    />
  );
}
