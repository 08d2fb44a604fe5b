import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCsv } from '../../testing/importFiles';
import { importStreets } from './importers';

const ENTRIES = [
  { kind: 'commune', label: 'Onex', detail: '', lat: 46.18, lon: 6.1 },
  { kind: 'street', label: 'Rue Ancienne', detail: '', lat: 46.18, lon: 6.14 },
];

async function importAndListLabels(row, isDryRun) {
  const directory = mkdtempSync(path.join(tmpdir(), 'streets-'));
  const streetsPath = path.join(directory, 'streets.json');
  writeFileSync(streetsPath, JSON.stringify(ENTRIES));
  await importStreets(buildCsv('nom;lat;lon', row), { options: {}, isDryRun }, streetsPath);
  const entries = JSON.parse(readFileSync(streetsPath, 'utf8'));
  rmSync(directory, { recursive: true });
  return entries.map(({ label }) => label);
}

it('replaces the streets and keeps the communes', async () => {
  expect(await importAndListLabels('Rue Neuve;46.2;6.14', false)).toEqual(['Onex', 'Rue Neuve']);
});

it('keeps the streets in a dry run', async () => {
  expect(await importAndListLabels('Rue Neuve;46.2;6.14', true)).toEqual(['Onex', 'Rue Ancienne']);
});

it('keeps the streets when no row is valid', async () => {
  expect(await importAndListLabels('Rue Neuve;;', false)).toEqual(['Onex', 'Rue Ancienne']);
});
