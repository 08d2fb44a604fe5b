import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { PORTS } from '../config';

export type PortName = keyof typeof PORTS;

export async function assertExecutableRuns(
  executable: string,
  args: string[],
  advice: string,
): Promise<void> {
  try {
    await promisify(execFile)(executable, args);
  } catch (cause) {
    throw new Error(`"${[executable, ...args].join(' ')}" failed: ${advice}`, { cause });
  }
}

export async function assertPortsAreFree(portNames: PortName[]): Promise<void> {
  for (const portName of portNames) {
    const server = createServer().listen(PORTS[portName]);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${PORTS[portName]} (${portName}) is in use: stop the process that listens on it.`,
        {
          cause,
        },
      );
    }
    await once(server.close(), 'close');
  }
}
