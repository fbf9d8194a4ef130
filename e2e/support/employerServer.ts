import type { Server } from 'node:http';
import { startEmployerServer } from '../../dev/src/employer/server';
import { LOOPBACK_HOST, SUITE_PORTS } from '../../dev/src/emulators/suites';
import { test } from './test';

/** Runs the server behind the dev panel for the tests of the calling file. */
export function runEmployerServer() {
  let server: Server | undefined;
  test.beforeAll(async () => {
    server = await startEmployerServer(SUITE_PORTS.test.employer, LOOPBACK_HOST);
  });
  test.afterAll(() => server?.close());
}
