import { type App, initializeApp } from 'firebase-admin/app';

import { emulators } from '../firebase.json';

const EMULATOR_PROJECT_ID = 'demo-cabot';

async function connectToEmulators(): Promise<void> {
  process.env.FIRESTORE_EMULATOR_HOST ??= `127.0.0.1:${emulators.firestore.port}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `127.0.0.1:${emulators.auth.port}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  // The Admin SDK would retry an unreachable emulator for minutes.
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}`).catch(() => {
    throw new Error(
      `No emulator answers at ${process.env.FIRESTORE_EMULATOR_HOST}: start "npm run dev", or pass --project.`,
    );
  });
}

/** Defaults to the emulators. A real project uses the application default credentials. */
export async function connectToProject(projectId = EMULATOR_PROJECT_ID): Promise<App> {
  if (projectId === EMULATOR_PROJECT_ID) {
    await connectToEmulators();
  }
  // The functions' modules call `initializeApp()` too, which returns this app only if it has no options.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });
  return initializeApp();
}
