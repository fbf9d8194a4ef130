import { copyFileSync, mkdirSync, readFileSync, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../processes/directories';
import { FUNCTIONS_SETTINGS } from './functionsSettings';
import { LOOPBACK_HOST, SUITE_PORTS, type SuiteName } from './suites';

const SOURCE_PATH_BY_COPY_PATH = {
  'firestore.rules': 'firestore.rules',
  'functions/index.js': 'backend/dist/index.js',
  'functions/package.json': 'backend/dist/package.json',
};

const deploymentConfigSchema = z.object({ functions: z.object({ runtime: z.string() }) });

function buildFirebaseConfig(suiteName: SuiteName, host: string): object {
  const deploymentConfig: unknown = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  const ports = SUITE_PORTS[suiteName];
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: deploymentConfigSchema.parse(deploymentConfig).functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

function formatDotEnv(values: Record<string, string>, overrides: Record<string, string | undefined>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${overrides[name] ?? value}\n`)
    .join('');
}

/**
 * Writes a Firebase project directory for `suiteName` and returns its path. The emulator reads settings from beside
 * the functions' code, so each suite needs its own copy. The copies follow their sources while this process runs.
 */
export function createSuiteDirectory(suiteName: SuiteName, host: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, 'emulators', suiteName);
  const { parameters, secrets } = FUNCTIONS_SETTINGS[suiteName];
  const overrides = suiteName === 'dev' ? process.env : {};
  mkdirSync(path.join(directory, 'functions'), { recursive: true });
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(buildFirebaseConfig(suiteName, host)));
  writeFileSync(path.join(directory, 'functions/.env.local'), formatDotEnv(parameters, overrides));
  writeFileSync(path.join(directory, 'functions/.secret.local'), formatDotEnv(secrets, overrides));

  for (const [copyPath, sourcePath] of Object.entries(SOURCE_PATH_BY_COPY_PATH)) {
    const copyFile = (): void => copyFileSync(path.join(ROOT_DIRECTORY, sourcePath), path.join(directory, copyPath));
    copyFile();
    watchFile(path.join(ROOT_DIRECTORY, sourcePath), { persistent: false, interval: 500 }, (stats) => {
      if (stats.isFile()) copyFile();
    });
  }
  return directory;
}
