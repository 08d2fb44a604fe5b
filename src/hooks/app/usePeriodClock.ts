import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getNextBoundary, type Period } from '@domain/time/period';

import { getServerNow } from '@/services/serverClock';

import { useClockOffset } from './useClockOffset';

/** Keeps day counts current, and the delay below the 32-bit limit of `setTimeout`. */
const MAX_DELAY_MS = 60_000;

/** Returns the server's current instant, updated when one of `periods` starts or ends, and on foreground. */
export function usePeriodClock(periods: readonly Period[]): number {
  const [phoneNow, setPhoneNow] = useState(Date.now);
  const now = phoneNow + useClockOffset();
  const nextBoundary = getNextBoundary(periods, now);

  useEffect(() => {
    const updateNow = (): void => setPhoneNow(Date.now());
    const timer = setTimeout(updateNow, Math.min(nextBoundary - getServerNow(), MAX_DELAY_MS));
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [nextBoundary, now]);

  return now;
}
