// Serves the browser preview for Playwright: an optimised web export, or with --metro the live sources.
import express from 'express';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST, SUITE_PORTS } from '../src/emulators/suites';
import { runScript, waitForSuccess } from '../src/processes/childProcesses';
import { OUTPUT_DIRECTORY } from '../src/processes/directories';
import { startExpo } from '../src/processes/expo';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

async function serveExport(port: number): Promise<void> {
  await waitForSuccess(startExpo(['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY]));
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(port, LOOPBACK_HOST);
  await once(server, 'close');
}

function serveSources(port: number): Promise<void> {
  return waitForSuccess(startExpo(['start', '--localhost', '--port', String(port)]));
}

runScript(() => {
  const { metro } = parseArgs({ options: { metro: { type: 'boolean' } } }).values;
  return metro ? serveSources(SUITE_PORTS.test.preview) : serveExport(SUITE_PORTS.test.preview);
});
