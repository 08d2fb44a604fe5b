import { act, fireEvent, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import { withTimeout } from '@/services/withTimeout';

import { advanceTime } from './renderApp';

export const FAULT_TIMEOUT_MS = 1000;

export function dropConnection() {
  return Promise.reject(new FunctionsError('internal'));
}

export function hangUntilTimeout() {
  return withTimeout(new Promise(() => undefined), FAULT_TIMEOUT_MS);
}

/** Rows for `it.each`. Each request has failed once `FAULT_TIMEOUT_MS` has passed. */
export const CONNECTION_FAULTS = [
  ['drops', dropConnection],
  ['hangs', hangUntilTimeout],
];

/** Presses with no render in between, as when the taps queue up behind a busy thread. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  const event = { nativeEvent: {}, stopPropagation: () => undefined };
  act(() => {
    fireEvent.press(button, event);
    fireEvent.press(button, event);
  });
  await advanceTime();
}
