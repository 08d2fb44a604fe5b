import * as ImagePicker from 'expo-image-picker';
import { screen } from 'expo-router/testing-library';
import { FunctionsError } from 'firebase/functions';

import { saveContentContract } from '@domain/editor/saveContentContract';
import { uploadPhotoContract } from '@domain/photos/uploadPhotoContract';

import { fetchEditableRecord, fetchUnpublishedRecords } from '@/services/editor/editorRecords';

import { setServerContent, stubCallable } from '../../../testing/app/fakeServer';
import { EDITOR } from '../../../testing/editorRecords';
import { dropConnection, hangUntilTimeout, FAULT_TIMEOUT_MS } from '../../../testing/app/connectionFaults';
import { advanceTime, press, pressTwice, renderApp, typeText } from '../../../testing/app/renderApp';
import { buildPlace } from '../../../testing/records';

jest.mock('expo-image-picker');
jest.mock('@/services/photos/resizePhoto', () => ({ resizePhoto: async () => '/9j/' }));
jest.mock('@/services/editor/editorRecords', () => ({
  ...jest.requireActual('@/services/editor/editorRecords'),
  fetchEditableRecord: jest.fn(),
  fetchUnpublishedRecords: jest.fn(),
}));

const CONFLICT_ERROR = new FunctionsError('failed-precondition', '', { reason: 'versionConflict' });
const UNPUBLISHED_PLACE = buildPlace({ active: false, editVersion: 2 });

/** Returns the mock of `saveContent`, which `respond` answers. */
async function renderPlaceForm(overrides = {}, respond = () => ({})) {
  fetchEditableRecord.mockResolvedValue(buildPlace(overrides));
  await renderApp('/editor/places/place-1', { user: EDITOR });
  return stubCallable(saveContentContract, respond);
}

describe.each([
  { name: 'publishing', isInitiallyActive: false },
  { name: 'unpublishing', isInitiallyActive: true },
])('$name', ({ isInitiallyActive }) => {
  async function togglePublication(respond) {
    const saveContent = await renderPlaceForm({ active: isInitiallyActive }, respond);
    await press(/Publié/, 'switch');
    return saveContent;
  }

  it('sends one request for a double tap', async () => {
    const saveContent = await togglePublication(hangUntilTimeout);

    await pressTwice('Enregistrer');

    expect(saveContent).toHaveBeenCalledTimes(1);
  });

  it('says that the server does not answer after a timeout', async () => {
    await togglePublication(hangUntilTimeout);
    await press('Enregistrer');

    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });

  it('sends the change again after a dropped connection', async () => {
    const saveContent = await togglePublication(dropConnection);
    await press('Enregistrer');

    await press('Enregistrer');

    const request = { expectedVersion: 1, fields: { active: !isInitiallyActive } };
    expect(saveContent.mock.calls).toMatchObject([[request], [request]]);
  });
});

describe('an unpublishing whose response is lost', () => {
  it('shows in the list after the form is left', async () => {
    fetchEditableRecord.mockResolvedValue(buildPlace());
    fetchUnpublishedRecords.mockResolvedValue([]);
    stubCallable(saveContentContract, () => {
      setServerContent({ places: [] });
      fetchUnpublishedRecords.mockResolvedValue([UNPUBLISHED_PLACE]);
      return dropConnection();
    });
    await renderApp('/editor/places', { user: EDITOR, content: { places: [buildPlace()] } });
    await press(/Parc des Bastions/);
    await press(/Publié/, 'switch');
    await press('Enregistrer');

    await press('Retour');
    await press('Abandonner');

    expect(screen.getByRole('button', { name: /Parc des Bastions/ })).toHaveTextContent(/Non publié/);
  });

  it('can be undone from the same form', async () => {
    const saveContent = await renderPlaceForm();
    saveContent.mockImplementationOnce(dropConnection).mockRejectedValueOnce(CONFLICT_ERROR);
    await press(/Publié/, 'switch');
    await press('Enregistrer');
    fetchEditableRecord.mockResolvedValue(UNPUBLISHED_PLACE);
    await press(/Publié/, 'switch');
    await press('Enregistrer');

    await press(/Enregistrer quand même/);

    expect(saveContent.mock.lastCall).toMatchObject([{ expectedVersion: 2, fields: { active: true } }]);
  });
});

it('overwrites another version once for a double tap', async () => {
  const saveContent = await renderPlaceForm({}, () => Promise.reject(CONFLICT_ERROR));
  await press('Enregistrer');
  saveContent.mockClear().mockImplementation(hangUntilTimeout);

  await pressTwice(/Enregistrer quand même/);

  expect(saveContent).toHaveBeenCalledTimes(1);
});

describe('a photo upload', () => {
  const PHOTO_PATH = `servePhoto/${'a'.repeat(20)}`;

  async function openPhotoSheet(respond) {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///park.jpg', width: 9, height: 9 }],
    });
    const saveContent = await renderPlaceForm();
    await typeText('Nom', 'Parc Bertrand');
    await press('Ajouter une photo');
    return { saveContent, uploadPhoto: stubCallable(uploadPhotoContract, respond) };
  }

  it('sends one request for a double tap', async () => {
    const { uploadPhoto } = await openPhotoSheet(hangUntilTimeout);

    await pressTwice('Choisir dans la galerie');

    expect(uploadPhoto).toHaveBeenCalledTimes(1);
  });

  it('disables saving while it hangs', async () => {
    await openPhotoSheet(hangUntilTimeout);

    await press('Choisir dans la galerie');

    expect(screen.getByRole('button', { name: 'Enregistrer' })).toBeDisabled();
  });

  it('says that the server does not answer after a timeout', async () => {
    await openPhotoSheet(hangUntilTimeout);
    await press('Choisir dans la galerie');

    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });

  it('leaves the other edits to be saved after a dropped connection', async () => {
    const { saveContent } = await openPhotoSheet(dropConnection);
    await press('Choisir dans la galerie');

    await press('Enregistrer');

    expect(saveContent.mock.lastCall).toMatchObject([{ fields: { name: 'Parc Bertrand', photos: [] } }]);
  });

  it('sends the same photo again after a dropped connection', async () => {
    const { saveContent, uploadPhoto } = await openPhotoSheet(() => ({ photoPath: PHOTO_PATH }));
    uploadPhoto.mockImplementationOnce(dropConnection);
    await press('Choisir dans la galerie');

    await press(/Réessayer/);
    await press('Enregistrer');

    expect(saveContent.mock.lastCall).toMatchObject([{ fields: { photos: [PHOTO_PATH] } }]);
  });
});
