import { build } from 'esbuild';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Cloud Functions loads these from node_modules. Every other import, `domain` included, is bundled.
const EXTERNAL_PACKAGE_NAMES = ['firebase-admin', 'firebase-functions'];

const backendDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(backendDirectory, 'dist');
const { version, dependencies } = JSON.parse(await readFile(path.join(backendDirectory, 'package.json'), 'utf8'));

await build({
  entryPoints: [path.join(backendDirectory, 'src/index.ts')],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: EXTERNAL_PACKAGE_NAMES,
});

const manifest = {
  name: 'rolelight-functions',
  version,
  private: true,
  main: 'index.js',
  dependencies: Object.fromEntries(EXTERNAL_PACKAGE_NAMES.map((name) => [name, dependencies[name]])),
};
await writeFile(path.join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
