import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
