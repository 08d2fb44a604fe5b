import { deleteApp, getApps } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';

import { adminFirestore } from './admin';

// The SDK logs a warning for each denied request, which rules tests expect.
setLogLevel('silent');

afterAll(async () => {
  await Promise.all([adminFirestore.terminate(), ...getApps().map(deleteApp)]);
});
