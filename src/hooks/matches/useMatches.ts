import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type Dog, isVisibleForMatching } from '@domain/dogs/dog';
import type { Match, MatchPage } from '@domain/matches/matchContracts';

import { getRefusalReason } from '@/services/backend/backendErrors';
import { fetchMatchPage } from '@/services/matches/fetchMatchPage';
import { getDogsQueryKey } from '@/stores/ownDogs';
import { getUserQueryKey } from '@/stores/session';

import { useServices } from '../app/useServices';

/** These mean that an editor or another device has changed the dog since it was loaded. */
const STALE_DOG_REASONS = ['dogHidden', 'dogNotFound'];

/** A dog whose score changed between two requests can be in both pages. */
function selectMatches({ pages }: InfiniteData<MatchPage>): Match[] {
  const matches = pages.flatMap((page) => page.matches);
  return [...new Map(matches.map((match) => [match.dogId, match])).values()];
}

/** The matches loaded so far for `dog`. The key holds the whole dog, so an edit starts a new ranking. */
export function useMatches(dog: Dog | undefined): UseInfiniteQueryResult<Match[]> {
  const services = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  async function fetchPage(visibleDog: Dog, cursor: string | null): Promise<MatchPage> {
    try {
      return await fetchMatchPage(services, visibleDog, cursor);
    } catch (error) {
      if (STALE_DOG_REASONS.includes(getRefusalReason(error) ?? '')) {
        await queryClient.invalidateQueries({ queryKey: getDogsQueryKey(visibleDog.ownerId) });
      }
      throw error;
    }
  }

  return useInfiniteQuery({
    queryKey: getUserQueryKey(dog?.ownerId, 'matches', dog),
    queryFn: dog && isVisibleForMatching(dog) ? ({ pageParam }) => fetchPage(dog, pageParam) : skipToken,
    // A fetch stores the phone's position, and the tab stays mounted while the user is on another screen.
    enabled: isFocused,
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }: MatchPage) => nextCursor,
    select: selectMatches,
  });
}
