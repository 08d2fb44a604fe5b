import { create } from 'zustand';

import { translate } from '@/locales/translate';

import { showErrorToast } from './toast';

/** Below the hour by which a clock that was set by hand misses a change to summer time. */
const MAX_CLOCK_OFFSET_MS = 30 * 60 * 1000;

const useClockStore = create<{ isWrong: boolean }>(() => ({ isWrong: false }));

/** Offers, walks and reminders follow the phone's clock, so the user is told once that it is wrong. */
export function reportClockOffset(clockOffsetMs: number): void {
  const isWrong = Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
  if (isWrong && !useClockStore.getState().isWrong) {
    showErrorToast(translate('signIn.session.wrongClock'));
  }
  useClockStore.setState({ isWrong });
}
