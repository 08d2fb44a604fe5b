import { deviceStore } from './simulatedDevice';

export function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  listener(!deviceStore.getState().isOffline);
  return deviceStore.subscribe(({ isOffline }, previous) => {
    if (isOffline !== previous.isOffline) {
      listener(!isOffline);
    }
  });
}

/** Requests to the page's own origin still succeed: on a phone, those files are part of the app. */
export function blockRequestsWhileOffline(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const { origin } = new URL(input instanceof Request ? input.url : input, location.href);
    return deviceStore.getState().isOffline && origin !== location.origin
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(input, init);
  };
}
