import { screen } from 'expo-router/testing-library';
import { FunctionsError } from 'firebase/functions';

import { convertArticleBodyContract } from '@domain/editor/editorContracts';
import { saveContentContract } from '@domain/editor/saveContentContract';

import { fetchEditableRecord, fetchUnpublishedRecords } from '@/services/editor/editorRecords';

import { setServerContent, stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER, typeText } from '../../../testing/app/renderApp';
import { buildArticle } from '../../../testing/contentRecords';
import { EDITOR } from '../../../testing/editorRecords';
import { buildPlace } from '../../../testing/records';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn(jest.requireActual('node:crypto').randomUUID) }));
jest.mock('@/services/editor/editorRecords', () => ({
  ...jest.requireActual('@/services/editor/editorRecords'),
  fetchEditableRecord: jest.fn(),
  fetchUnpublishedRecords: jest.fn(),
}));

const PARK = buildPlace({ verifiedAt: Date.now() });
const BAR = buildPlace({ id: 'bar', category: 'bar', name: 'Le Zinc' });
const CLOSED_BAR = buildPlace({ id: 'closed', category: 'bar', name: 'Chez Gaston', active: false });

const CONFLICT_ERROR = new FunctionsError('failed-precondition', '', { reason: 'versionConflict' });

const ARTICLE = buildArticle({ title: 'La laisse', body: '<p>En ville</p>' });

let saveContent;

beforeEach(() => {
  fetchUnpublishedRecords.mockResolvedValue([CLOSED_BAR]);
  fetchEditableRecord.mockResolvedValue(PARK);
  saveContent = stubCallable(saveContentContract, () => ({}));
});

function renderEditor(url, options = {}) {
  return renderApp(url, { user: EDITOR, content: { places: [PARK, BAR] }, ...options });
}

function getLastSave() {
  return saveContent.mock.lastCall[0];
}

describe('access', () => {
  it.each([
    ['a guest', null],
    ['an owner', TEST_USER],
  ])('shows %s that the mode is for editors', async (_role, user) => {
    await renderEditor('/editor/places', { user });

    expect(screen.getByRole('heading', { name: 'Réservé à l’équipe' })).toBeOnTheScreen();
  });

  it('explains a link to a record that does not exist', async () => {
    fetchEditableRecord.mockResolvedValue(null);

    await renderEditor('/editor/places/gone');

    expect(screen.getByText('Ce contenu n’existe pas, ou plus.')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('includes and marks unpublished records', async () => {
    await renderEditor('/editor/places');

    expect(screen.getByRole('button', { name: /Chez Gaston/ })).toHaveTextContent(/Non publié/);
  });

  it('narrows to the search text', async () => {
    await renderEditor('/editor/places');

    await typeText('Rechercher', 'zinc');

    expect(screen.getByText('Le Zinc')).toBeOnTheScreen();
    expect(screen.queryByText('Parc des Bastions')).not.toBeOnTheScreen();
  });

  it('opens on the places to verify from the home screen', async () => {
    await renderEditor('/editor');

    await press(/lieu à vérifier/);

    expect(screen.getByText('Accueil inconnu')).toBeOnTheScreen();
    expect(screen.queryByText('Parc des Bastions')).not.toBeOnTheScreen();
  });

  it('shows the change after a save', async () => {
    await renderEditor('/editor/places');
    await press(/Parc des Bastions/);
    await typeText('Nom', 'Parc Bertrand');
    setServerContent({ places: [{ ...PARK, name: 'Parc Bertrand' }] });

    await press('Enregistrer');

    expect(screen.getByRole('button', { name: /Parc Bertrand/ })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('shows the errors beside the fields and sends nothing', async () => {
    await renderEditor('/editor/places/new');

    await press('Enregistrer');

    expect(screen.getByText('Ce champ est obligatoire.')).toBeOnTheScreen();
    expect(screen.getByText('Placez le repère sur la carte.')).toBeOnTheScreen();
    expect(saveContent).not.toHaveBeenCalled();
  });

  it('explains that a place far from the city cannot be published', async () => {
    fetchEditableRecord.mockResolvedValue({ ...PARK, lat: 48.85, lon: 2.35 });
    await renderEditor('/editor/places/place-1');

    await press('Enregistrer');

    expect(screen.getByText('Cet endroit est trop loin de Genève pour être publié.')).toBeOnTheScreen();
    expect(saveContent).not.toHaveBeenCalled();
  });

  it('unpublishes a record', async () => {
    await renderEditor('/editor/places/place-1');

    await press(/Publié/, 'switch');
    await press('Enregistrer');

    expect(getLastSave()).toMatchObject({ id: 'place-1', expectedVersion: 1, fields: { active: false } });
  });

  it('retries a failed creation with the same id and values', async () => {
    saveContent.mockRejectedValueOnce(new FunctionsError('deadline-exceeded'));
    await renderEditor('/editor/promotions/new');
    await typeText('Commerce', 'Au Poil');
    await typeText('Titre', 'Premier bain');
    await typeText('Remise', '−20 %');
    await press('Toilettage', 'radio');

    await press('Enregistrer');
    await press('Enregistrer');

    expect(saveContent.mock.calls[1]).toEqual(saveContent.mock.calls[0]);
    expect(getLastSave()).toMatchObject({ expectedVersion: null, fields: { title: 'Premier bain' } });
  });
});

describe('a conflict', () => {
  async function causeConflict() {
    await renderEditor('/editor/places/place-1');
    await typeText('Nom', 'Mon nom');
    fetchEditableRecord.mockResolvedValue({
      ...PARK,
      name: 'Son nom',
      phone: '022 123 45 67',
      editVersion: 2,
    });
    saveContent.mockRejectedValueOnce(CONFLICT_ERROR);
    await press('Enregistrer');
  }

  it('keeps what was typed', async () => {
    await causeConflict();

    await press('Reprendre la saisie');

    expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Mon nom');
  });

  it('loads the other version on request', async () => {
    await causeConflict();

    await press(/Charger sa version/);

    expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Son nom');
    expect(screen.getByLabelText(/^Téléphone/)).toHaveDisplayValue('022 123 45 67');
  });

  it('overwrites only the edited fields on request', async () => {
    await causeConflict();

    await press(/Enregistrer quand même/);

    expect(getLastSave()).toMatchObject({
      expectedVersion: 2,
      fields: { name: 'Mon nom', phone: '022 123 45 67' },
    });
  });

  it('shows both edits instead of saving when they are invalid together', async () => {
    fetchEditableRecord.mockResolvedValue({ ...PARK, active: false });
    await renderEditor('/editor/places/place-1');
    await press(/Publié/, 'switch');
    fetchEditableRecord.mockResolvedValue({
      ...PARK,
      name: 'Son nom',
      lat: 48.85,
      active: false,
      editVersion: 2,
    });
    saveContent.mockRejectedValueOnce(CONFLICT_ERROR);
    await press('Enregistrer');

    await press(/Enregistrer quand même/);

    expect(saveContent).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Son nom');
    expect(screen.getByRole('switch', { name: /Publié/ })).toBeChecked();
    expect(screen.getByText('Corrigez les champs signalés en rouge.')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  beforeEach(async () => {
    fetchEditableRecord.mockResolvedValue(ARTICLE);
    stubCallable(convertArticleBodyContract, ({ targetFormat }) => ({
      body: targetFormat === 'html' ? '<p>En ville</p>' : 'En ville',
    }));
    fetchUnpublishedRecords.mockResolvedValue([]);
    await renderEditor('/editor/infoArticles', { content: { infoArticles: [ARTICLE] } });
    await press(/La laisse/);
    await advanceTime();
  });

  it('keeps its stored HTML when the text is not edited', async () => {
    await typeText('Rang dans la rubrique', '25');

    await press('Enregistrer');

    expect(getLastSave().fields).toMatchObject({ order: 25, body: '<p>En ville</p>', bodyFormat: 'html' });
  });

  it('is sent as Markdown after a toolbar command', async () => {
    await press('Intertitre');

    await press('Enregistrer');

    expect(getLastSave().fields).toMatchObject({ body: '## En ville', bodyFormat: 'markdown' });
  });
});
