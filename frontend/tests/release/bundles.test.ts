import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// `npm run build` writes this directory.
const OUTPUT_DIRECTORY = join(__dirname, '../../dist');

function readOutputFile(relativePath) {
  return readFileSync(join(OUTPUT_DIRECTORY, relativePath));
}

describe.each(['android', 'ios'])('the %s production bundle', (platform) => {
  let metadata;
  let sourcePaths;

  beforeAll(() => {
    metadata = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
    sourcePaths = JSON.parse(readOutputFile(`${metadata.bundle}.map`)).sources;
  });

  it('contains the production entry', () => {
    expect(sourcePaths).toContain('/frontend/index.tsx');
  });

  it('contains no module of dev, the backend or the tests', () => {
    expect(
      sourcePaths.filter((path) => /^\/(dev|backend|bench|e2e|frontend\/tests)\/|\.test\.tsx?$/.test(path)),
    ).toEqual([]);
  });

  it('contains no development-only package', () => {
    expect(
      sourcePaths.filter((path) => /node_modules\/(expo-dev-[a-z]+|firebase-admin|react-native-web)\//.test(path)),
    ).toEqual([]);
  });

  it("does not contain the emulators' project id", () => {
    expect(readOutputFile(metadata.bundle).includes('demo-rolelight')).toBe(false);
  });

  it('contains no second copy of an embedded font', () => {
    expect(sourcePaths.filter((path) => path.endsWith('.ttf'))).toEqual([]);
  });
});
