const path = require('node:path');

// Keeps Node's fetch. Expo's own is a native module, which jest-expo replaces with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// The phone's transport needs XMLHttpRequest, so the tests use the same SDK's gRPC build.
const firestoreDirectory = path.dirname(require.resolve('@firebase/firestore/package.json'));
const firestoreNodeBuildPath = path.join(firestoreDirectory, 'dist/index.node.cjs.js');

// Name prefixes of the packages that ship ES modules, Flow or JSX.
const UNCOMPILED_PACKAGE_PATTERNS = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'firebase/',
  '@firebase/(?!firestore)',
  '@sentry',
  '@shopify/flash-list',
];

const commonOptions = { modulePathIgnorePatterns: ['<rootDir>/(backend|dev|frontend)/dist/'] };
const emulatorOptions = {
  ...commonOptions,
  setupFiles: ['<rootDir>/dev/src/emulators/selectTestSuite.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/tests/support/retryTestsInCi.ts'],
};

function defineNativeProject(platform) {
  return {
    ...emulatorOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/frontend/tests/**/*.test.tsx'],
    setupFilesAfterEnv: [...emulatorOptions.setupFilesAfterEnv, '<rootDir>/frontend/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@firebase/firestore$': firestoreNodeBuildPath,
      // The fixtures' Admin SDK needs uuid's Node build.
      '^uuid$': require.resolve('uuid'),
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PATTERNS.join('|')})`],
  };
}

module.exports = {
  // The emulators need the remaining cores.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    { ...commonOptions, displayName: 'unit', testMatch: ['<rootDir>/*/src/**/*.test.ts'] },
    { ...emulatorOptions, displayName: 'backend', testMatch: ['<rootDir>/{backend,dev}/tests/**/*.test.ts'] },
    defineNativeProject('ios'),
    defineNativeProject('android'),
  ],
};
