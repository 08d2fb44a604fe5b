import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Keeps Expo's CLI from calling its API, and Google's libraries from probing a metadata server. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', METADATA_SERVER_DETECTION: 'none' };

export interface Command {
  /** Prefixes the output of a server, and names the command in error messages. */
  name: string;
  executable: string;
  args: string[];
  environment?: Record<string, string>;
}

interface ServerOptions {
  /** Matches the output line that the server prints once it accepts requests. */
  readyPattern: RegExp;
  /** Matches the output lines that are not printed. */
  ignoredPattern?: RegExp;
}

const stopFunctions = new Map<ChildProcess, () => void>();
let rejectServerFailure: (error: Error) => void;

/** Rejects as soon as any server exits. */
export const serverFailure = new Promise<never>((_resolve, reject) => {
  rejectServerFailure = reject;
});

export function createScriptCommand(name: string, scriptPath: string, args: string[] = []): Command {
  return { name, executable: process.execPath, args: ['--import', 'tsx', scriptPath, ...args] };
}

function spawnCommand({ executable, args, environment }: Command, isServer: boolean): ChildProcess {
  const child = spawn(executable, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: isServer ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    // In its own process group a server receives exactly one signal, ours. After a second signal the
    // Firebase CLI exits without stopping Java.
    detached: isServer,
  });
  const { pid } = child;
  if (pid !== undefined) {
    stopFunctions.set(child, () => process.kill(isServer ? -pid : pid, 'SIGTERM'));
    child.once('exit', () => stopFunctions.delete(child));
  }
  return child;
}

/** Runs `command` on the terminal until it exits, and rejects unless its exit code is 0. */
export async function runCommand(command: Command): Promise<void> {
  const child = spawnCommand(command, false);
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`${command.name} failed with ${child.signalCode ?? `exit code ${child.exitCode}`}.`);
  }
}

/** Starts a long-lived process, and resolves once it is ready. `serverFailure` reports its exit. */
export function startServer(
  command: Command,
  { readyPattern, ignoredPattern }: ServerOptions,
): Promise<void> {
  const child = spawnCommand(command, true);
  child.once('error', rejectServerFailure);
  child.once('close', (exitCode, signal) => {
    rejectServerFailure(new Error(`${command.name} stopped with ${signal ?? `exit code ${exitCode}`}.`));
  });

  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine).trimEnd();
        if (readyPattern.test(line)) {
          resolve();
        } else if (line !== '' && !ignoredPattern?.test(line)) {
          console.log(`[${command.name}] ${line}`);
        }
      });
    }
  });
}

export async function stopChildProcesses(): Promise<void> {
  await Promise.all(
    [...stopFunctions].map(([child, stop]) => {
      stop();
      return once(child, 'exit');
    }),
  );
}
