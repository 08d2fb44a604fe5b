import { getDocumentAsync } from 'expo-document-picker';

import { pickFile } from './pickFile';

const mockReadBase64 = jest.fn(async () => 'bm9t');

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 3, base64: mockReadBase64 })) }));

beforeEach(() => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'lieux.csv', uri: 'file:///cache/lieux.csv' }] });
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

it('returns the name and size without reading the file', async () => {
  expect(await pickFile()).toMatchObject({ fileName: 'lieux.csv', sizeBytes: 3 });
  expect(mockReadBase64).not.toHaveBeenCalled();
});

it('reads the content on demand', async () => {
  const file = await pickFile();

  expect(await file.readBase64()).toBe('bm9t');
});
