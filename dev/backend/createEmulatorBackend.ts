import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { type Backend, createBackend } from '@/services/backend/backend';

import { getFunctionsUrl, PORTS, PROJECT_ID } from '../config';

/** `appName` lets one process hold several clients, each with its own user. */
export function createEmulatorBackend(host: string, persistence: Persistence, appName?: string): Backend {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });

  const backend = createBackend(app, auth, getFunctionsUrl(host));
  connectFirestoreEmulator(backend.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(backend.functions, host, PORTS.functions);
  return backend;
}
