import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { PORTS, PROJECT_ID } from '../config';

export interface SeedContext {
  auth: Auth;
  firestore: Firestore;
  /** The instant to which seeded dates are relative. */
  now: number;
}

/** Writes one kind of data and returns its part of the summary, such as "30 red zones". */
export type SeedStep = (context: SeedContext) => Promise<string>;

/** Overwrites the emulator variables whatever their value, so that the seed cannot reach a real project. */
export function createSeedContext(): SeedContext {
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app), now: Date.now() };
}
