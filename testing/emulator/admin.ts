import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { PORTS, PROJECT_ID } from '../../dev/config';
import { toPlainRecord } from '../../domain/records/toPlainRecord';
import { buildPlace, buildRedZone } from '../records';

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';
// Server modules that a test imports directly initialize the default Admin app, which reads this variable.
process.env.GCLOUD_PROJECT = PROJECT_ID;

const app = initializeApp({ projectId: PROJECT_ID }, 'test-admin');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

/** Returns a random alphanumeric id, like those of Firebase users. */
export function createId() {
  return randomUUID().replaceAll('-', '');
}

export async function readRecord(path) {
  const snapshot = await adminFirestore.doc(path).get();
  return snapshot.exists ? toPlainRecord(snapshot) : null;
}

/** Writes a content record as the server does, with its `…At` fields as Timestamps, and returns its id. */
export async function insertContent(collectionName, { id, ...fields }) {
  const entries = Object.entries(fields).map(([key, value]) => [
    key,
    key.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  ]);
  await adminFirestore
    .doc(`${collectionName}/${id}`)
    .set({ ...Object.fromEntries(entries), updatedAt: FieldValue.serverTimestamp() });
  return id;
}

export function insertPlace(overrides = {}) {
  return insertContent('places', buildPlace({ id: createId(), ...overrides }));
}

export function insertRedZone(overrides = {}) {
  return insertContent('redZones', buildRedZone({ id: createId(), ...overrides }));
}

export async function insertUser({ displayName = 'Camille', isEditor = false } = {}) {
  const userId = createId();
  const email = `${userId}@example.org`;
  const password = 'test-password';
  await adminAuth.createUser({ uid: userId, email, password, emailVerified: true });
  if (isEditor) {
    await adminAuth.setCustomUserClaims(userId, { editor: true });
  }
  await adminFirestore.doc(`users/${userId}`).set({
    displayName,
    locale: 'fr',
    alertsEnabled: true,
    approxLocation: null,
    createdAt: FieldValue.serverTimestamp(),
  });
  return { userId, email, password };
}

/** The emulator's endpoint for clearing the whole database fails while any transaction, such as a trigger's, holds a lock. */
export function deleteAllPlaces() {
  return adminFirestore.recursiveDelete(adminFirestore.collection('places'));
}
