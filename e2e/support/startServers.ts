import path from 'node:path';

import express from 'express';

import { LOOPBACK_HOST, PORTS } from '../../dev/config';
import { startDemoBackend } from '../../dev/processes/backend';
import { ROOT_DIRECTORY, runCommand, serverFailure } from '../../dev/processes/childProcesses';
import { runMain } from '../../dev/processes/runMain';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/web/dist');

runMain(async () => {
  await runCommand({
    name: 'expo export',
    executable: 'npm',
    args: ['exec', '--workspace=dev/web', '--', 'expo', 'export', '--platform', 'web'],
  });
  await startDemoBackend(LOOPBACK_HOST);

  // Playwright starts the tests once this port answers, so it opens last.
  express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(PORTS.preview, () => console.log(`Serving the preview on port ${PORTS.preview}`));
  await serverFailure;
});
