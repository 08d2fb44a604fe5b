import { startEmulators } from '../dev/processes/backend';
import { runCommand } from '../dev/processes/childProcesses';
import { runMain } from '../dev/processes/runMain';

runMain(async () => {
  await startEmulators();
  await runCommand({
    name: 'jest',
    executable: 'jest',
    // The tests share one database, so they run serially.
    args: ['--selectProjects=emulator', '--runInBand', ...process.argv.slice(2)],
  });
});
