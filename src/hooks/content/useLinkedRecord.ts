import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { documentIdSchema } from '@domain/records/fields';

import type { Backend } from '@/services/backend/backend';

import { useServices } from '../app/useServices';
import type { ContentState } from './useContent';

interface LinkedRecordOptions<Content> {
  collectionName: string;
  /** Comes from a link, so it may be invalid. */
  id: string;
  listedRecords: readonly Content[];
  fetchById: (backend: Backend, id: string) => Promise<Content | null>;
}

export interface LinkedRecord<Content> extends Omit<ContentState<Content>, 'records'> {
  record: Content | null;
}

/** Returns the listed record with this `id`, and fetches it when it is not listed, as after its end. */
export function useLinkedRecord<Content extends { id: string }>({
  collectionName,
  id,
  listedRecords,
  fetchById,
}: LinkedRecordOptions<Content>): LinkedRecord<Content> {
  const { backend } = useServices();
  const listedRecord = listedRecords.find((record) => record.id === id);
  const { data, error, isPending, refetch } = useQuery({
    queryKey: [collectionName, 'byId', id],
    queryFn: () => (documentIdSchema.safeParse(id).success ? fetchById(backend, id) : null),
    enabled: listedRecord === undefined,
    // Keeps the record on screen when it leaves `listedRecords`, until `fetchById` succeeds.
    initialData: listedRecord,
    staleTime: 0,
  });
  const refresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);

  return { record: listedRecord ?? data ?? null, status: isPending ? 'loading' : 'ready', error, refresh };
}
