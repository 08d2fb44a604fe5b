import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { advanceTime, press, renderApp } from '../../../testing/app/renderApp';
import { buildPlace } from '../../../testing/records';

const policy = { inside: true, terraceOnly: false, waterBowl: true, maxSize: null };
const places = [
  buildPlace({ id: 'far', category: 'bar', name: 'Lieu lointain', lat: 46.2148, lon: 6.1457, policy }),
  buildPlace({ id: 'near', category: 'restaurant', name: 'Lieu proche', lat: 46.2047, lon: 6.1457 }),
];

beforeEach(async () => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => undefined);
  await renderApp('/', { content: { places } });
  await press('Liste');
});

it('sorts places by distance', () => {
  const [first, second] = screen.getAllByRole('button', { name: /^Lieu / });

  expect(first).toHaveTextContent(/Lieu proche280\sm/);
  expect(second).toHaveTextContent(/Lieu lointain1,4\skm/);
});

it('keeps only the places that match a filter', async () => {
  await press('Filtres');
  await press('Gamelle d’eau', 'switch');
  await press('Voir 1 lieu');

  expect(screen.getByRole('button', { name: /^Lieu / })).toHaveTextContent(/Lieu lointain/);
});

it('restores the results from the empty state', async () => {
  await press('Restos & bars', 'checkbox');

  await press('Réinitialiser les filtres');

  expect(screen.getByText('2 lieux')).toBeOnTheScreen();
});

it('opens one screen for a double tap on a row', async () => {
  const row = screen.getByRole('button', { name: /^Lieu proche/ });

  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await advanceTime();

  expect(screen.getAllByRole('heading', { name: 'Lieu proche', includeHiddenElements: true })).toHaveLength(
    1,
  );
});
