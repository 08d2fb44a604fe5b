import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { FunctionsError } from 'firebase/functions';

import {
  applyImportContract,
  exportPlacesContract,
  previewImportContract,
} from '@domain/import/importContracts';

import { stubCallable } from '../../../testing/app/fakeServer';
import {
  PREVIEW,
  renderImport,
  renderPreview,
  restartApp,
  selectFile,
  SLICE_RESULT,
} from '../../../testing/app/importScreen';
import { dropConnection, hangUntilTimeout, FAULT_TIMEOUT_MS } from '../../../testing/app/connectionFaults';
import { advanceTime, press, pressTwice } from '../../../testing/app/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'file-1' }));

describe('preview', () => {
  async function renderFailingPreview(respond) {
    const previewImport = stubCallable(previewImportContract, () => PREVIEW).mockImplementationOnce(respond);
    await renderImport();
    await selectFile();
    return previewImport;
  }

  it('opens one file picker for a double tap', async () => {
    const { pickFile } = await renderImport();

    await pressTwice('Choisir un fichier');

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('says that the server does not answer after a timeout', async () => {
    await renderFailingPreview(hangUntilTimeout);

    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });

  it('retries with the same file after a dropped connection', async () => {
    await renderFailingPreview(dropConnection);

    await press('Réessayer');

    expect(screen.getByRole('button', { name: 'Importer 200 fiches' })).toBeOnTheScreen();
  });

  it('uploads the file once for a double tap on the retry button', async () => {
    const previewImport = await renderFailingPreview(dropConnection);
    previewImport.mockClear().mockImplementation(hangUntilTimeout);

    await pressTwice('Réessayer');

    expect(previewImport).toHaveBeenCalledTimes(1);
  });

  it('keeps the options after a dropped connection', async () => {
    const previewImport = await renderPreview();
    await press('Réglages', 'radio');
    await press('Bar', 'radio');
    previewImport.mockImplementationOnce(dropConnection);
    await press('Actualiser l’aperçu');

    await press('Réessayer');

    expect(previewImport.mock.calls.map(([{ category }]) => category)).toEqual([undefined, 'bar', 'bar']);
  });
});

describe('job', () => {
  /** The first slice is applied, and `respond` answers the first request for the second. */
  async function renderInterruptedImport(respond = dropConnection) {
    const applyImport = stubCallable(applyImportContract, () => SLICE_RESULT);
    applyImport.mockResolvedValueOnce(SLICE_RESULT).mockImplementationOnce(respond);
    await renderPreview();
    await press('Importer 200 fiches');
    return applyImport;
  }

  function listSliceIndexes(applyImport) {
    return applyImport.mock.calls.map(([{ sliceIndex }]) => sliceIndex);
  }

  it('sends each slice once for a double tap on the confirmation', async () => {
    const applyImport = stubCallable(applyImportContract, () => SLICE_RESULT);
    await renderPreview();

    await pressTwice('Importer 200 fiches');

    expect(listSliceIndexes(applyImport)).toEqual([0, 1]);
  });

  it('resumes once for a double tap', async () => {
    const applyImport = await renderInterruptedImport();

    await pressTwice('Reprendre l’import');

    expect(listSliceIndexes(applyImport)).toEqual([0, 1, 1]);
  });

  it('says that the server does not answer after a timeout', async () => {
    await renderInterruptedImport(hangUntilTimeout);

    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });

  it('shows the progress after a dropped connection', async () => {
    await renderInterruptedImport();

    expect(screen.getByRole('progressbar', { name: 'Avancement de l’import' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('counts a repeated slice once', async () => {
    await renderInterruptedImport();

    await press('Reprendre l’import');

    expect(screen.getByLabelText('200 nouveaux')).toBeOnTheScreen();
  });

  it('resumes at the failed slice after a restart', async () => {
    const applyImport = await renderInterruptedImport();
    await restartApp();

    await press('Reprendre l’import');

    expect(listSliceIndexes(applyImport)).toEqual([0, 1, 1]);
  });

  it('does not restore an abandoned job', async () => {
    await renderInterruptedImport();
    await press('Abandonner');
    await press('Abandonner l’import');

    await restartApp();

    expect(screen.getByRole('button', { name: 'Choisir un fichier' })).toBeOnTheScreen();
  });

  it('reports an expired job', async () => {
    await renderInterruptedImport(() =>
      Promise.reject(new FunctionsError('failed-precondition', '', { reason: 'importExpired' })),
    );

    expect(screen.getByRole('heading', { name: 'Cet import a expiré' })).toBeOnTheScreen();
  });

  it('completes when its progress cannot be stored', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    stubCallable(applyImportContract, () => SLICE_RESULT);
    await renderPreview();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await press('Importer 200 fiches');

    expect(screen.getByRole('heading', { name: 'Import terminé' })).toBeOnTheScreen();
    warn.mockRestore();
  });
});

describe('export', () => {
  it('sends one request for a double tap', async () => {
    const exportPlaces = stubCallable(exportPlacesContract, hangUntilTimeout);
    await renderImport();

    await pressTwice(/^Exporter les lieux/);

    expect(exportPlaces).toHaveBeenCalledTimes(1);
  });

  it('says that the server does not answer after a dropped connection', async () => {
    stubCallable(exportPlacesContract, dropConnection);
    await renderImport();

    await press(/^Exporter les lieux/);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });
});
