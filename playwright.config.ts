import { defineConfig } from '@playwright/test';
import './dev/src/emulators/selectTestSuite';
import { LOOPBACK_HOST, SUITE_PORTS } from './dev/src/emulators/suites';
import { findChromium } from './dev/src/processes/prerequisites';

const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://${LOOPBACK_HOST}:${SUITE_PORTS.test.preview}`;

const FAKE_MEDIA_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];
const NO_BACKGROUND_NETWORKING_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export default defineConfig({
  testDir: 'e2e',
  // coturn and MinIO listen on fixed ports.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator sometimes omits a write from a listener or fails a commit; see docs/testing.md.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', ...FAKE_MEDIA_FLAGS, ...NO_BACKGROUND_NETWORKING_FLAGS],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { contextOptions: { reducedMotion: 'reduce' } } },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'tsx dev/scripts/serveTestPreview.ts',
        url: baseURL,
        // The server of `npm run test:servers`.
        reuseExistingServer: true,
        timeout: 900_000,
      },
});
