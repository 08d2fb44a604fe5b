import { runInThisContext } from 'node:vm';

import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { listNetworkContract } from '@domain/friends/friendContracts';
import { createQrPayloadContract } from '@domain/friends/qrCode';
import { getServerTimeContract } from '@domain/time/serverTimeContract';

import { fetchPromotions } from '@/services/backend/promotions';
import { fetchScannerId } from '@/services/friends/friendRecords';
import { queryClient } from '@/services/queryClient';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { stubSavedEvents } from '../app/fakeSavedEvents';
import { stubCallable } from '../app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../app/renderApp';
import { buildEvent, buildPromotion } from '../contentRecords';
import { buildNetwork, buildWalk } from '../friendRecords';

jest.mock('@/services/backend/events');
jest.mock('@/services/backend/promotions');
jest.mock('@/services/friends/friendRecords');
jest.mock('@/services/walks/walkRecords');

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const SERVER_NOW = Date.parse('2027-01-10T12:00:00+01:00');

/** Puts the phone's clock `clockErrorMs` ahead of the server's. */
function setClockError(clockErrorMs) {
  jest.setSystemTime(SERVER_NOW + clockErrorMs);
  return stubCallable(getServerTimeContract, () => ({ now: Date.now() - clockErrorMs }));
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime();
}

function buildPeriod(startHours, endHours) {
  return { startsAt: SERVER_NOW + startHours * HOUR_MS, endsAt: SERVER_NOW + endHours * HOUR_MS };
}

function openOffers(options) {
  fetchPromotions.mockResolvedValue([
    buildPromotion({ id: 'past', title: 'Offre passée', ...buildPeriod(-48, -1) }),
    buildPromotion({ id: 'current', title: 'Offre actuelle', ...buildPeriod(-1, 1) }),
    buildPromotion({ id: 'upcoming', title: 'Offre future', ...buildPeriod(1, 48) }),
  ]);
  return renderApp('/offers', options);
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

function listDeliveryDelays(push, clockErrorMs) {
  return push.store.getState().scheduled.map(({ deliverAt }) => deliverAt - (SERVER_NOW + clockErrorMs));
}

beforeEach(() => {
  jest.useFakeTimers({ now: SERVER_NOW });
  stubCallable(listNetworkContract, () => buildNetwork());
  stubSavedEvents();
  fetchUpcomingWalks.mockResolvedValue([]);
});

it('asks the server for the time once while the app stays open', async () => {
  const getServerTime = setClockError(0);
  await openOffers();
  await press(/Offre actuelle/);

  await advanceTime(10 * 60_000);

  expect(getServerTime).toHaveBeenCalledTimes(1);
});

it('ignores a time that arrives after the app was suspended', async () => {
  const getServerTime = setClockError(0);
  getServerTime.mockImplementationOnce(() => {
    jest.setSystemTime(SERVER_NOW + 2 * HOUR_MS);
    return { now: SERVER_NOW };
  });

  await openOffers();

  expect(listTexts(/^Offre /)).toEqual(['Offre future']);
});

describe.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('with the clock a day %s', (_direction, clockErrorMs) => {
  beforeEach(() => {
    setClockError(clockErrorMs);
  });

  async function openMyQr() {
    fetchScannerId.mockResolvedValue(null);
    stubCallable(createQrPayloadContract, () => ({
      payload: 'dogapp:friend:camille:a1b2',
      expiresAt: SERVER_NOW + 300_000,
    }));
    await renderApp('/friends/qr', { user: TEST_USER });
  }

  it('shows a guest the current offers only', async () => {
    await openOffers();

    expect(listTexts(/^Offre /)).toEqual(['Offre actuelle']);
  });

  it('shows a guest the upcoming events only', async () => {
    const events = [
      buildEvent({ id: 'past', title: 'Balade passée', ...buildPeriod(-3, -1) }),
      buildEvent({ id: 'upcoming', title: 'Balade future', ...buildPeriod(1, 3) }),
    ];

    await renderApp('/events', { content: { events } });

    expect(listTexts(/^Balade /)).toEqual(['Balade future']);
  });

  it('applies the stored offset when the server is unreachable', async () => {
    await openOffers();
    screen.unmount();
    queryClient.clear();

    await openOffers({ isOnline: false });

    expect(listTexts(/^Offre /)).toEqual(['Offre actuelle']);
  });

  it('applies the stored offset while the server has not answered', async () => {
    await openOffers();
    screen.unmount();
    queryClient.clear();
    stubCallable(getServerTimeContract, () => new Promise(() => undefined));

    await openOffers();

    expect(listTexts(/^Offre /)).toEqual(['Offre actuelle']);
  });

  it('measures the offset again on foreground, after the clock is corrected', async () => {
    await openOffers();
    setClockError(0);

    await returnToForeground();

    expect(listTexts(/^Offre /)).toEqual(['Offre actuelle']);
  });

  it('schedules the reminder of an event that starts in 5 hours for 3 hours from now', async () => {
    stubSavedEvents([buildEvent(buildPeriod(5, 6))]);

    const { push } = await renderApp('/events', { user: TEST_USER });

    expect(listDeliveryDelays(push, clockErrorMs)).toEqual([10_800_000]);
  });

  it('counts down the whole life of a QR code', async () => {
    await openMyQr();

    expect(screen.getByText('Se renouvelle dans 4:50')).toBeOnTheScreen();
  });

  it('looks for scans from the time of the server', async () => {
    await openMyQr();

    expect(fetchScannerId).toHaveBeenCalledWith(expect.anything(), 'camille', SERVER_NOW);
  });
});

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in the time zone %s', (timeZone) => {
  // A test's `process.env` is a copy, and only the real one changes the time zone.
  const { env } = runInThisContext('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeAll(() => {
    env.TZ = timeZone;
  });

  afterAll(() => {
    env.TZ = originalTimeZone;
  });

  it('runs more than ten hours from UTC', () => {
    expect(Math.abs(new Date().getTimezoneOffset())).toBeGreaterThan(600);
  });

  it('shows the days of an offer in the city', async () => {
    fetchPromotions.mockResolvedValue([buildPromotion()]);

    await renderApp('/offers');

    expect(screen.getByText(/Du 3 au 31 janv\./)).toBeOnTheScreen();
  });

  it('shows the hours of an event in the city', async () => {
    await renderApp('/events/event-1', { content: { events: [buildEvent()] } });

    expect(screen.getByText(/10\sh.*12\sh\s30/)).toBeOnTheScreen();
  });

  it('shows the start of a walk in the city', async () => {
    fetchUpcomingWalks.mockResolvedValue([buildWalk({ startsAt: Date.parse('2027-01-30T10:30:00+01:00') })]);

    await renderApp('/walks/walk-1', { user: TEST_USER });

    expect(screen.getByText(/30 janv.*10\sh\s30/)).toBeOnTheScreen();
  });
});
