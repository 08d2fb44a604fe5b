import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json the settings that come from the build's environment. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
}
