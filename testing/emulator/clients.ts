import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { createEmulatorBackend } from '../../dev/backend/createEmulatorBackend';
import { adminAuth, createId, insertUser } from './admin';

/** Returns a `Backend` as the app holds it, so that requests go through the real SDK and the rules. */
export function createGuestClient() {
  return createEmulatorBackend('127.0.0.1', inMemoryPersistence, createId());
}

/** Returns a `Backend` signed in as a new user, with that user's id and credentials. */
export async function createSignedInClient(userOptions = {}) {
  const user = await insertUser(userOptions);
  const backend = createGuestClient();
  await signInWithEmailAndPassword(backend.auth, user.email, user.password);
  return { ...backend, ...user };
}

/** Returns a client whose ID token still carries the editor claim that its account has lost. */
export async function createRevokedEditorClient() {
  const client = await createSignedInClient({ isEditor: true });
  await adminAuth.setCustomUserClaims(client.userId, null);
  return client;
}
