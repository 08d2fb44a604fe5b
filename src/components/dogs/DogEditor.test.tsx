import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import { Platform } from 'react-native';

import { createDog, deleteDog, fetchDogs, updateDog } from '@/services/dogs/dogRecords';
import { saveApproxLocation } from '@/services/matches/approxLocation';

import {
  CONNECTION_FAULTS,
  dropConnection,
  FAULT_TIMEOUT_MS,
  hangUntilTimeout,
} from '../../../testing/app/connectionFaults';
import {
  advanceTime,
  press,
  pressTwice,
  renderApp,
  TEST_USER,
  typeText,
} from '../../../testing/app/renderApp';
import { buildDog } from '../../../testing/dogRecords';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/matches/approxLocation');
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

function openEditor(overrides = {}, url = '/dogs/camille_0') {
  fetchDogs.mockResolvedValue([buildDog(overrides)]);
  return renderApp(url, { user: TEST_USER });
}

async function chooseBreed(query, optionName) {
  await press(/^Race,/);
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await press(optionName);
}

async function chooseBirthDate(date) {
  await press(/^Naissance,/);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await (Platform.OS === 'ios' ? press('Valider') : advanceTime());
}

async function fillNewDog() {
  await openEditor({}, '/dogs/new');
  await typeText('Nom', ' Pixel ');
  await chooseBreed('Ratier de Prague', /^Utiliser/);
  await chooseBirthDate(new Date(2023, 2, 14));
  await press('Mâle', 'radio');
  await press('Petite', 'radio');
  await press('Joueur', 'checkbox');
}

beforeEach(() => {
  createDog.mockResolvedValue('camille_1');
  updateDog.mockResolvedValue(undefined);
  deleteDog.mockResolvedValue(undefined);
  saveApproxLocation.mockResolvedValue(undefined);
});

it('creates a dog that is hidden from matching by default', async () => {
  await fillNewDog();

  await press('Enregistrer');

  expect(createDog.mock.calls.map(([, , fields]) => fields)).toEqual([
    {
      name: 'Pixel',
      breed: 'Ratier de Prague',
      birthDate: '2023-03-14',
      sex: 'm',
      size: 's',
      energy: 2,
      traits: ['playful'],
      photoUrl: null,
      matchable: false,
      radiusKm: 5,
    },
  ]);
});

it('names each missing field', async () => {
  await openEditor({}, '/dogs/new');

  await press('Enregistrer');

  expect(screen.getAllByRole('alert')).toHaveLength(6);
  expect(createDog).not.toHaveBeenCalled();
});

it('rejects a birth date in the future', async () => {
  await openEditor();
  await chooseBirthDate(new Date(2999, 0, 1));

  await press('Enregistrer');

  expect(screen.getByText('Cette date est dans le futur.')).toBeOnTheScreen();
});

it('disables the other traits once five are chosen', async () => {
  await openEditor({ traits: ['playful', 'calm', 'sociable', 'cuddly', 'curious'] });

  expect(screen.getByRole('checkbox', { name: 'Timide' })).toBeDisabled();
});

it('warns about a breed that Geneva bans', async () => {
  await openEditor();

  await chooseBreed('rott', 'Rottweiler');

  expect(screen.getByText('Race interdite à Genève')).toBeOnTheScreen();
});

it('writes only the edited fields', async () => {
  await openEditor();
  await typeText('Nom', 'Luna');

  await press('Enregistrer');

  expect(updateDog).toHaveBeenCalledWith(expect.anything(), 'camille_0', { name: 'Luna' });
});

it('keeps the input when saving fails', async () => {
  updateDog.mockRejectedValue(new FirebaseError('unknown', 'Network request failed'));
  await openEditor();
  await typeText('Nom', 'Luna');

  await press('Enregistrer');

  expect(screen.getByText(/^Cabot ne répond pas/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Luna');
});

it('asks before discarding changes', async () => {
  await openEditor();
  await typeText('Nom', 'Luna');

  await press('Retour');

  expect(screen.getByRole('button', { name: 'Abandonner' })).toBeOnTheScreen();
});

it('erases the stored position when the last visible dog is hidden', async () => {
  await openEditor();
  await press(/^Visible dans les rencontres/, 'switch');

  await press('Enregistrer');

  expect(saveApproxLocation).toHaveBeenCalledWith(expect.anything(), 'camille', null);
});

it('deletes the dog after a confirmation', async () => {
  await openEditor();
  await press('Supprimer ce profil');

  await press('Supprimer');

  expect(deleteDog).toHaveBeenCalledWith(expect.anything(), 'camille_0');
});

it('tells the owner that an editor has hidden the dog', async () => {
  await openEditor({ isModerated: true });

  expect(screen.getByText('Profil masqué par la modération')).toBeOnTheScreen();
});

it('says when the dog does not exist', async () => {
  await openEditor({}, '/dogs/camille_3');

  expect(screen.getByText('Profil introuvable')).toBeOnTheScreen();
});

it('creates one dog for a double tap', async () => {
  createDog.mockImplementation(hangUntilTimeout);
  await fillNewDog();

  await pressTwice('Enregistrer');

  expect(createDog).toHaveBeenCalledTimes(1);
});

it.each(CONNECTION_FAULTS)('keeps a new dog in the form when the connection %s', async (_fault, respond) => {
  createDog.mockImplementation(respond);
  await fillNewDog();

  await press('Enregistrer');
  await advanceTime(FAULT_TIMEOUT_MS);

  expect(screen.getByText(/^Cabot ne répond pas/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Race, Ratier de Prague' })).toBeOnTheScreen();
});

it('passes the failed attempt to a creation that is edited and retried', async () => {
  createDog.mockImplementationOnce(dropConnection);
  await fillNewDog();
  await press('Enregistrer');

  await typeText('Nom', 'Luna');
  await press('Enregistrer');

  expect(createDog.mock.lastCall.slice(2)).toMatchObject([{ name: 'Luna' }, [{ name: 'Pixel' }]]);
});

it('writes back an edit that is undone after a lost response', async () => {
  updateDog.mockImplementationOnce(dropConnection);
  await openEditor();
  await typeText('Nom', 'Luna');
  await press('Enregistrer');

  await typeText('Nom', 'Nala');
  await press('Enregistrer');

  expect(updateDog).toHaveBeenLastCalledWith(expect.anything(), 'camille_0', { name: 'Nala' });
});
