import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Contact } from '@domain/friends/network';

import type { Backend } from '@/services/backend/backend';
import { fetchScannerId } from '@/services/friends/friendRecords';
import { queryClient } from '@/services/queryClient';
import { getNetworkQuery, invalidateUserQueries } from '@/stores/networkQueries';
import { getUserQueryKey } from '@/stores/session';

import { useServices } from '../app/useServices';

const POLL_INTERVAL_MS = 3000;

async function fetchScanner(backend: Backend, userId: string, sinceAt: number): Promise<Contact | null> {
  const scannerId = await fetchScannerId(backend, userId, sinceAt);
  if (scannerId === null) {
    return null;
  }
  await invalidateUserQueries(userId, ['network', 'matches']);
  const { friends } = await queryClient.fetchQuery(getNetworkQuery(backend, userId));
  return friends.find((friend) => friend.userId === scannerId) ?? null;
}

/** Polls, while the screen is visible, until someone scans a code of `userId`, and returns that new friend. */
export function useScannedBy(userId: string, codeIssuedAt: number | undefined): Contact | null {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  // The first code sets the start, so that a scan just before a renewal is not missed.
  const [sinceAt, setSinceAt] = useState(codeIssuedAt);
  if (sinceAt === undefined && codeIssuedAt !== undefined) {
    setSinceAt(codeIssuedAt);
  }

  const { data } = useQuery({
    queryKey: getUserQueryKey(userId, 'qrScanner', sinceAt),
    queryFn: sinceAt === undefined ? skipToken : () => fetchScanner(backend, userId, sinceAt),
    enabled: ({ state }) => isFocused && !state.data,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return data ?? null;
}
