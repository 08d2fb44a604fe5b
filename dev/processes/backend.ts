import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { searchAddressContract } from '../../domain/search/searchAddressContract';
import { CONTACT_EMAIL, getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../config';
import { type Command, createScriptCommand, ROOT_DIRECTORY, runCommand, startServer } from './childProcesses';
import { assertExecutableRuns, assertPortsAreFree } from './prerequisites';

/** The emulator starts one process of about 150 MB for each function, and another for each concurrent call. */
const MAX_CONCURRENT_CALL_COUNT = 4;

/** The functions behind the first screens. Any other takes a few seconds on its first call. */
const WARMED_FUNCTION_NAMES = [
  'listReviews',
  'getServerTime',
  'listRelations',
  'listNetwork',
  'computeMatches',
];

/** Progress lines, the table of ports and start-up notices. Errors and the functions' own logs remain. */
const EMULATOR_NOISE_PATTERN = new RegExp(
  [
    '^(i |✔ |[┌│├└ ]|Serving at port|Issues\\?)',
    'callable-request-verification',
    'not currently authenticated|MOTD|Emulator UI|Env variable override|are not running, calls to these',
    'requested "node" version|drop support for Java',
  ].join('|'),
);

function createBuildCommand(esbuildArgs: string[]): Command {
  return {
    name: 'esbuild',
    executable: 'npm',
    args: ['run', 'build', '--silent', '--workspace=functions', '--', ...esbuildArgs],
  };
}

/** The emulator reads the functions' parameters from these two files, and prompts for any that is missing. */
async function writeFunctionParameters(publicHost: string): Promise<void> {
  await writeFile(
    path.join(ROOT_DIRECTORY, 'functions/.env.local'),
    [
      `MAIL_FROM="Cabot <${CONTACT_EMAIL}>"`,
      `CONTACT_EMAIL=${CONTACT_EMAIL}`,
      `PUBLIC_FUNCTIONS_URL=${getFunctionsUrl(publicHost)}`,
      `APP_LINK_BASE=http://localhost:${PORTS.preview}/`,
    ].join('\n'),
  );
  await writeFile(
    path.join(ROOT_DIRECTORY, 'functions/.secret.local'),
    `SMTP_URL=smtp://${LOOPBACK_HOST}:${PORTS.smtp}\n`,
  );
}

function startInbox(): Promise<void> {
  const args = [`--smtp=${PORTS.smtp}`, `--ip=${LOOPBACK_HOST}`, `--web=${PORTS.inbox}`];
  return startServer(
    { name: 'inbox', executable: 'maildev', args },
    { readyPattern: /Press Ctrl\+C/, ignoredPattern: /^(MailDev| |Received SIGTERM|Shutdown)| Received: / },
  );
}

function startFirebaseEmulators(): Promise<void> {
  return startServer(
    {
      name: 'firebase',
      executable: 'firebase',
      args: ['emulators:start', '--only=auth,firestore,functions', `--project=${PROJECT_ID}`],
      environment: {
        // The default of 10 seconds is too short while Metro bundles on the same cores.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_CALL_COUNT),
      },
    },
    { readyPattern: /All emulators ready/, ignoredPattern: EMULATOR_NOISE_PATTERN },
  );
}

/** Starts the Auth, Firestore and Functions emulators, with an empty database, and the mail inbox. E-mails link to `publicHost`. */
export async function startEmulators(publicHost: string = LOOPBACK_HOST): Promise<void> {
  await assertPortsAreFree(['auth', 'firestore', 'functions', 'smtp', 'inbox']);
  await assertExecutableRuns(
    'java',
    ['-version'],
    'install Java 17 or later, which the Firestore emulator needs.',
  );
  await assertExecutableRuns(
    'firebase',
    ['--version'],
    'install it with "npm install -g firebase-tools@14".',
  );
  await Promise.all([writeFunctionParameters(publicHost), runCommand(createBuildCommand([]))]);
  await Promise.all([startFirebaseEmulators(), startInbox()]);
}

/** Rebuilds the functions on each change. The emulator then reloads them. */
export function watchFunctions(): Promise<void> {
  return startServer(createBuildCommand(['--watch=forever', '--log-level=info']), {
    readyPattern: /watching for changes/,
  });
}

/** The query builds the search index. The other functions reject it, but their process has started. */
async function warmUpFunctions(): Promise<void> {
  await Promise.all(
    [searchAddressContract.name, ...WARMED_FUNCTION_NAMES].map((name) =>
      fetch(`${getFunctionsUrl(LOOPBACK_HOST)}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { query: 'parc' } }),
      }),
    ),
  );
}

/** Starts the app's servers: the emulators with the demo city, the inbox and the tile server. */
export async function startDemoBackend(publicHost: string): Promise<void> {
  await assertPortsAreFree(['tiles']);
  await startEmulators(publicHost);
  await Promise.all([
    startServer(createScriptCommand('tiles', 'dev/tiles/run.ts'), { readyPattern: /^Serving tiles/ }),
    runCommand(createScriptCommand('seed', 'dev/seed/run.ts')),
  ]);
  await warmUpFunctions();
}
