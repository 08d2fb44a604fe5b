import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Relations } from '@domain/friends/relations';

import { getRelationsQuery } from '@/stores/networkQueries';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';

/** The signed-in user's relations. For a guest, `data` stays undefined. */
export function useRelations(): UseQueryResult<Relations> {
  return useQuery(getRelationsQuery(useServices().backend, useUser()?.id));
}
