import { useQuery } from '@tanstack/react-query';

import type { Promotion } from '@domain/promotions/promotion';

import { fetchPromotion } from '@/services/backend/promotions';
import { getPromotionsQuery } from '@/services/offers/promotionQueries';

import { useServices } from '../app/useServices';
import type { ContentState } from '../content/useContent';
import { type LinkedRecord, useLinkedRecord } from '../content/useLinkedRecord';

/** Returns the promotions of the last refresh, from the device until the server answers. */
export function usePromotions(): ContentState<Promotion> {
  const { backend } = useServices();
  const { data: records, error, isFetching, refetch } = useQuery(getPromotionsQuery(backend));

  if (records === undefined) {
    return { records: [], status: error === null ? 'loading' : 'error', error, refresh: refetch };
  }
  return { records, status: 'ready', error: isFetching ? null : error, refresh: refetch };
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
