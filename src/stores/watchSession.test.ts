import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';

import { resumeAccountDeletionContract } from '@domain/accounts/accountContracts';

import { fetchIdentity, signOutOfFirebase } from '@/services/backend/authentication';
import { fetchProfile } from '@/services/backend/userProfiles';
import { queryClient } from '@/services/queryClient';

import { NETWORK_ERROR, stubAccount } from '../../testing/app/fakeAccounts';
import { stubCallable } from '../../testing/app/fakeServer';
import { useSessionStore } from './session';
import { signOut } from './sessionActions';
import { useToastStore } from './toast';
import { watchSession } from './watchSession';

jest.mock('@/services/backend/authentication');
jest.mock('@/services/backend/userProfiles');
jest.useFakeTimers();

const STORED_USER = { id: 'camille', email: 'camille@example.org', displayName: 'Camille', isEditor: false };
const DENIED = new FirebaseError('permission-denied', 'Missing or insufficient permissions');

async function launchApp({ currentUser = { uid: 'camille' }, authStateReady = async () => undefined } = {}) {
  const auth = { currentUser, authStateReady, onAuthStateChanged: (listener) => listener(currentUser) };
  void watchSession({ auth });
  await jest.advanceTimersByTimeAsync(0);
}

function getUser() {
  return useSessionStore.getState().user;
}

function getToastMessage() {
  return useToastStore.getState().toast?.message;
}

beforeEach(async () => {
  stubAccount({ isAuthenticated: true });
  await AsyncStorage.setItem('cabot/session/v1', JSON.stringify(STORED_USER));
});

// The subscriptions last as long as the app, so each test's are ended here.
const subscribeSpies = [
  focusManager,
  onlineManager,
  queryClient.getQueryCache(),
  queryClient.getMutationCache(),
].map((source) => jest.spyOn(source, 'subscribe'));

afterEach(() => {
  subscribeSpies.flatMap((spy) => spy.mock.results).forEach(({ value: unsubscribe }) => unsubscribe());
});

it('shows the stored user while Firebase hangs', async () => {
  await launchApp({ authStateReady: () => new Promise(() => undefined) });

  expect(useSessionStore.getState()).toMatchObject({ user: STORED_USER, isRestoring: false });
});

it('keeps the stored user offline', async () => {
  fetchIdentity.mockRejectedValue(NETWORK_ERROR);

  await launchApp();

  expect(getUser()).toEqual(STORED_USER);
});

it('takes the editor role from the renewed token', async () => {
  stubAccount({ isAuthenticated: true, isEditor: true });

  await launchApp();

  expect(getUser().isEditor).toBe(true);
});

it('drops a stored user who is not the authenticated one', async () => {
  fetchIdentity.mockRejectedValue(NETWORK_ERROR);

  await launchApp({ currentUser: { uid: 'leo' } });

  expect(getUser()).toBeNull();
});

it('says that the session ended when Firebase has signed out', async () => {
  await launchApp({ currentUser: null });

  expect(getUser()).toBeNull();
  expect(getToastMessage()).toBe('Votre session a pris fin. Reconnectez-vous pour continuer.');
});

it('stays signed out when the app was killed before Firebase had signed out', async () => {
  signOutOfFirebase.mockReturnValueOnce(new Promise(() => undefined));
  signOut({});
  await jest.advanceTimersByTimeAsync(0);

  await launchApp();

  expect(getUser()).toBeNull();
});

it('keeps a session that started after a completed sign-out', async () => {
  signOut({});
  await jest.advanceTimersByTimeAsync(0);
  stubAccount({ isAuthenticated: true });

  await launchApp();

  expect(getUser()).toEqual(STORED_USER);
});

it('completes an interrupted deletion', async () => {
  stubCallable(resumeAccountDeletionContract, () => ({ isDeleted: true }));
  fetchProfile.mockRejectedValue(DENIED);

  await launchApp();

  expect(getUser()).toBeNull();
  expect(getToastMessage()).toBe('Ce compte a été supprimé.');
});

describe('after a denied request', () => {
  async function failQuery() {
    await queryClient.prefetchQuery({ queryKey: ['denied'], queryFn: () => Promise.reject(DENIED) });
    await jest.advanceTimersByTimeAsync(0);
  }

  it('signs out a revoked session', async () => {
    await launchApp();
    fetchProfile.mockRejectedValue(DENIED);

    await failQuery();

    expect(getUser()).toBeNull();
  });

  it('keeps a valid session', async () => {
    await launchApp();

    await failQuery();

    expect(getUser()).toEqual(STORED_USER);
  });
});
