import { act, fireEvent, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import { withTimeout } from '@/services/withTimeout';

import { advanceTime } from '../app/renderApp';

export const TIMEOUT_MS = 1000;

/** The phone cannot tell a lost request from a lost response, so a retry must be the same request. */
export function dropConnection() {
  return Promise.reject(new FunctionsError('internal'));
}

export function hangUntilTimeout() {
  return withTimeout(new Promise(() => undefined), TIMEOUT_MS);
}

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
