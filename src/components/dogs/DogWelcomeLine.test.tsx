import { screen } from '@testing-library/react-native';

import { fetchDogs } from '@/services/dogs/dogRecords';

import { renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog } from '../../../testing/dogRecords';
import { buildPlace, buildRedZone, ZONE_CENTER } from '../../../testing/records';

jest.mock('@/services/dogs/dogRecords');

const POLICY = { inside: true, terraceOnly: false, waterBowl: true, maxSize: 'm' };

function openVenue(overrides = {}) {
  fetchDogs.mockResolvedValue([buildDog(), buildDog({ id: 'camille_1', name: 'Oslo', sex: 'm', size: 'l' })]);
  const places = [buildPlace({ category: 'restaurant', policy: POLICY, ...overrides })];
  return renderApp('/places/place-1', { user: TEST_USER, content: { places, redZones: [buildRedZone()] } });
}

it('says for each dog whether the venue takes its size', async () => {
  await openVenue();

  expect(screen.getByText('Nala est la bienvenue ici')).toBeOnTheScreen();
  expect(screen.getByText('Oslo est trop grand pour ce lieu')).toBeOnTheScreen();
});

it.each([
  ['whose policy is unknown', { policy: null }],
  ['inside a red zone', ZONE_CENTER],
])('welcomes no dog to a venue %s', async (_description, overrides) => {
  await openVenue(overrides);

  expect(screen.queryByText(/bienvenue? ici/)).toBeNull();
});
