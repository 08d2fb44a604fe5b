import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Block } from '@domain/friends/block';

import { fetchBlocks } from '@/services/friends/friendRecords';
import { getUserQueryKey, useUser } from '@/stores/session';

import { useServices } from '../app/useServices';

export function useBlocks(): UseQueryResult<Block[]> {
  const { backend } = useServices();
  const user = useUser();
  return useQuery({
    queryKey: getUserQueryKey(user?.id, 'blocks'),
    queryFn: user ? () => fetchBlocks(backend, user.id) : skipToken,
  });
}
