import { PORTS, PROJECT_ID } from '../../dev/config';
import { createId } from './admin';

// The functions initialize the default Admin app on load, which reads this variable.
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.MAIL_FROM = 'cabot@example.org';
process.env.SMTP_URL = `smtp://127.0.0.1:${PORTS.smtp}`;

const functions = jest.requireActual('../../functions/src');

export const CALLABLE_NAMES = Object.keys(functions)
  .filter((name) => functions[name].__endpoint.callableTrigger)
  .sort();

/** Runs a callable in this process as `user`, so that the emulator starts no worker for it. */
export function runCallable(name, user, data) {
  const auth = user && { uid: user.userId, token: { auth_time: Math.floor(Date.now() / 1000) } };
  return functions[name].run({ auth, data, rawRequest: { ip: createId() } });
}
