import { shareAsync } from 'expo-sharing';

import { shareFile } from './shareFile';

const SHARED_FILE = { fileName: 'balade.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), create: jest.fn(), write: mockWrite })),
}));

it('writes the content to the file', async () => {
  await shareFile(SHARED_FILE);

  expect(mockWrite).toHaveBeenCalledWith('BEGIN:VCALENDAR');
});

it('shares the file with its name and MIME type', async () => {
  await shareFile(SHARED_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/balade.ics', { mimeType: 'text/calendar' });
});
