import { router } from 'expo-router';
import type { ReactNode } from 'react';

import dogsIllustration from '@assets/illustrations/state-dogs.webp';
import lockedIllustration from '@assets/illustrations/state-locked.webp';
import type { Dog } from '@domain/dogs/dog';

import { EmptyState } from '@/components/ui/EmptyState';
import { useDogMutations } from '@/hooks/dogs/useDogMutations';
import { translate } from '@/locales/translate';

export function HiddenDogState({ dog }: { dog: Dog }): ReactNode {
  const { update } = useDogMutations(dog.ownerId);

  if (dog.isModerated) {
    return (
      <EmptyState
        illustration={lockedIllustration}
        title={translate('dogs.moderatedTitle')}
        message={translate('dogs.moderatedMessage', { name: dog.name })}
        action={{
          label: translate('matches.moderatedAction'),
          variant: 'secondary',
          onPress: () => router.navigate(`/dogs/${dog.id}`),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration={dogsIllustration}
      title={translate('matches.hidden.title', { name: dog.name })}
      message={translate('matches.hidden.message')}
      action={{
        label: translate('matches.hidden.action'),
        icon: 'eye-outline',
        isLoading: update.isPending,
        onPress: () => update.mutate({ dogId: dog.id, changes: { matchable: true } }),
      }}
    />
  );
}
