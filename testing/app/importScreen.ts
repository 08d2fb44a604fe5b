import { screen } from 'expo-router/testing-library';

import { previewImportContract } from '@domain/import/importContracts';

import { queryClient } from '@/services/queryClient';

import { EDITOR } from '../editorRecords';
import { stubCallable } from './fakeServer';
import { advanceTime, press, renderApp } from './renderApp';

export const SLICE_RESULT = { counts: { new: 100, changed: 0, unchanged: 0, refused: 0 }, refusals: [] };

export const PREVIEW = {
  fileProblem: null,
  columns: [
    { name: 'nom', example: 'Café des Bains' },
    { name: 'enseigne', example: 'Chez Lou' },
  ],
  mapping: { name: 'nom' },
  counts: { new: 200, changed: 0, unchanged: 4, refused: 1 },
  sample: [{ row: 2, status: 'new', label: 'Café des Bains', detail: 'Rue des Bains 10' }],
  refusals: [{ cause: 'duplicateRow', row: 7, field: null, value: '2' }],
  warnings: [],
  job: { id: 'job-1', sliceCount: 2 },
};

export const PICKED_FILE = { fileName: 'lieux.csv', sizeBytes: 3, readBase64: async () => 'YTti' };

export async function renderImport(options = {}) {
  const services = await renderApp('/editor/import', { user: EDITOR, ...options });
  services.pickFile.mockResolvedValue(PICKED_FILE);
  return services;
}

export async function selectFile() {
  await press('Choisir un fichier');
  await advanceTime();
}

/** Returns the mock of `previewImport`. */
export async function renderPreview(overrides = {}) {
  const previewImport = stubCallable(previewImportContract, () => ({ ...PREVIEW, ...overrides }));
  await renderImport();
  await selectFile();
  return previewImport;
}

export async function restartApp() {
  screen.unmount();
  queryClient.clear();
  await renderImport();
}
