import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isVisibleForMatching } from '@domain/dogs/dog';

import { CreateDogPrompt } from '@/components/dogs/CreateDogPrompt';
import { ErrorState } from '@/components/ui/ErrorState';
import { requireAccount } from '@/hooks/account/requireAccount';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { useSelectedDog } from '@/hooks/dogs/useSelectedDog';
import { useUser } from '@/stores/session';

import { HiddenDogState } from './HiddenDogState';
import { MatchFilters } from './MatchFilters';
import { MatchList } from './MatchList';
import { MatchSkeleton } from './MatchSkeleton';
import { MatchState } from './MatchState';

export function MatchesPanel(): ReactNode {
  const user = useUser();
  const { data: dogs, error, refetch } = useMyDogs();
  const dog = useSelectedDog();

  function renderState(): ReactNode {
    // A guest who signs in may already have dogs, so the editor does not open by itself afterwards.
    if (user === null) {
      return <CreateDogPrompt onPress={() => requireAccount(() => undefined)} />;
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
