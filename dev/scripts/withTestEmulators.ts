// Runs the command in the arguments against the test emulators, which it starts unless they are already running.
import { selectSuite } from '../src/emulators/selectSuite';
import { startEmulators } from '../src/emulators/startEmulators';
import { SUITE_PORTS } from '../src/emulators/suites';
import { runProcess, runScript } from '../src/processes/childProcesses';
import { isPortInUse } from '../src/processes/ports';

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: withTestEmulators COMMAND [ARGUMENT...]');
  selectSuite('test');
  if (!(await isPortInUse(SUITE_PORTS.test.hub))) await startEmulators('test');
  await runProcess(command, args);
});
