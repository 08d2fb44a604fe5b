import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type Dog, isVisibleForMatching } from '@domain/dogs/dog';
import type { Match, MatchPage } from '@domain/matches/matchContracts';

import { fetchMatchPage } from '@/services/matches/fetchMatchPage';
import { getUserQueryKey } from '@/stores/session';

import { useServices } from '../app/useServices';

/** A dog whose score changed between two requests can be in both pages. */
function selectMatches({ pages }: InfiniteData<MatchPage>): Match[] {
  const matches = pages.flatMap((page) => page.matches);
  return [...new Map(matches.map((match) => [match.dogId, match])).values()];
}

/** The matches loaded so far for `dog`. The key holds the whole dog, so an edit starts a new ranking. */
export function useMatches(dog: Dog | undefined): UseInfiniteQueryResult<Match[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: getUserQueryKey(dog?.ownerId, 'matches', dog),
    queryFn:
      dog && isVisibleForMatching(dog)
        ? ({ pageParam }) => fetchMatchPage(services, dog, pageParam)
        : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }: MatchPage) => nextCursor,
    select: selectMatches,
  });
}
