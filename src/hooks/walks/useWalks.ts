import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getWalkStatus, hasWalkEnded, type Walk, type WalkStatus } from '@domain/walks/walk';

import { getWalksQuery } from '@/stores/networkQueries';
import { useUser } from '@/stores/session';

import { useNow } from '../app/useNow';
import { useServices } from '../app/useServices';
import { useStableList } from '../app/useStableList';

const END_CHECK_INTERVAL_MS = 60_000;

export type UserWalk = Walk & { status: WalkStatus };

interface WalksState {
  /** Soonest first. Undefined for a guest and until the first load succeeds. */
  data: readonly UserWalk[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The walks that the signed-in user hosts or is invited to, and that have not ended. */
export function useWalks(): WalksState {
  const userId = useUser()?.id;
  const { data, error, refetch } = useQuery(getWalksQuery(useServices().backend, userId));
  const now = useNow(END_CHECK_INTERVAL_MS);

  const upcomingWalks = useStableList(data?.filter((walk) => !hasWalkEnded(walk, now)) ?? [], Object.is);
  const userWalks = useMemo(
    () => upcomingWalks.map((walk) => ({ ...walk, status: getWalkStatus(walk, userId) })),
    [upcomingWalks, userId],
  );
  return { data: data && userWalks, error, refetch };
}
