import { useQuery } from '@tanstack/react-query';

import type { Promotion } from '@domain/promotions/promotion';

import { fetchPromotion, fetchPromotions } from '@/services/backend/promotions';

import { useServices } from '../app/useServices';
import type { ContentState } from '../content/useContent';
import { type LinkedRecord, useLinkedRecord } from '../content/useLinkedRecord';

/** Returns the published promotions that had not ended at the last refresh. */
export function usePromotions(): ContentState<Promotion> {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['promotions', 'list'],
    queryFn: () => fetchPromotions(backend),
  });

  if (data === undefined) {
    return { records: [], status: error === null ? 'loading' : 'error', error, refresh: refetch };
  }
  return { records: data, status: 'ready', error, refresh: refetch };
}

export function usePromotion(id: string): LinkedRecord<Promotion> {
  const { records } = usePromotions();
  return useLinkedRecord({
    collectionName: 'promotions',
    id,
    listedRecords: records,
    fetchById: fetchPromotion,
  });
}
