import { useQuery } from '@tanstack/react-query';

import type { Promotion } from '@domain/promotions/promotion';

import { fetchPromotion } from '@/services/backend/promotions';
import { getPromotionsQuery, storedPromotionsQuery } from '@/services/offers/promotionQueries';

import { useServices } from '../app/useServices';
import type { ContentState } from '../content/useContent';
import { type LinkedRecord, useLinkedRecord } from '../content/useLinkedRecord';

/** Returns the promotions of the last refresh, from the device until the server answers. */
export function usePromotions(): ContentState<Promotion> {
  const { backend } = useServices();
  const { data: serverPromotions, error, refetch } = useQuery(getPromotionsQuery(backend));
  const { data: storedPromotions, isPending: isReadingStorage } = useQuery(storedPromotionsQuery);
  const records = serverPromotions ?? storedPromotions ?? null;

  if (records === null) {
    const status = error === null || isReadingStorage ? 'loading' : 'error';
    return { records: [], status, error, refresh: refetch };
  }
  return { records, status: 'ready', error, refresh: refetch };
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
