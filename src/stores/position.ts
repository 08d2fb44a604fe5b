import { create } from 'zustand';

import type { Position } from '@domain/geo/position';

/** The device's last known position. It is never stored or sent. */
export const usePositionStore = create<{ position: Position | null }>(() => ({ position: null }));

export function setPosition(position: Position | null): void {
  usePositionStore.setState({ position });
}
