import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';
import { useNotificationPreferences } from '@/stores/notificationPreferences';
import { setSessionUser } from '@/stores/session';

import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildNetwork, buildWalk } from '../../../testing/friendRecords';

jest.mock('@/services/walks/walkRecords');

const REQUESTED_AT = Date.parse('2027-01-10T12:00:00+01:00');

function stubRequestFromAlex() {
  const receivedRequests = [{ userId: 'alex', displayName: 'Alex', dogs: [], createdAt: REQUESTED_AT }];
  stubNetwork(() => buildNetwork({ receivedRequests }));
}

/** Returns the notifications that the launch delivers. */
async function openApp({ user = TEST_USER } = {}) {
  const { push } = await renderApp('/account/notifications', { user });
  return push.store.getState().delivered;
}

function restartApp(options) {
  screen.unmount();
  queryClient.clear();
  useNotificationPreferences.setState(useNotificationPreferences.getInitialState());
  return openApp(options);
}

beforeEach(() => {
  fetchUpcomingWalks.mockResolvedValue([]);
});

it('announces a friend request', async () => {
  stubRequestFromAlex();

  const notifications = await openApp();

  expect(notifications).toMatchObject([
    { title: 'Nouvelle demande d’ami', body: 'Envoyée par Alex.', url: '/friends?section=network' },
  ]);
});

it('announces an invitation', async () => {
  fetchUpcomingWalks.mockResolvedValue([buildWalk()]);

  const notifications = await openApp();

  expect(notifications).toMatchObject([{ title: 'Invitation à une balade', url: '/walks/walk-1' }]);
});

it('does not repeat a notice after a restart', async () => {
  stubRequestFromAlex();
  await openApp();

  const notifications = await restartApp();

  expect(notifications).toEqual([]);
});

it('announces an unanswered request again after a sign-out', async () => {
  stubRequestFromAlex();
  await openApp();
  screen.unmount();
  queryClient.clear();
  setSessionUser(null);

  const notifications = await openApp();

  expect(notifications).toMatchObject([{ title: 'Nouvelle demande d’ami' }]);
});

it('does not repeat a notice for a request that is stored as announced', async () => {
  await AsyncStorage.setItem('cabot/announced/request/v1', JSON.stringify([`alex/${REQUESTED_AT}`]));
  stubRequestFromAlex();

  const notifications = await openApp();

  expect(notifications).toEqual([]);
});

it('shows no notice when its switch is off', async () => {
  await openApp();
  await press(/Demandes et invitations/, 'switch');
  stubRequestFromAlex();

  const notifications = await restartApp();

  expect(notifications).toEqual([]);
});
