import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { cityConfig } from '@domain/cityConfig';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function createBackend(app: FirebaseApp, auth: Auth, functionsUrl: string): Backend {
  return {
    auth,
    firestore: getFirestore(app),
    functions: getFunctions(app, cityConfig.functionsRegion),
    functionsUrl,
  };
}

export function getPhotoUrl(backend: Backend, photoPath: string): string {
  return `${backend.functionsUrl}/${photoPath}`;
}
