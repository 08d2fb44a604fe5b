import { Platform } from 'react-native';
import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_MAPBOX_TOKEN: z.string().startsWith('pk.'),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email(),
  // Only the native build uses this key. Without it, the map crashes with no message from the app.
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: z
    .string()
    .optional()
    .refine((key) => Platform.OS !== 'android' || Boolean(key), 'Required on Android'),
});

export interface ProductionConfig {
  projectId: string;
  apiKey: string;
  mapboxToken: string;
  contactEmail: string;
}

export function readProductionConfig(): ProductionConfig {
  // Expo inlines a variable only where it is read as `process.env.NAME`.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  });
  if (!result.success) {
    throw new Error(`Invalid production configuration, see .env.example:\n${z.prettifyError(result.error)}`);
  }
  return {
    projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    mapboxToken: result.data.EXPO_PUBLIC_MAPBOX_TOKEN,
    contactEmail: result.data.EXPO_PUBLIC_CONTACT_EMAIL,
  };
}
