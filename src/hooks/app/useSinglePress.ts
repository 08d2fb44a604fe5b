import { useRef } from 'react';

/** React Query reports a pending mutation from a timer, after the presses that are already queued. */
const REPEAT_DELAY_MS = 50;

/** Returns `onPress`, ignoring the repeats that arrive before the control can render its busy state. */
export function useSinglePress<Args extends unknown[]>(
  onPress: (...args: Args) => void,
): (...args: Args) => void {
  const isLockedRef = useRef(false);
  return (...args) => {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      setTimeout(() => (isLockedRef.current = false), REPEAT_DELAY_MS);
      onPress(...args);
    }
  };
}
