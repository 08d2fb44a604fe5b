import { screen } from 'expo-router/testing-library';

import {
  applyImportContract,
  exportPlacesContract,
  previewImportContract,
} from '@domain/import/importContracts';

import { setServerContent, stubCallable } from '../../../testing/app/fakeServer';
import {
  PICKED_FILE,
  PREVIEW,
  renderImport,
  renderPreview,
  selectFile,
  SLICE_RESULT,
} from '../../../testing/app/importScreen';
import { press, typeText } from '../../../testing/app/renderApp';
import { buildPlace } from '../../../testing/records';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'file-1' }));
jest.mock('@/services/editor/editorRecords', () => ({
  ...jest.requireActual('@/services/editor/editorRecords'),
  fetchUnpublishedRecords: async () => [],
}));

const REQUEST = { kind: 'places', fileBase64: 'YTti' };
const WARNING = {
  cause: 'untranslatableHours',
  row: 3,
  field: 'openingNotes',
  value: 'Mo 06:00+',
  recordName: 'Le Zinc',
};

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
    pickFile.mockResolvedValue({ ...PICKED_FILE, sizeBytes: 5_242_881, readBase64 });
    await selectFile();

    expect(screen.getByText(/Ce fichier dépasse 5\sMo/)).toBeOnTheScreen();
    expect(readBase64).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { pickFile } = await renderImport();
    pickFile.mockResolvedValue({ ...PICKED_FILE, readBase64: () => Promise.reject(new Error('ENOENT')) });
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
    await press('À revoir', 'radio');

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
    await typeText('Ligne d’en-tête (0 si aucune)', '3');
    await press('Actualiser l’aperçu');

    expect(previewImport.mock.lastCall).toStrictEqual([{ ...REQUEST, headerRow: 3 }]);
  });

  it('leads from the count of the warnings to their list', async () => {
    await renderPreview({ warnings: [WARNING] });
    await press(/Une valeur n’a pas pu être lue/);

    expect(screen.getByText(/^Ligne 3 · Le Zinc · Horaires · «.Mo 06:00\+.»$/)).toBeOnTheScreen();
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

  it('lists the warnings in the summary', async () => {
    stubCallable(applyImportContract, () => SLICE_RESULT);
    await renderPreview({ warnings: [WARNING] });
    await press('Importer 200 fiches');

    expect(screen.getByText(/^Le lieu est importé sans ces horaires/)).toBeOnTheScreen();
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
