import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the current instant, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
