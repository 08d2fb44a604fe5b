import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { cityConfig } from '@domain/cityConfig';

import type { ProductionConfig } from '../productionConfig';
import { type Backend, createBackend } from './backend';

export function createProductionBackend({ projectId, apiKey }: ProductionConfig): Backend {
  const app = initializeApp({ projectId, apiKey });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return createBackend(app, auth, `https://${cityConfig.functionsRegion}-${projectId}.cloudfunctions.net`);
}
