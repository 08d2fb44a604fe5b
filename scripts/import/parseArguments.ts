import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Bounds } from '../../domain/geo/coordinates';
import { importBoundsSchema, type ImportOptions } from '../../domain/import/importContracts';
import {
  IMPORT_CATEGORIES,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportKind,
} from '../../domain/import/importFields';

const USAGE = `Usage: npm run import -- KIND FILE [options]
  KIND                    ${IMPORT_KINDS.join(', ')}
  --dry-run               parse the file only; needs no backend
  --json                  print only {records, errors}
  --category NAME         the category of the rows that state no known one
  --bounds=W,S,E,N        the accepted area, in degrees (default: the city)
  --map FIELD=COLUMN      read a field from a column, or ignore it if COLUMN is empty; repeatable
  --header-row NUMBER     the row of the column names, or 0 if there is none
  --swap-coordinates      exchange latitude and longitude
  --project ID            the Firebase project (default: the emulators)`;

export interface ImportArguments {
  kind: ImportKind;
  filePath: string;
  options: ImportOptions;
  isDryRun: boolean;
  isJson: boolean;
  projectId: string | undefined;
}

function parseChoice<Choice extends string>(name: string, value: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === undefined) {
    throw new Error(`${name} must be one of [${choices.join(', ')}], received "${value}".`);
  }
  return choice;
}

function parseBounds(text: string): Bounds {
  const [west, south, east, north, ...others] = text
    .split(',')
    .map((part) => (part.trim() ? Number(part) : NaN));
  const bounds = importBoundsSchema.safeParse({ west, south, east, north }).data;
  if (bounds === undefined || others.length > 0) {
    throw new Error(`--bounds must be west,south,east,north in degrees, received "${text}".`);
  }
  return bounds;
}

function parseHeaderRow(text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new Error(`--header-row must be a row number or 0, received "${text}".`);
  }
  return Number(text);
}

function parseMapping(assignments: string[], kind: ImportKind): ImportOptions['mapping'] {
  const mapping: ImportOptions['mapping'] = {};
  for (const assignment of assignments) {
    const [, field, column] = /^([^=]*)=(.*)$/s.exec(assignment) ?? [];
    if (field === undefined) {
      throw new Error(`--map must be FIELD=COLUMN, received "${assignment}".`);
    }
    mapping[parseChoice('The FIELD of --map', field, IMPORT_FIELDS[kind])] = column || null;
  }
  return mapping;
}

export function parseArguments(args: string[]): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
      category: { type: 'string' },
      bounds: { type: 'string' },
      map: { type: 'string', multiple: true, default: [] },
      'header-row': { type: 'string' },
      'swap-coordinates': { type: 'boolean' },
      project: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  const [kindName, file] = positionals;
  if (values.help || kindName === undefined || file === undefined || positionals.length > 2) {
    throw new Error(USAGE);
  }
  const kind = parseChoice('KIND', kindName, IMPORT_KINDS);
  const { category, bounds, 'header-row': headerRow } = values;
  return {
    kind,
    // npm runs scripts from the project's root, and records the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', file),
    options: {
      category:
        category === undefined ? undefined : parseChoice('--category', category, IMPORT_CATEGORIES[kind]),
      bounds: bounds === undefined ? undefined : parseBounds(bounds),
      mapping: parseMapping(values.map, kind),
      headerRow: headerRow === undefined ? undefined : parseHeaderRow(headerRow),
      swapCoordinates: values['swap-coordinates'],
    },
    isDryRun: values['dry-run'],
    isJson: values.json,
    projectId: values.project,
  };
}
