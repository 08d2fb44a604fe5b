import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { FunctionsError } from 'firebase/functions';

import { uploadPhotoContract } from '@domain/photos/uploadPhotoContract';

import { fetchDogs, updateDog } from '@/services/dogs/dogRecords';

import { CONNECTION_FAULTS, FAULT_TIMEOUT_MS } from '../../../testing/app/connectionFaults';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, pressTwice, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog } from '../../../testing/dogRecords';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/photos/resizePhoto', () => ({ resizePhoto: async () => '/9j/' }));
jest.mock('expo-image-picker');

const PHOTO_PATH = 'servePhoto/abcdefghij0123456789';
const PICKER_RESULT = { assets: [{ uri: 'file:///dog.jpg' }] };

let uploadPhoto;

function openEditor() {
  return renderApp('/dogs/camille_0', { user: TEST_USER });
}

async function choosePhoto() {
  await press('Ajouter une photo');
  await press('Choisir dans la galerie');
}

beforeEach(() => {
  fetchDogs.mockResolvedValue([buildDog()]);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  uploadPhoto = stubCallable(uploadPhotoContract, () => ({ photoPath: PHOTO_PATH }));
});

it('saves the path of an uploaded photo', async () => {
  await openEditor();
  await choosePhoto();

  await press('Enregistrer');

  expect(updateDog).toHaveBeenCalledWith(expect.anything(), 'camille_0', { photoUrl: PHOTO_PATH });
});

it('shows the upload and disables saving until it ends', async () => {
  uploadPhoto.mockReturnValue(new Promise(() => undefined));
  await openEditor();
  await choosePhoto();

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

it('opens one picker for a double tap', async () => {
  await openEditor();
  await press('Ajouter une photo');

  await pressTwice('Choisir dans la galerie');

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

it('uploads a photo that was picked while Android had destroyed the activity', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);

  await openEditor();

  expect(screen.getByRole('button', { name: 'Changer la photo' })).toBeOnTheScreen();
});

it('asks for another image when the server cannot decode it', async () => {
  uploadPhoto.mockRejectedValue(new FunctionsError('failed-precondition', '', { reason: 'invalidImage' }));
  await openEditor();

  await choosePhoto();

  expect(screen.getByText(/^Cette image n’a pas pu être lue/)).toBeOnTheScreen();
});

describe.each(CONNECTION_FAULTS)('when the connection %s', (_fault, respond) => {
  beforeEach(async () => {
    uploadPhoto.mockImplementationOnce(respond);
    await openEditor();
    await choosePhoto();
    await advanceTime(FAULT_TIMEOUT_MS);
  });

  it('says that the server does not answer', () => {
    expect(screen.getByText(/^Cabot ne répond pas/)).toBeOnTheScreen();
  });

  it('uploads the same photo on a retry', async () => {
    await press(/La photo n’a pas été envoyée/);

    expect(screen.getByRole('button', { name: 'Changer la photo' })).toBeOnTheScreen();
  });
});
