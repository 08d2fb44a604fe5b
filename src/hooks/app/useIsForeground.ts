import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
