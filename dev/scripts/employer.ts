import { createEmployerCli } from '../src/employer/cli';
import { selectSuite } from '../src/emulators/selectSuite';
import { SUITE_PORTS } from '../src/emulators/suites';
import { isPortInUse } from '../src/processes/ports';

async function assertEmulatorsRunning(): Promise<void> {
  if (!(await isPortInUse(SUITE_PORTS.dev.hub))) {
    throw new Error('the emulators are not running; start `npm run dev` first');
  }
}

selectSuite('dev');
createEmployerCli()
  .hook('preAction', assertEmulatorsRunning)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  });
