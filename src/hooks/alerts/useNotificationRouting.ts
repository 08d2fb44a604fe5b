import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../app/useServices';

/** Opens the `url` of any tapped notification, including the one that launched the app. */
export function useNotificationRouting(): void {
  const { push } = useServices();

  useEffect(
    () =>
      push.onReceive(({ url }) => {
        if (url !== null) {
          router.navigate(url);
        }
      }),
    [push],
  );
}
