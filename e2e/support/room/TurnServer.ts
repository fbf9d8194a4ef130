import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { FUNCTIONS_SETTINGS } from '../../../dev/src/emulators/functionsSettings';
import { LOOPBACK_HOST } from '../../../dev/src/emulators/suites';
import { assertPortsFree, isPortInUse } from '../../../dev/src/processes/ports';

const { parameters, secrets } = FUNCTIONS_SETTINGS.test;
const TURN_PORT = Number(parameters.TURN_URLS.split(':').at(-1));

/** coturn on loopback. The test suite is relay-only, so stopping it cuts the media path. */
export class TurnServer {
  private child: ChildProcess | null = null;

  constructor(private readonly outputDirectory: string) {}

  async start() {
    await assertPortsFree({ coturn: TURN_PORT });
    const args = [
      '-n',
      `--listening-ip=${LOOPBACK_HOST}`,
      `--listening-port=${TURN_PORT}`,
      `--relay-ip=${LOOPBACK_HOST}`,
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${secrets.TURN_SECRET}`,
      '--realm=rolelight.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      `--pidfile=${path.join(this.outputDirectory, 'coturn.pid')}`,
      `--userdb=${path.join(this.outputDirectory, 'coturn.db')}`,
      `--log-file=${path.join(this.outputDirectory, 'coturn.log')}`,
    ];
    this.child = spawn('turnserver', args, { stdio: 'ignore' });
    await once(this.child, 'spawn');
    await expect.poll(() => isPortInUse(TURN_PORT), { message: 'coturn listens', intervals: [20] }).toBe(true);
  }

  async stop() {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
    this.child = null;
  }
}
