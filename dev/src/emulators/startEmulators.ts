import { MINUTE_MS } from '@rolelight/domain';
import type { ChildProcess } from 'node:child_process';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { isRunning, runProcess, startProcess } from '../processes/childProcesses';
import { findExecutable } from '../processes/prerequisites';
import { createSuiteDirectory } from './suiteDirectory';
import { LOOPBACK_HOST, PROJECT_ID, type SuiteName } from './suites';

const START_TIMEOUT_MS = 5 * MINUTE_MS;
const POLL_INTERVAL_MS = 250;

const EMULATOR_ENVIRONMENT = {
  // The default of 50 forks one Node process per trigger of a burst.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // In seconds. The default of 10 is too short for a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  NO_UPDATE_NOTIFIER: '1',
};

// The ports open before the functions are loaded, so only the log shows readiness.
async function waitUntilReady(emulators: ChildProcess, logPath: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(emulators) && Date.now() < deadline) {
    const log = readFileSync(logPath, 'utf8');
    if (log.includes('Failed to load function definition')) break;
    if (log.includes('All emulators ready')) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The Firebase emulators did not start:\n${readFileSync(logPath, 'utf8')}`);
}

/** Builds the functions and resolves once the Auth, Firestore and Functions emulators listen on `host`. */
export async function startEmulators(suiteName: SuiteName, host: string = LOOPBACK_HOST): Promise<ChildProcess> {
  findExecutable(['java'], 'Java, which runs the Firestore emulator');
  const firebasePath = findExecutable(['firebase'], 'the Firebase CLI (npm install --global firebase-tools)');
  await runProcess('npm', ['run', 'build', '--workspace', 'backend', '--silent']);

  const directory = createSuiteDirectory(suiteName, host);
  const logPath = path.join(directory, 'emulators.log');
  const logDescriptor = openSync(logPath, 'w');
  console.log(`Starting the Firebase emulators (log: ${path.relative('.', logPath)})`);
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--non-interactive'];
  const emulators = startProcess(firebasePath, args, {
    cwd: directory,
    env: { ...EMULATOR_ENVIRONMENT, ...process.env },
    stdio: ['ignore', logDescriptor, logDescriptor],
    // Outside the terminal's process group, Ctrl-C reaches the CLI once, through `runScript`.
    detached: true,
  });
  await waitUntilReady(emulators, logPath);
  return emulators;
}
