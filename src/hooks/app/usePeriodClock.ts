import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getNextBoundary, type Period } from '@domain/time/period';

/** Keeps day counts current, and the delay below the 32-bit limit of `setTimeout`. */
const MAX_DELAY_MS = 60_000;

/** Returns the current instant, updated exactly when one of `periods` starts or ends, and on foreground. */
export function usePeriodClock(periods: readonly Period[]): number {
  const [now, setNow] = useState(Date.now);
  const nextBoundary = getNextBoundary(periods, now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setTimeout(updateNow, Math.min(nextBoundary - Date.now(), MAX_DELAY_MS));
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [nextBoundary, now]);

  return now;
}
