import type { ChildProcess } from 'node:child_process';
import { startProcess } from './childProcesses';
import { DEV_DIRECTORY } from './directories';

/** Runs the Expo CLI on the dev entry. It makes no request to Expo's servers unless EXPO_OFFLINE is set to 0. */
export function startExpo(args: string[]): ChildProcess {
  return startProcess('expo', args, {
    cwd: DEV_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...process.env },
  });
}
