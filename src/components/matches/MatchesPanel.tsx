import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isVisibleForMatching } from '@domain/dogs/dog';

import { CreateDogPrompt } from '@/components/dogs/CreateDogPrompt';
import { ErrorState } from '@/components/ui/ErrorState';
import { requireAccount } from '@/hooks/account/requireAccount';
import { useServices } from '@/hooks/app/useServices';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { useSelectedDog } from '@/hooks/dogs/useSelectedDog';
import type { Backend } from '@/services/backend/backend';
import { queryClient } from '@/services/queryClient';
import { getDogsQuery } from '@/stores/ownDogs';
import { useSessionStore, useUser } from '@/stores/session';

import { HiddenDogState } from './HiddenDogState';
import { MatchFilters } from './MatchFilters';
import { MatchList } from './MatchList';
import { MatchSkeleton } from './MatchSkeleton';
import { MatchState } from './MatchState';

/** A guest who signs in may turn out to have dogs already. */
async function openFirstDogEditor(backend: Backend): Promise<void> {
  const dogs = await queryClient.fetchQuery(getDogsQuery(backend, useSessionStore.getState().user?.id));
  if (dogs.length === 0) {
    router.navigate('/dogs/new');
  }
}

export function MatchesPanel(): ReactNode {
  const { backend } = useServices();
  const user = useUser();
  const { data: dogs, error, refetch } = useMyDogs();
  const dog = useSelectedDog();

  function renderState(): ReactNode {
    if (user === null) {
      return (
        <CreateDogPrompt
          onPress={() => requireAccount(() => void openFirstDogEditor(backend).catch(console.warn))}
        />
      );
    }
    if (dogs !== undefined) {
      return <CreateDogPrompt onPress={() => router.navigate('/dogs/new')} />;
    }
    return <ErrorState error={error} onRetry={refetch} />;
  }

  if (user !== null && dogs === undefined && error === null) {
    return <MatchSkeleton />;
  }
  if (dogs === undefined || dog === undefined) {
    return <MatchState>{renderState()}</MatchState>;
  }
  return (
    <>
      <MatchFilters dogs={dogs} selectedDog={dog} />
      {isVisibleForMatching(dog) ? (
        <MatchList key={dog.id} dog={dog} />
      ) : (
        <MatchState>
          <HiddenDogState dog={dog} />
        </MatchState>
      )}
    </>
  );
}
