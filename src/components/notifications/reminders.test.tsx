import { act, screen } from '@testing-library/react-native';

import { fetchSavedEvents } from '@/services/backend/events';
import { refreshContent } from '@/services/content/contentQueries';
import { queryClient } from '@/services/queryClient';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';
import { useNotificationPreferences } from '@/stores/notificationPreferences';
import * as userData from '@/services/storage/userData';
import { setSessionUser } from '@/stores/session';

import { NETWORK_ERROR } from '../../../testing/app/fakeAccounts';
import { stubSavedEvents } from '../../../testing/app/fakeSavedEvents';
import { setServerContent } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildEvent } from '../../../testing/contentRecords';
import { buildWalk } from '../../../testing/friendRecords';

jest.mock('@/services/backend/events');
jest.mock('@/services/walks/walkRecords');

const NOW = Date.parse('2027-01-10T12:00:00+01:00');
const EVENT = buildEvent();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  stubSavedEvents();
  fetchUpcomingWalks.mockResolvedValue([]);
});

function stubWalk(response, overrides = {}) {
  const startsAt = Date.parse('2027-01-11T18:30:00+01:00');
  fetchUpcomingWalks.mockResolvedValue([buildWalk({ response, startsAt, ...overrides })]);
}

async function openApp(url = '/account/notifications', options = {}) {
  const services = await renderApp(url, { content: { events: [EVENT] }, user: TEST_USER, ...options });
  return { ...services, getPushState: services.push.store.getState };
}

function restartApp() {
  screen.unmount();
  queryClient.clear();
  useNotificationPreferences.setState(useNotificationPreferences.getInitialState());
  return openApp();
}

describe('event reminder', () => {
  beforeEach(() => stubSavedEvents([EVENT]));

  it('is scheduled two hours before a saved event', async () => {
    const { getPushState } = await openApp();

    expect(getPushState().scheduled).toEqual([
      {
        id: 'eventReminder/event-1',
        title: 'Grande balade',
        body: 'Début à 10\u00a0h · Bois de la Bâtie',
        url: '/events/event-1',
        deliverAt: Date.parse('2027-01-16T08:00:00+01:00'),
      },
    ]);
  });

  it('says "demain" on the evening before an all-day event', async () => {
    const startsAt = Date.parse('2027-01-16T00:00:00+01:00');
    const endsAt = Date.parse('2027-01-17T00:00:00+01:00');
    stubSavedEvents([buildEvent({ startsAt, endsAt, updatedAt: NOW })]);

    const { getPushState } = await openApp();

    expect(getPushState().scheduled).toMatchObject([
      { body: 'C’est demain · Bois de la Bâtie', deliverAt: Date.parse('2027-01-15T22:00:00+01:00') },
    ]);
  });

  it('follows a change of time', async () => {
    const { getPushState } = await openApp();
    const startsAt = Date.parse('2027-01-16T11:00:00+01:00');

    setServerContent({ events: [buildEvent({ startsAt, updatedAt: NOW })] });
    void refreshContent({ collectionName: 'events' });
    await advanceTime();

    expect(getPushState().scheduled).toMatchObject([{ deliverAt: Date.parse('2027-01-16T09:00:00+01:00') }]);
  });

  it('is not scheduled for a withdrawn event', async () => {
    stubSavedEvents([buildEvent({ active: false, updatedAt: NOW })]);

    const { getPushState } = await openApp();

    expect(getPushState().scheduled).toEqual([]);
  });

  it('stays scheduled while an offline launch reads the saved events from storage', async () => {
    const storageSpy = jest
      .spyOn(userData, 'getStoredSavedEvents')
      .mockReturnValue({ read: () => new Promise(() => undefined) });
    const push = { permission: 'granted', scheduled: [{ id: 'eventReminder/event-1' }] };

    const { getPushState } = await openApp(undefined, { push, isOnline: false });
    storageSpy.mockRestore();

    expect(getPushState().scheduled).toEqual([{ id: 'eventReminder/event-1' }]);
  });

  it('stays scheduled when the saved events fail to load', async () => {
    fetchSavedEvents.mockRejectedValue(NETWORK_ERROR);
    const push = { permission: 'granted', scheduled: [{ id: 'eventReminder/event-1' }] };

    const { getPushState } = await openApp(undefined, { push });

    expect(getPushState().scheduled).toEqual([{ id: 'eventReminder/event-1' }]);
  });

  it('is cancelled on unsave', async () => {
    const { getPushState } = await openApp('/events');

    await press('Retirer « Grande balade »');

    expect(getPushState().scheduled).toEqual([]);
  });

  it('is scheduled once the user allows notifications', async () => {
    const { getPushState } = await openApp(undefined, { push: { permission: 'undetermined' } });

    await press(/Notifications coupées/);

    expect(getPushState().scheduled).toMatchObject([{ id: 'eventReminder/event-1' }]);
  });
});

describe('walk reminder', () => {
  it('is scheduled one hour before an accepted walk', async () => {
    stubWalk('accepted');

    const { getPushState } = await openApp();

    expect(getPushState().scheduled).toMatchObject([
      { url: '/walks/walk-1', deliverAt: Date.parse('2027-01-11T17:30:00+01:00') },
    ]);
  });

  it.each([
    ['an unanswered', 'unanswered', false],
    ['a cancelled', 'accepted', true],
  ])('is not scheduled for %s walk', async (_description, response, isCancelled) => {
    stubWalk(response, { isCancelled });

    const { getPushState } = await openApp();

    expect(getPushState().scheduled).toEqual([]);
  });

  it('stays scheduled when the walks cannot be loaded', async () => {
    fetchUpcomingWalks.mockRejectedValue(new Error('Request failed'));
    const scheduled = [{ id: 'walkReminder/walk-1' }];

    const { getPushState } = await openApp(undefined, { push: { permission: 'granted', scheduled } });

    expect(getPushState().scheduled).toEqual([{ id: 'walkReminder/walk-1' }]);
  });
});

describe('with both reminders scheduled', () => {
  beforeEach(() => {
    stubSavedEvents([EVENT]);
    stubWalk('accepted');
  });

  it.each([
    [/Événements enregistrés/, 'walkReminder/walk-1'],
    [/Balades acceptées/, 'eventReminder/event-1'],
  ])('turning off %s leaves only %s', async (switchName, expectedId) => {
    const { push } = await openApp();

    await press(switchName, 'switch');

    expect(await push.getScheduledIds()).toEqual([expectedId]);
  });

  it('keeps a switch off after a restart', async () => {
    await openApp();
    await press(/Balades acceptées/, 'switch');

    const { push } = await restartApp();

    expect(await push.getScheduledIds()).toEqual(['eventReminder/event-1']);
  });

  it('cancels both at sign-out', async () => {
    const { push } = await openApp();

    act(() => setSessionUser(null));
    await advanceTime();

    expect(await push.getScheduledIds()).toEqual([]);
  });
});
