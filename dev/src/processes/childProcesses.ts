import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { ROOT_DIRECTORY } from './directories';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const children: ChildProcess[] = [];
let isExiting = false;

export function isRunning({ pid, exitCode, signalCode }: ChildProcess): boolean {
  return pid !== undefined && exitCode === null && signalCode === null;
}

/** Starts a process that `runScript` stops when the script ends. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  children.push(child);
  return child;
}

/** Rejects unless `child` exits with code 0. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`${child.spawnargs.join(' ')} exited with ${child.exitCode ?? child.signalCode}`);
  }
}

export function runProcess(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  return waitForSuccess(startProcess(command, args, options));
}

async function stopChildrenAndExit(exitCode: number): Promise<void> {
  // A second signal makes the Firebase CLI quit without stopping the Firestore emulator.
  if (isExiting) return;
  isExiting = true;
  for (let child = children.pop(); child; child = children.pop()) {
    if (isRunning(child) && child.kill('SIGINT')) await once(child, 'exit');
  }
  process.exit(exitCode);
}

/** Runs `main`. When it settles or a stop signal arrives, stops the child processes, newest first, and exits. */
export function runScript(main: () => Promise<unknown>): void {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void stopChildrenAndExit(128 + constants.signals[signal]));
  }
  main().then(
    () => stopChildrenAndExit(0),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof Error ? error.message : error);
      return stopChildrenAndExit(1);
    },
  );
}
