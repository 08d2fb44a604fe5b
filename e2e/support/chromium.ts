import which from 'which';

function findChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install Chromium, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns Playwright's `launchOptions`. `extraArgs` are added to the command line, e.g. for a fake camera. */
export function getLaunchOptions(extraArgs = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...extraArgs,
    ],
  };
}
