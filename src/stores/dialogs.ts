import { create } from 'zustand';

const useDialogStore = create(() => ({ openCount: 0 }));

export function useHasOpenDialog(): boolean {
  return useDialogStore(({ openCount }) => openCount > 0);
}

/** Counts a dialog as open until the returned function is called. */
export function registerOpenDialog(): () => void {
  useDialogStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useDialogStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
