import 'react-native-gesture-handler/jestSetup';
import './nativeModuleMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';

import { queryClient } from '@/services/queryClient';

import { resetFakeServer } from './fakeServer';

jest.mock('@/services/content/fetchContent', () => ({
  fetchContent: jest.requireActual('./fakeServer').fetchFakeContent,
}));
jest.mock('@/services/backend/callFunction', () => ({
  callFunction: jest.requireActual('./fakeServer').callFakeFunction,
}));

// Records each store, so that it can be reset after a test.
const mockStores = new Set();
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return {
    ...zustand,
    create(initializer) {
      const store = zustand.create(initializer);
      mockStores.add(store);
      return store;
    },
  };
});

// A request that no test stubs fails as it does without a network.
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
setLogLevel('silent');

notifyManager.setNotifyFunction((notify) => act(() => void notify()));
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  resetFakeServer();
  await AsyncStorage.clear();
});
