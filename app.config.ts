import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';

/** Android's pickers and text selection use `colorAccent`, which is teal unless the theme sets it. */
function withAccentColor(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
}

/** Adds to app.json the settings that it cannot express. */
export default function createConfig({ config }: ConfigContext & { config: ExpoConfig }): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;
  return withAccentColor({
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
  });
}
