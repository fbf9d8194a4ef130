import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// The measurement half of FlashList's jestSetup.js, whose other half refers to an export that 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// A query may wait for the cold start of a function.
configure({ asyncUtilTimeout: 30_000 });

// Firestore warns of every dropped connection and refused write, which tests cause on purpose.
// `setCorruptStreamListener` needs its errors.
setLogLevel('error');

// After a failed request, Firebase Auth leaves that request's timer running, which would keep Jest's worker alive.
const AUTH_REQUEST_TIMEOUT_MS = 30_000;
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...callbackArguments) => {
  const timer = startTimer(callback, delayMs, ...callbackArguments);
  return delayMs === AUTH_REQUEST_TIMEOUT_MS ? timer.unref() : timer;
};

// Listeners update the app whenever the emulators answer, so those updates cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
