import { once } from 'node:events';
import { createServer } from 'node:net';

import { error as logError } from 'firebase-functions/logger';

import { PORTS } from '../../dev/config';
import { createId } from '../emulator/admin';
import { readEmails } from '../emulator/inbox';
import { runCallable } from '../emulator/inProcessFunctions';

jest.mock('firebase-functions/logger');

let email;
let server;

beforeEach(() => {
  email = `${createId()}@example.org`;
});

afterEach(() => {
  server.close();
});

async function startSmtpServer(handleConnection) {
  server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.SMTP_URL = `smtp://127.0.0.1:${server.address().port}`;
}

function requestMagicLink() {
  return runCallable('requestMagicLink', undefined, { email });
}

function refuseService(socket) {
  socket.end('421 Service not available\r\n');
}

it.each([
  ['refuses service', refuseService],
  ['drops the connection', (socket) => socket.destroy()],
  ['never answers', (socket) => socket.resume()],
])('answers "unavailable" and logs the cause when the SMTP server %s', async (_fault, handleConnection) => {
  await startSmtpServer(handleConnection);

  await expect(requestMagicLink()).rejects.toMatchObject({ code: 'unavailable' });

  expect(logError).toHaveBeenCalledTimes(1);
});

it('sends the link once the SMTP server is back, after as many failures as the limit allows', async () => {
  await startSmtpServer(refuseService);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await requestMagicLink().catch(() => undefined);
  }
  process.env.SMTP_URL = `smtp://127.0.0.1:${PORTS.smtp}`;

  await requestMagicLink();

  expect(await readEmails(email)).toHaveLength(1);
});
