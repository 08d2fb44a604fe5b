import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createId } from '../testing/emulator/admin';

const directory = mkdtempSync(path.join(tmpdir(), 'import-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runImport(text, ...options) {
  const filePath = path.join(directory, 'places.csv');
  writeFileSync(filePath, text);
  return spawnSync('npm', ['run', '--silent', 'import', '--', 'places', filePath, ...options], {
    encoding: 'utf8',
  });
}

it('adds nothing on a second run', () => {
  const text = `nom;type;lat;lon\n${createId()};parc;46.2;6.14`;

  expect(runImport(text).stdout).toContain('1 new, 0 changed, 0 unchanged, 0 refused.');
  expect(runImport(text).stdout).toContain('0 new, 0 changed, 1 unchanged, 0 refused.');
});

it('prints only the records and the errors with --json', () => {
  const { stdout } = runImport('nom;type;lat;lon\nA;parc;46.2;6.14\nB;parc;;', '--dry-run', '--json');

  expect(JSON.parse(stdout)).toEqual({
    records: [{ id: expect.any(String), name: 'A', category: 'park', lat: 46.2, lon: 6.14 }],
    errors: [{ row: 3, message: 'the row has no coordinates' }],
  });
});

it('prints a warning on the standard error', () => {
  const { stderr } = runImport('nom;type;lat;lon;opening_hours\nA;parc;46.2;6.14;Mo 06:00+', '--dry-run');

  expect(stderr).toMatch(/^Warning: Row 2: .*\(A: openingNotes "Mo 06:00\+"\)/);
});

it('exits with code 1 when the file is rejected', () => {
  expect(runImport('')).toMatchObject({ status: 1, stderr: 'File: the file has no data row\n' });
});
