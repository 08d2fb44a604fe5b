import { constants } from 'node:os';

import { serverFailure, stopChildProcesses } from './childProcesses';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/**
 * Runs `main` until it settles, a server exits or a stop signal arrives, then stops every child process
 * and exits. An error is printed as one line.
 */
export function runMain(main: () => Promise<void>): void {
  void Promise.race([waitForStopSignal(), serverFailure, main().then(() => 0)])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      await stopChildProcesses();
      process.exit(exitCode);
    });
}
