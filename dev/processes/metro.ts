import { PORTS } from '../config';
import { runCommand, startServer } from './childProcesses';

export function startPreviewMetro(): Promise<void> {
  return startServer(
    {
      name: 'preview',
      executable: 'expo',
      args: ['start', 'dev/web', '--port', String(PORTS.preview)],
      // A browser has its own debugger, so the React Native debugger is not downloaded.
      environment: { EXPO_UNSTABLE_HEADLESS: '1' },
    },
    {
      readyPattern: /^Waiting on /,
      ignoredPattern: /^(Starting |Logs for |Networking has been|Skipping )|[▓░]/,
    },
  );
}

/** Gives the terminal to Expo's CLI, which prints the QR code and reads its keyboard shortcuts. */
export function runPhoneMetro(): Promise<void> {
  return runCommand({
    name: 'Metro',
    executable: 'expo',
    args: ['start', 'dev/phone', '--port', String(PORTS.metro)],
  });
}
