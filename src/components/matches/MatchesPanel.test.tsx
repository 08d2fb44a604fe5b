import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import { computeMatchesContract } from '@domain/matches/matchContracts';

import { fetchDogs, updateDog } from '@/services/dogs/dogRecords';
import { saveApproxLocation } from '@/services/matches/approxLocation';

import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog, buildMatch } from '../../../testing/dogRecords';
import { buildNetwork } from '../../../testing/friendRecords';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/matches/approxLocation');

const OSLO = buildMatch();

let computeMatches;

async function openMatches({ dogs = [buildDog()], ...options } = {}) {
  fetchDogs.mockResolvedValue(dogs);
  const services = await renderApp('/friends', { user: TEST_USER, ...options });
  await advanceTime();
  return services;
}

beforeEach(() => {
  updateDog.mockResolvedValue(undefined);
  stubNetwork(buildNetwork);
  computeMatches = stubCallable(computeMatchesContract, () => ({ matches: [OSLO], nextCursor: null }));
});

it('shows a match with its breed, age, score, distance and shared traits', async () => {
  await openMatches();

  expect(
    screen.getByRole('button', { name: 'Oslo, Bouvier bernois · 3 ans, compatible à 70 %, env. 2,5 km' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Joueur')).toBeOnTheScreen();
});

it('stores the centre of the grid cell instead of the exact position', async () => {
  await openMatches({ location: { coordinates: { lat: 46.20111, lon: 6.14444 } } });

  expect(saveApproxLocation).toHaveBeenCalledWith(expect.anything(), 'camille', {
    lat: expect.closeTo(46.20262, 5),
    lon: expect.closeTo(6.146, 3),
    geohash: 'u0hqgf',
  });
});

it('stores no position while the dog is hidden', async () => {
  await openMatches({ dogs: [buildDog({ matchable: false })] });

  expect(screen.getByText('Nala est invisible')).toBeOnTheScreen();
  expect(saveApproxLocation).not.toHaveBeenCalled();
});

it('stores no position on a return to the app while another tab is open', async () => {
  await openMatches();
  await press('Infos', 'tab');
  act(() => focusManager.setFocused(false));
  await advanceTime(6 * 60_000);

  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(saveApproxLocation).toHaveBeenCalledTimes(1);
});

it('makes a hidden dog visible on request', async () => {
  await openMatches({ dogs: [buildDog({ matchable: false })] });

  await press('Activer les rencontres');

  expect(updateDog).toHaveBeenCalledWith(expect.anything(), 'camille_0', { matchable: true });
});

it('tells the owner that an editor has hidden the dog', async () => {
  await openMatches({ dogs: [buildDog({ isModerated: true })] });

  expect(screen.getByText('Profil masqué par la modération')).toBeOnTheScreen();
});

it('sends a guest to sign-in', async () => {
  await openMatches({ user: null });

  await press('Créer son profil');

  expect(screen.getByLabelText('Adresse e-mail')).toBeOnTheScreen();
});

it('ranks for the dog that the user selects', async () => {
  await openMatches({ dogs: [buildDog(), buildDog({ id: 'camille_1', name: 'Pixel' })] });

  await press('Pixel', 'radio');

  expect(computeMatches).toHaveBeenLastCalledWith({ dogId: 'camille_1', cursor: null });
});

it('loads the matches once the location is allowed', async () => {
  computeMatches.mockRejectedValueOnce(
    new FunctionsError('failed-precondition', '', { reason: 'noPosition' }),
  );
  await openMatches({ location: { access: { permission: 'undetermined' } } });

  await press('Activer la position');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Oslo,/ })).toBeOnTheScreen();
});

it('offers a wider radius when nobody is near', async () => {
  computeMatches.mockReturnValue({ matches: [], nextCursor: null });
  await openMatches();

  await press('Élargir à 10 km');

  expect(updateDog).toHaveBeenCalledWith(expect.anything(), 'camille_0', { radiusKm: 10 });
});

it('says that a connection is needed when offline', async () => {
  await openMatches({ isOnline: false });

  expect(screen.getByRole('heading', { name: 'Connexion nécessaire' })).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  computeMatches.mockImplementation(({ cursor }) =>
    cursor === null
      ? { matches: [OSLO], nextCursor: '70:2500:leo_0' }
      : { matches: [{ ...OSLO, dogId: 'leo_1', name: 'Biscotte' }], nextCursor: null },
  );
  await openMatches();

  fireEvent(screen.getByRole('button', { name: /^Oslo,/ }), 'endReached');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Biscotte,/ })).toBeOnTheScreen();
});

it('opens a match with the four parts of its score', async () => {
  await openMatches();

  await press(/^Oslo,/);

  expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
    'Caractère, 1 trait en commun, 20 sur 40',
    'Énergie, Modérée, 30 sur 30',
    'Taille, Moyenne, 10 sur 20',
    'Âge, 3\u00a0ans, 10 sur 10',
  ]);
});

it('marks an offline report of a match as pending', async () => {
  const { setOnline } = await openMatches();
  await press(/^Oslo,/);
  await setOnline(false);
  await press('Signaler ce profil');
  await press('Faux profil', 'radio');

  await press('Envoyer');

  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
});

it('reloads the dog when the server says that it has been hidden', async () => {
  fetchDogs.mockResolvedValueOnce([buildDog()]);
  computeMatches.mockRejectedValue(new FunctionsError('failed-precondition', '', { reason: 'dogHidden' }));

  await openMatches({ dogs: [buildDog({ isModerated: true })] });

  expect(screen.getByText('Profil masqué par la modération')).toBeOnTheScreen();
});
