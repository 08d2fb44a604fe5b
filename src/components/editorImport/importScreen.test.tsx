import { fireEvent, screen } from 'expo-router/testing-library';
import { FunctionsError } from 'firebase/functions';

import {
  applyImportContract,
  exportPlacesContract,
  previewImportContract,
} from '@domain/import/importContracts';

import { queryClient } from '@/services/queryClient';

import { setServerContent, stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildPlace } from '../../../testing/records';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'file-1' }));
jest.mock('@/services/editor/editorRecords', () => ({
  ...jest.requireActual('@/services/editor/editorRecords'),
  fetchUnpublishedRecords: async () => [],
}));

const NO_COUNTS = { new: 0, changed: 0, unchanged: 0, refused: 0 };
const SLICE_RESULT = { counts: { ...NO_COUNTS, new: 100 }, refusals: [] };

const PREVIEW = {
  fileProblem: null,
  columns: [
    { name: 'nom', example: 'Café des Bains' },
    { name: 'enseigne', example: 'Chez Lou' },
  ],
  mapping: { name: 'nom' },
  counts: { new: 200, changed: 0, unchanged: 4, refused: 1 },
  sample: [{ row: 2, status: 'new', label: 'Café des Bains', detail: 'Rue des Bains 10' }],
  refusals: [{ cause: 'duplicateRow', row: 7, field: null, value: '2' }],
  job: { id: 'job-1', sliceCount: 2 },
};

const FILE = { fileName: 'lieux.csv', sizeBytes: 3, readBase64: async () => 'YTti' };
const REQUEST = { kind: 'places', fileBase64: 'YTti' };

async function renderImport(options = {}) {
  const services = await renderApp('/editor/import', { user: { ...TEST_USER, isEditor: true }, ...options });
  services.pickFile.mockResolvedValue(FILE);
  return services;
}

async function selectFile() {
  await press('Choisir un fichier');
  await advanceTime();
}

async function renderPreview(overrides = {}) {
  const previewImport = stubCallable(previewImportContract, () => ({ ...PREVIEW, ...overrides }));
  await renderImport();
  await selectFile();
  return previewImport;
}

/** The first slice is applied, and the second fails once with `error`. */
async function renderInterruptedImport(error = new FunctionsError('internal')) {
  const applyImport = stubCallable(applyImportContract, () => SLICE_RESULT);
  applyImport.mockResolvedValueOnce(SLICE_RESULT).mockRejectedValueOnce(error);
  await renderPreview();
  await press('Importer 200 fiches');
  return applyImport;
}

async function restartApp() {
  screen.unmount();
  queryClient.clear();
  await renderImport();
}

describe('file selection', () => {
  it('sends the file with the selected kind', async () => {
    const previewImport = stubCallable(previewImportContract, () => PREVIEW);
    await renderImport();
    await press('Zones rouges', 'radio');
    await selectFile();

    expect(previewImport.mock.calls).toEqual([[{ kind: 'red-zones', fileBase64: 'YTti' }]]);
  });

  it('refuses a file over 5 MB without reading it', async () => {
    const { pickFile } = await renderImport();
    const readBase64 = jest.fn();
    pickFile.mockResolvedValue({ ...FILE, sizeBytes: 5_242_881, readBase64 });
    await selectFile();

    expect(screen.getByText(/Ce fichier dépasse 5\sMo/)).toBeOnTheScreen();
    expect(readBase64).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { pickFile } = await renderImport();
    pickFile.mockResolvedValue({ ...FILE, readBase64: () => Promise.reject(new Error('ENOENT')) });
    await selectFile();

    expect(screen.getByText(/Ce fichier n’a pas pu être ouvert/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderImport({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Choisir un fichier' })).toBeDisabled();
  });
});

describe('preview', () => {
  it('shows the counts and the sample', async () => {
    await renderPreview();

    expect(screen.getByLabelText('200 nouveaux')).toBeOnTheScreen();
    expect(screen.getByText('Ligne 2 · Rue des Bains 10')).toBeOnTheScreen();
  });

  it('shows the row and the cause of a refusal', async () => {
    await renderPreview();
    await press('Refus', 'radio');

    expect(screen.getByText('Ligne 7')).toBeOnTheScreen();
    expect(screen.getByText('Cette ligne répète la ligne 2.')).toBeOnTheScreen();
  });

  it('names the missing column of a rejected file', async () => {
    await renderPreview({
      fileProblem: { cause: 'missingColumn', row: null, field: 'category', value: null },
      job: null,
    });

    expect(screen.getByText(/Catégorie\sCette information est obligatoire/)).toBeOnTheScreen();
  });

  it('sends several option changes in one request', async () => {
    const previewImport = await renderPreview();
    await press('Réglages', 'radio');
    await press('Bar', 'radio');
    await press('Inverser latitude et longitude', 'switch');
    await press('Actualiser l’aperçu');

    expect(previewImport.mock.calls).toEqual([
      [REQUEST],
      [{ ...REQUEST, category: 'bar', swapCoordinates: true }],
    ]);
  });

  it('unmaps the previous field of a reassigned column', async () => {
    const previewImport = await renderPreview();
    await press('Réglages', 'radio');
    await press(/^Description/);
    await press(/^nom/, 'radio');
    await press('Actualiser l’aperçu');

    expect(previewImport).toHaveBeenLastCalledWith({
      ...REQUEST,
      mapping: { name: null, description: 'nom' },
    });
  });

  it('discards the mapping when the header row changes', async () => {
    const previewImport = await renderPreview();
    await press('Réglages', 'radio');
    await press(/^Description/);
    await press(/^enseigne/, 'radio');
    fireEvent.changeText(screen.getByLabelText('Ligne d’en-tête (0 si aucune)'), '3');
    await press('Actualiser l’aperçu');

    expect(previewImport.mock.lastCall).toStrictEqual([{ ...REQUEST, headerRow: 3 }]);
  });

  it('retries a failed request with the same file', async () => {
    stubCallable(previewImportContract, () => PREVIEW).mockRejectedValueOnce(new FunctionsError('internal'));
    await renderImport();
    await selectFile();
    await press('Réessayer');

    expect(screen.getByRole('button', { name: 'Importer 200 fiches' })).toBeOnTheScreen();
  });
});

describe('job', () => {
  it('sums the slices and the preview in the summary', async () => {
    stubCallable(applyImportContract, () => SLICE_RESULT);
    await renderPreview();
    await press('Importer 200 fiches');

    expect(screen.getByRole('heading', { name: 'Import terminé' })).toBeOnTheScreen();
    expect(screen.getByLabelText('200 nouveaux')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 inchangés')).toBeOnTheScreen();
  });

  it('lists the imported records', async () => {
    stubCallable(applyImportContract, () => SLICE_RESULT);
    await renderPreview();
    setServerContent({ places: [buildPlace({ name: 'Chez Lou' })] });
    await press('Importer 200 fiches');
    await press('Voir la liste');

    expect(screen.getByText('Chez Lou')).toBeOnTheScreen();
  });

  it('shows the progress of an interrupted job', async () => {
    await renderInterruptedImport();

    expect(screen.getByRole('progressbar', { name: 'Avancement de l’import' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('resumes at the failed slice after a restart', async () => {
    const applyImport = await renderInterruptedImport();
    await restartApp();
    await press('Reprendre l’import');

    expect(applyImport.mock.calls.map(([{ sliceIndex }]) => sliceIndex)).toEqual([0, 1, 1]);
    expect(screen.getByLabelText('200 nouveaux')).toBeOnTheScreen();
  });

  it('does not restore an abandoned job', async () => {
    await renderInterruptedImport();
    await press('Abandonner');
    await press('Abandonner l’import');
    await restartApp();

    expect(screen.getByRole('button', { name: 'Choisir un fichier' })).toBeOnTheScreen();
  });

  it('reports an expired job', async () => {
    await renderInterruptedImport(new FunctionsError('failed-precondition', '', { reason: 'importExpired' }));

    expect(screen.getByRole('heading', { name: 'Cet import a expiré' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the CSV file of the places', async () => {
    stubCallable(exportPlacesContract, () => ({ csv: 'nom\r\nChez Lou', placeCount: 1 }));
    const { shareFile } = await renderImport();
    await press(/^Exporter les lieux/);

    expect(shareFile).toHaveBeenCalledWith({
      fileName: 'cabot-lieux.csv',
      mimeType: 'text/csv',
      content: 'nom\r\nChez Lou',
    });
  });
});
