const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/tests/**', 'e2e/**'];

const DEV_IMPORTS = { regex: '(^@rolelight|\\.\\.)/dev(/|$)', message: 'Production code imports nothing from dev/.' };
const BACKEND_IMPORTS = { regex: '(^@rolelight|\\.\\.)/backend(/|$)', message: 'Share code through domain/.' };
const FRONTEND_IMPORTS = { regex: '(^@rolelight|\\.\\.)/frontend(/|$)', message: 'Share code through domain/.' };
const FIREBASE_IMPORTS = { regex: '^@?firebase', message: 'Use a module of frontend/src/data.' };
const PLATFORM_IMPORTS = { regex: '^(node:|@?(react|expo|firebase))', message: 'domain/ is platform-independent.' };

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'DisplayNames', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Frontend imports run one way: screens → components → data → services. */
function restrictFrontendLayer(layerName, higherLayerNames, otherPatterns = []) {
  const higherLayers = higherLayerNames.map((name) => ({
    regex: `\\.\\./${name}/`,
    message: `${layerName}/ is below ${name}/ in the import order.`,
  }));
  return restrictImports(
    [`frontend/src/${layerName}/**`],
    [DEV_IMPORTS, BACKEND_IMPORTS, ...higherLayers, ...otherPatterns],
  );
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '{frontend,dev}/{android,ios}/', 'test-results/']),
  expoConfig,
  {
    // TypeScript makes the same checks, and these rules parse every imported package.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
      // Playwright requires the pattern for a fixture that has no dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },

  restrictImports(['domain/src/**'], [DEV_IMPORTS, BACKEND_IMPORTS, FRONTEND_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['backend/**'], [DEV_IMPORTS, FRONTEND_IMPORTS]),
  restrictImports(['frontend/**'], [DEV_IMPORTS, BACKEND_IMPORTS]),
  restrictFrontendLayer('screens', [], [FIREBASE_IMPORTS]),
  restrictFrontendLayer('components', ['screens'], [FIREBASE_IMPORTS]),
  restrictFrontendLayer('data', ['screens', 'components']),
  restrictFrontendLayer('services', ['screens', 'components', 'data']),

  {
    files: ['domain/src/**', 'frontend/src/**', 'frontend/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry hands stand-ins in.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Code for the browser preview belongs in dev/.',
        },
        {
          selector: 'Property[key.name="signDisplay"], Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes lacks this number format option on iOS.',
        },
      ],
    },
  },
);
