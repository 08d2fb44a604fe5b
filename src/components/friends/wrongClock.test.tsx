import DateTimePicker from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import { computeMatchesContract } from '@domain/matches/matchContracts';
import { getServerTimeContract } from '@domain/time/serverTimeContract';
import { proposeWalkContract } from '@domain/walks/walkContracts';

import { fetchDogs } from '@/services/dogs/dogRecords';
import { sendFriendRequest } from '@/services/friends/friendRequests';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog, buildMatch } from '../../../testing/dogRecords';
import { buildNetwork, buildWalk, INES } from '../../../testing/friendRecords';
import { buildPlace } from '../../../testing/records';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/friends/friendRequests');
jest.mock('@/services/matches/approxLocation');
jest.mock('@/services/walks/walkRecords');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'walk-1' }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

const DAY_MS = 24 * 60 * 60 * 1000;
const SERVER_NOW = Date.parse('2027-01-10T12:10:00+01:00');

function openScreen(url) {
  return renderApp(url, { user: TEST_USER, content: { places: [buildPlace()] } });
}

function stubWalkAt(isoTime) {
  fetchUpcomingWalks.mockResolvedValue([buildWalk({ startsAt: Date.parse(isoTime) })]);
}

describe.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('with the clock a day %s', (_direction, clockErrorMs) => {
  beforeEach(() => {
    jest.useFakeTimers({ now: SERVER_NOW + clockErrorMs });
    stubCallable(getServerTimeContract, () => ({ now: Date.now() - clockErrorMs }));
    stubCallable(computeMatchesContract, () => ({ matches: [buildMatch()], nextCursor: null }));
    stubNetwork(() => buildNetwork({ friends: [INES] }));
    fetchDogs.mockResolvedValue([buildDog()]);
    fetchUpcomingWalks.mockResolvedValue([]);
  });

  it('lists a walk of this evening as today’s', async () => {
    stubWalkAt('2027-01-10T18:00:00+01:00');

    await openScreen('/friends?section=network');

    expect(screen.getByText('Aujourd’hui à 18 h')).toBeOnTheScreen();
  });

  it('hides a walk that ended this morning', async () => {
    stubWalkAt('2027-01-10T08:00:00+01:00');

    await openScreen('/friends?section=network');

    expect(screen.queryByText('Parc des Bastions')).toBeNull();
  });

  it('proposes a walk for today by default', async () => {
    const propose = stubCallable(proposeWalkContract, () => null);
    await openScreen('/friends?section=network');
    await press(/^Proposer une balade/);
    await press(/^Lieu/);
    await press(/Parc des Bastions/);
    await press('Inès', 'checkbox');

    await press('Proposer la balade');

    expect(propose.mock.calls).toMatchObject([[{ startsAt: Date.parse('2027-01-10T13:30:00+01:00') }]]);
  });

  it('dates a request by the server’s clock, on which declines are dated', async () => {
    await openScreen('/friends');

    await press('Inviter Léo');

    expect(new Date(sendFriendRequest.mock.lastCall[2].requestedAt).toISOString()).toMatch(
      /^2027-01-10T11:10/,
    );
  });

  it('keeps a request disabled until the end of its cooldown', async () => {
    const cooldowns = [{ userId: 'leo', endsAt: Date.parse('2027-01-10T20:00:00+01:00') }];
    stubNetwork(() => buildNetwork({ cooldowns }));

    await openScreen('/friends');

    expect(screen.getByRole('button', { name: 'Inviter Léo' })).toBeDisabled();
  });

  it('offers birth dates up to today', async () => {
    await openScreen('/account');
    await press('Ajouter un chien');

    await press(/^Naissance,/);

    expect(screen.UNSAFE_getByType(DateTimePicker).props.maximumDate.toISOString()).toMatch(/^2027-01-10/);
  });
});
