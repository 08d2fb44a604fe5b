import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/stores/session';

/** Drives the layout of the sign-in screens: asks a new user for a name, then closes them all and resumes. */
export function useSignInNavigation(): void {
  const navigation = useNavigation();
  const isProfileMissing = useSessionStore((state) => state.isProfileMissing);

  useEffect(() => {
    if (isProfileMissing) {
      router.replace('/complete-profile');
    }
  }, [isProfileMissing]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ user, interruptedAction }, previous) => {
        if (user !== null && previous.user === null) {
          navigation.goBack();
          interruptedAction?.();
        }
      }),
    [navigation],
  );

  useEffect(() => () => useSessionStore.setState({ interruptedAction: null }), []);
}
