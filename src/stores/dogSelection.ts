import { create } from 'zustand';

export const useDogSelectionStore = create<{ dogId: string | null }>(() => ({ dogId: null }));

export function selectDog(dogId: string): void {
  useDogSelectionStore.setState({ dogId });
}
