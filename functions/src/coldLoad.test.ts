import { execFileSync } from 'node:child_process';
import path from 'node:path';

const OPTIONS = {
  cwd: path.resolve(__dirname, '..'),
  encoding: 'utf8',
  env: { ...process.env, GCLOUD_PROJECT: 'demo-cabot', METADATA_SERVER_DETECTION: 'none' },
};

const SHARED_PACKAGES = ['firebase-admin', 'firebase-functions', 'zod'];

/** Reads one export of the built bundle in a new process, as an instance of that function does. */
function listOwnPackages(functionName) {
  const script = `
    require('./lib/index.js').${functionName};
    console.log(JSON.stringify(module.children[0].children.map((child) => child.filename)));
  `;
  const filePaths = JSON.parse(execFileSync(process.execPath, ['--eval', script], OPTIONS));
  const packageNames = filePaths.map((filePath) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(filePath)[1]);
  return [...new Set(packageNames)].filter((name) => !SHARED_PACKAGES.includes(name)).sort();
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build', '--silent'], OPTIONS);
});

it.each([
  ['submitRating', []],
  ['respondRequest', []],
  ['closeReport', []],
  ['searchAddress', ['minisearch']],
  ['requestMagicLink', ['nodemailer']],
  ['exportPlaces', ['papaparse']],
  ['uploadPhoto', ['date-fns', 'sharp']],
  ['applyImport', ['date-fns', 'date-fns-tz']],
  ['computeMatches', ['date-fns', 'date-fns-tz', 'geofire-common']],
])('%s loads only the shared packages and %j', (functionName, expectedPackages) => {
  expect(listOwnPackages(functionName)).toEqual(expectedPackages);
});
