import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Match } from '@domain/matches/matchContracts';

import { MissingDogScreen } from '@/components/dogs/MissingDogScreen';
import { MatchDetail } from '@/components/matches/MatchDetail';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { useSelectedDog } from '@/hooks/dogs/useSelectedDog';
import { useMatches } from '@/hooks/matches/useMatches';
import { translate } from '@/locales/translate';

export default function MatchScreen(): ReactNode {
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  const dogsQuery = useMyDogs();
  const dog = useSelectedDog();
  const matchesQuery = useMatches(dog);
  // Accepting the owner's request removes the dog from the matches, but not from this screen.
  const [match, setMatch] = useState<Match>();
  const listedMatch = matchesQuery.data?.find((candidate) => candidate.dogId === dogId);
  if (listedMatch !== undefined && listedMatch !== match) {
    setMatch(listedMatch);
  }

  if (dog === undefined || match?.dogId !== dogId) {
    return (
      <MissingDogScreen
        query={dog ? matchesQuery : dogsQuery}
        message={translate('matches.detail.missing')}
      />
    );
  }
  return <MatchDetail dog={dog} match={match} />;
}
