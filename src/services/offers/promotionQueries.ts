import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { type Promotion, promotionSchema } from '@domain/promotions/promotion';

import type { Backend } from '../backend/backend';
import { fetchPromotions } from '../backend/promotions';
import { fetchWithStoredCopy } from '../storage/fetchWithStoredCopy';
import { defineStoredValue } from '../storage/storedValue';

/** The rules hide unpublished promotions, so the content cache's query for changes cannot serve them. */
const storedPromotions = defineStoredValue('promotions', 1, z.array(promotionSchema));

export function getPromotionsQuery(backend: Backend): UseQueryOptions<Promotion[]> {
  return queryOptions<Promotion[]>({
    queryKey: ['promotions', 'list'],
    queryFn: (context) => fetchWithStoredCopy(context, storedPromotions, () => fetchPromotions(backend)),
  });
}
