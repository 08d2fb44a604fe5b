import { PORTS } from '../config';
import { runCommand, startServer } from './childProcesses';

/** Start-up lines, progress bars, and the warnings about the images of Leaflet's unused controls. */
const PREVIEW_NOISE_PATTERN = /^(Starting |Logs for |Networking has been|Skipping |\|)|[▓░]|leaflet\.css/;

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
      ignoredPattern: PREVIEW_NOISE_PATTERN,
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
