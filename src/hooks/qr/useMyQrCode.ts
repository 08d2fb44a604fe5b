import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';

import { createQrPayloadContract, QR_LIFETIME_MS } from '@domain/friends/qrCode';

import { callFunction } from '@/services/backend/callFunction';
import { getUserQueryKey } from '@/stores/session';

import { useIsForeground } from '../app/useIsForeground';
import { usePhoneNow } from '../app/useNow';
import { useServices } from '../app/useServices';

/** Leaves a scan of the previous code the time to reach the server. */
const RENEWAL_MARGIN_MS = 10_000;
const RENEWAL_INTERVAL_MS = QR_LIFETIME_MS - RENEWAL_MARGIN_MS;

interface MyQrCode {
  /** Undefined while there is no valid code. */
  code: { payload: string; issuedAt: number; renewalDelayMs: number } | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Requests a code on mount, and a new one before it expires while the screen is visible. */
export function useMyQrCode(userId: string): MyQrCode {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  // A screen that replaces this one mounts before the cache entry expires, and must get its own code.
  const mountId = useId();
  const now = usePhoneNow(1000);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: getUserQueryKey(userId, 'qrCode', mountId),
    queryFn: () => callFunction(backend, createQrPayloadContract, null),
    staleTime: RENEWAL_INTERVAL_MS,
    gcTime: 0,
  });

  // The age is measured on the phone alone, so a wrong clock does not shift the renewal.
  const ageMs = Math.max(0, now - dataUpdatedAt);
  const isRenewalDue = data !== undefined && ageMs >= RENEWAL_INTERVAL_MS && isFocused && isForeground;

  useEffect(() => {
    if (isRenewalDue) {
      void refetch({ cancelRefetch: false });
    }
  }, [isRenewalDue, refetch]);

  if (data === undefined || ageMs >= QR_LIFETIME_MS) {
    return { code: undefined, error, refetch };
  }
  const code = {
    payload: data.payload,
    issuedAt: data.expiresAt - QR_LIFETIME_MS,
    renewalDelayMs: Math.max(0, RENEWAL_INTERVAL_MS - ageMs),
  };
  return { code, error, refetch };
}
