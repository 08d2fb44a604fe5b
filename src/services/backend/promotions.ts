import { collection, doc, query, where } from 'firebase/firestore/lite';

import { type Promotion, promotionSchema } from '@domain/promotions/promotion';

import type { Backend } from './backend';
import { getErrorCode } from './backendErrors';
import { getEndCutoff } from './endCutoff';
import { fetchRecord, fetchRecords } from './fetchRecords';

/** Includes those that have not started, so that they appear on time without another request. */
export function fetchPromotions({ firestore }: Backend): Promise<Promotion[]> {
  const constraints = [where('active', '==', true), where('endsAt', '>', getEndCutoff())];
  return fetchRecords(query(collection(firestore, 'promotions'), ...constraints), promotionSchema);
}

/** Returns null for an unknown or unpublished promotion, both of which the rules deny to all but editors. */
export async function fetchPromotion({ firestore }: Backend, id: string): Promise<Promotion | null> {
  try {
    const promotion = await fetchRecord(doc(firestore, 'promotions', id), promotionSchema);
    return promotion?.active ? promotion : null;
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') {
      return null;
    }
    throw error;
  }
}
