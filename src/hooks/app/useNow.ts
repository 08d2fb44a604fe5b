import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useClockOffset } from './useClockOffset';

/** Like `useNow`, on the phone's clock: for comparison with an instant that `Date.now()` gave. */
export function usePhoneNow(intervalMs: number): number {
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setPhoneNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return phoneNow;
}

/** Returns the server's current instant, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  return usePhoneNow(intervalMs) + useClockOffset();
}
