import { fireEvent, screen } from '@testing-library/react-native';

import { searchAddressContract } from '@domain/search/searchAddressContract';

import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp } from '../../../testing/app/renderApp';
import { buildPlace, buildRedZone, ZONE_CENTER } from '../../../testing/records';

const street = {
  kind: 'street',
  label: 'Rue de Carouge',
  detail: '',
  lat: 46.194,
  lon: 6.143,
  placeId: null,
};
const content = { places: [buildPlace()], redZones: [buildRedZone()] };

async function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Un lieu, une adresse…'), text);
  await advanceTime(300);
  await advanceTime();
}

it('pins the selected street on the map', async () => {
  stubCallable(searchAddressContract, () => ({ results: [street] }));
  await renderApp('/', { content });
  await press('Un lieu, une adresse…');

  await typeQuery('carouge');
  await press(/Rue de Carouge/);

  expect(screen.getByLabelText('Rue de Carouge')).toBeOnTheScreen();
});

it('sends one request for a burst of keystrokes', async () => {
  const searchAddress = stubCallable(searchAddressContract, () => ({ results: [] }));
  await renderApp('/search', { content });

  fireEvent.changeText(screen.getByLabelText('Un lieu, une adresse…'), 'car');
  await typeQuery('carouge');

  expect(searchAddress.mock.calls).toEqual([[{ query: 'carouge' }]]);
});

it('finds stored places while offline', async () => {
  const { setOnline } = await renderApp('/search', { content });
  await setOnline(false);

  await typeQuery('bastion');

  expect(screen.getByRole('button', { name: /Parc des Bastions/ })).toBeOnTheScreen();
});

it('finds stored places when the request fails', async () => {
  await renderApp('/search', { content });

  await typeQuery('bastion');

  expect(screen.getByRole('button', { name: /Parc des Bastions/ })).toBeOnTheScreen();
});

it('finds a street on a retry after a failed request', async () => {
  await renderApp('/search', { content });
  await typeQuery('carouge');
  stubCallable(searchAddressContract, () => ({ results: [street] }));

  await press(/Réessayer/);

  expect(screen.getByRole('button', { name: /Rue de Carouge/ })).toBeOnTheScreen();
});

it('marks a result inside a red zone as forbidden', async () => {
  const result = { ...street, ...ZONE_CENTER, kind: 'place', label: 'Parc Gourgas', placeId: 'gourgas' };
  stubCallable(searchAddressContract, () => ({ results: [result] }));
  await renderApp('/search', { content });

  await typeQuery('gourgas');

  expect(screen.getByText('Zone rouge · interdit aux chiens')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  stubCallable(searchAddressContract, () => ({ results: [] }));
  await renderApp('/search', { content });

  await typeQuery('zzzz');

  expect(screen.getByRole('heading', { name: 'Aucun résultat' })).toBeOnTheScreen();
});
