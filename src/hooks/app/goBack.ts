import { router } from 'expo-router';

/** A screen opened by a deep link may have no history, so the map is the fallback. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
