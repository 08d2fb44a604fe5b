import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { FirebaseError } from 'firebase/app';
import { Platform } from 'react-native';

import { uploadPhotoContract } from '@domain/photos/uploadPhotoContract';

import { createDog, deleteDog, fetchDogs, updateDog } from '@/services/dogs/dogRecords';
import { saveApproxLocation } from '@/services/matches/approxLocation';

import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog } from '../../../testing/dogRecords';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/matches/approxLocation');
jest.mock('@/services/photos/resizePhoto', () => ({ resizePhoto: async () => '/9j/' }));
jest.mock('expo-image-picker');
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

const PHOTO_PATH = 'servePhoto/abcdefghij0123456789';

function openEditor(overrides = {}, url = '/dogs/camille_0') {
  fetchDogs.mockResolvedValue([buildDog(overrides)]);
  return renderApp(url, { user: TEST_USER });
}

async function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Nom'), name);
  await advanceTime();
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

beforeEach(() => {
  createDog.mockResolvedValue('camille_1');
  updateDog.mockResolvedValue(undefined);
  deleteDog.mockResolvedValue(undefined);
  saveApproxLocation.mockResolvedValue(undefined);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///dog.jpg', width: 9, height: 9 }],
  });
});

it('creates a dog that is hidden from matching by default', async () => {
  await openEditor({}, '/dogs/new');
  await typeName(' Pixel ');
  await chooseBreed('Ratier de Prague', /^Utiliser/);
  await chooseBirthDate(new Date(2023, 2, 14));
  await press('Mâle', 'radio');
  await press('Petite', 'radio');
  await press('Joueur', 'checkbox');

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
  await typeName('Luna');

  await press('Enregistrer');

  expect(updateDog).toHaveBeenCalledWith(expect.anything(), 'camille_0', { name: 'Luna' });
});

it('keeps the input when saving fails', async () => {
  updateDog.mockRejectedValue(new FirebaseError('unknown', 'Network request failed'));
  await openEditor();
  await typeName('Luna');

  await press('Enregistrer');

  expect(screen.getByText(/^Cabot ne répond pas/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Luna');
});

it('asks before discarding changes', async () => {
  await openEditor();
  await typeName('Luna');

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

it('saves the path of an uploaded photo', async () => {
  stubCallable(uploadPhotoContract, () => ({ photoPath: PHOTO_PATH }));
  await openEditor();
  await press('Ajouter une photo');
  await press('Choisir dans la galerie');

  await press('Enregistrer');

  expect(updateDog).toHaveBeenCalledWith(expect.anything(), 'camille_0', { photoUrl: PHOTO_PATH });
});

it('shows the upload and disables saving until it ends', async () => {
  stubCallable(uploadPhotoContract, () => new Promise(() => undefined));
  await openEditor();
  await press('Ajouter une photo');

  await press('Choisir dans la galerie');

  expect(screen.getByRole('progressbar', { name: 'Envoi…' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enregistrer' })).toBeDisabled();
});

it('leads to the settings when the camera is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { openSystemSettings } = await openEditor();
  await press('Ajouter une photo');
  await press('Prendre une photo');

  await press(/Appareil photo refusé/);

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('says when the dog does not exist', async () => {
  await openEditor({}, '/dogs/camille_3');

  expect(screen.getByText('Profil introuvable')).toBeOnTheScreen();
});
