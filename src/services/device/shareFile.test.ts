import { shareAsync } from 'expo-sharing';

import { deleteSharedFile, shareFile } from './shareFile';

const SHARED_FILE = { fileName: 'balade.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };

const mockContentsByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      exists: mockContentsByUri.has(uri),
      create: jest.fn(),
      write: (content) => mockContentsByUri.set(uri, content),
      delete() {
        if (!mockContentsByUri.delete(uri)) {
          throw new Error(`uri ${uri} does not exist`);
        }
      },
    };
  }),
}));

it('writes the content to the file', async () => {
  await shareFile(SHARED_FILE);

  expect(mockContentsByUri.get('file:///cache/balade.ics')).toBe('BEGIN:VCALENDAR');
});

it('shares the file with its name and MIME type', async () => {
  await shareFile(SHARED_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/balade.ics', { mimeType: 'text/calendar' });
});

it('deletes a shared file', async () => {
  await shareFile(SHARED_FILE);

  deleteSharedFile('balade.ics');

  expect(mockContentsByUri.has('file:///cache/balade.ics')).toBe(false);
});

it('ignores the deletion of a file that was never shared', () => {
  expect(() => deleteSharedFile('unknown.json')).not.toThrow();
});
