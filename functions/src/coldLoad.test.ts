import { execFileSync } from 'node:child_process';
import path from 'node:path';

const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');

const LIST_REQUIRED_FILES = `
  require('./lib/index.js');
  console.log(JSON.stringify(module.children[0].children.map((child) => child.filename)));
`;

function listRequiredPackages() {
  const options = {
    cwd: FUNCTIONS_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, GCLOUD_PROJECT: 'demo-cabot', METADATA_SERVER_DETECTION: 'none' },
  };
  execFileSync('npm', ['run', 'build', '--silent'], options);
  const filePaths = JSON.parse(execFileSync(process.execPath, ['--eval', LIST_REQUIRED_FILES], options));
  const packageNames = filePaths.map((filePath) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(filePath)[1]);
  return [...new Set(packageNames)].sort();
}

// Every function's cold start loads all of these. Load any other library with `await import()`.
it('loads only Firebase, zod and the date and geometry helpers of the shared schemas', () => {
  expect(listRequiredPackages()).toEqual([
    '@turf/boolean-point-in-polygon',
    'date-fns',
    'date-fns-tz',
    'firebase-admin',
    'firebase-functions',
    'flatbush',
    'geofire-common',
    'zod',
  ]);
});
