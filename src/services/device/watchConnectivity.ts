import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  // On iOS, NetInfo would otherwise poll a Google server for `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

  // iOS reports no change that happens while the app is in the background.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return () => {
    unsubscribe();
    subscription.remove();
  };
}
