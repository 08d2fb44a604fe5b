import { runInThisContext } from 'node:vm';

import { act, screen } from '@testing-library/react-native';

import { listNetworkContract } from '@domain/friends/friendContracts';
import { createQrPayloadContract } from '@domain/friends/qrCode';

import { fetchPromotions } from '@/services/backend/promotions';
import { fetchScannerId } from '@/services/friends/friendRecords';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';
import { refreshSession } from '@/stores/sessionActions';
import { hideToast } from '@/stores/toast';

import { stubAccount } from '../app/fakeAccounts';
import { stubCallable } from '../app/fakeServer';
import { advanceTime, renderApp, TEST_USER } from '../app/renderApp';
import { buildEvent, buildPromotion } from '../contentRecords';
import { buildNetwork, buildWalk } from '../friendRecords';

jest.mock('@/services/backend/authentication');
jest.mock('@/services/backend/promotions');
jest.mock('@/services/backend/userProfiles');
jest.mock('@/services/friends/friendRecords');
jest.mock('@/services/walks/walkRecords');

const DAY_MS = 24 * 60 * 60 * 1000;
const SERVER_NOW = Date.parse('2027-01-10T12:00:00+01:00');
const CLOCK_WARNING = /^L’heure de ce téléphone est fausse/;

async function verifySession(clockOffsetMs) {
  stubAccount({ isAuthenticated: true, clockOffsetMs });
  await act(() => refreshSession({}));
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers({ now: SERVER_NOW });
  stubCallable(listNetworkContract, () => buildNetwork());
  fetchUpcomingWalks.mockResolvedValue([]);
});

it('does not warn about a clock that is five minutes off', async () => {
  await renderApp('/legal/credits', { user: TEST_USER });

  await verifySession(300_000);

  expect(screen.queryByText(CLOCK_WARNING)).toBeNull();
});

describe.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('with the clock a day %s', (_direction, clockOffsetMs) => {
  beforeEach(() => jest.setSystemTime(SERVER_NOW + clockOffsetMs));

  async function openMyQr() {
    fetchScannerId.mockResolvedValue(null);
    stubCallable(createQrPayloadContract, () => ({
      payload: 'dogapp:friend:camille:a1b2',
      expiresAt: SERVER_NOW + 300_000,
    }));
    await renderApp('/friends/qr', { user: TEST_USER });
  }

  it('warns the user', async () => {
    await renderApp('/legal/credits', { user: TEST_USER });

    await verifySession(clockOffsetMs);

    expect(screen.getByText(CLOCK_WARNING)).toBeOnTheScreen();
  });

  it('does not repeat the warning', async () => {
    await renderApp('/legal/credits', { user: TEST_USER });
    await verifySession(clockOffsetMs);
    act(hideToast);
    await advanceTime(1000);

    await verifySession(clockOffsetMs);

    expect(screen.queryByText(CLOCK_WARNING)).toBeNull();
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
