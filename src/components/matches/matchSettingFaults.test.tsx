import { fireEvent, screen } from '@testing-library/react-native';

import { computeMatchesContract } from '@domain/matches/matchContracts';

import { fetchDogs, updateDog } from '@/services/dogs/dogRecords';

import {
  CONNECTION_FAULTS,
  dropConnection,
  FAULT_TIMEOUT_MS,
  hangUntilTimeout,
} from '../../../testing/app/connectionFaults';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, pressTwice, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog } from '../../../testing/dogRecords';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/matches/approxLocation');

const SETTINGS = [
  {
    name: 'making a dog visible',
    dog: { matchable: false },
    submitName: 'Activer les rencontres',
    changes: { matchable: true },
    expectedText: 'Personne à l’horizon',
  },
  {
    name: 'widening the radius',
    submitName: 'Élargir à 10 km',
    changes: { radiusKm: 10 },
    expectedText: '10 km',
  },
  {
    name: 'saving the radius',
    async prepare() {
      await press('5 km');
      fireEvent(screen.getAllByLabelText('Rayon')[0], 'valueChange', 12);
    },
    submitName: 'Enregistrer',
    changes: { radiusKm: 12 },
    expectedText: /à moins de 12 km/,
  },
];

describe.each(SETTINGS)('$name', ({ dog, prepare, submitName, changes, expectedText }) => {
  beforeEach(async () => {
    fetchDogs.mockResolvedValue([buildDog(dog)]);
    stubCallable(computeMatchesContract, () => ({ matches: [], nextCursor: null }));
    await renderApp('/friends', { user: TEST_USER });
    await prepare?.();
  });

  it('sends one request for a double tap', async () => {
    updateDog.mockImplementation(hangUntilTimeout);

    await pressTwice(submitName);

    expect(updateDog.mock.calls).toEqual([[expect.anything(), 'camille_0', changes]]);
  });

  it.each(CONNECTION_FAULTS)('can be retried when the connection %s', async (_fault, respond) => {
    updateDog.mockImplementation(respond);

    await press(submitName);
    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/^Cabot ne répond pas/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: submitName })).toBeEnabled();
  });

  it('shows the change although the response was lost', async () => {
    fetchDogs.mockResolvedValue([buildDog({ ...dog, ...changes })]);
    updateDog.mockImplementation(dropConnection);

    await press(submitName);
    await advanceTime();

    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
