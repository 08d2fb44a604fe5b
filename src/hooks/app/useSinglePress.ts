import { useRef } from 'react';

/** React Query reports a pending mutation from a timer, after the presses that are already queued. */
const REPEAT_DELAY_MS = 50;

/** Returns `onPress`, ignoring the repeats that arrive within `repeatDelayMs`, by default before a busy state can render. */
export function useSinglePress<Args extends unknown[]>(
  onPress: (...args: Args) => void,
  repeatDelayMs = REPEAT_DELAY_MS,
): (...args: Args) => void {
  const isLockedRef = useRef(false);
  return (...args) => {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      setTimeout(() => (isLockedRef.current = false), repeatDelayMs);
      onPress(...args);
    }
  };
}
