import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, runCommand } from '../dev/processes/childProcesses';
import { runMain } from '../dev/processes/runMain';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];

/** Returns the path, relative to the repository, of each module in the exported bundle. */
async function readBundledModules(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8'));
  return sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

runMain(async () => {
  await runCommand({
    name: 'expo export',
    executable: 'expo',
    args: [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      ...['--output-dir', OUTPUT_DIRECTORY],
      // The Hermes compiler has no Linux Arm build.
      ...(process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
  });

  for (const platform of PLATFORMS) {
    const modules = await readBundledModules(platform);
    if (!modules.includes('index.ts')) {
      throw new Error(`The ${platform} source map does not list index.ts: its path format is not supported.`);
    }
    const devModules = modules.filter((modulePath) => /^(dev|testing|e2e)\//.test(modulePath));
    if (devModules.length > 0) {
      throw new Error(`The ${platform} bundle contains development code: ${devModules.join(', ')}`);
    }
    console.log(`${platform}: ${modules.length} modules, none from dev/`);
  }
});
