import { renderAsync, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { deleteApp, getApps } from 'firebase/app';
import { AppRegistry, NativeModules } from 'react-native';

// Without a Sentry DSN and a stored session, the app sends no request.
const VALID_SETTINGS = {
  ROLELIGHT_PUBLIC_FIREBASE_API_KEY: 'api-key',
  ROLELIGHT_PUBLIC_FIREBASE_PROJECT_ID: 'rolelight-production',
  ROLELIGHT_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
  ROLELIGHT_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  ROLELIGHT_PUBLIC_ACCOUNT_DELETION_URL: 'https://example.com/delete',
};

const mockExpoConfig = { extra: { settings: {} } };

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      return mockExpoConfig;
    },
  },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo lacks the native VideoPlayer class, which this package extends on import.
jest.mock('expo-video', () => ({}));
// It also lacks these two native modules of Android.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function renderEntry(settings) {
  mockExpoConfig.extra.settings = settings;
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  return renderAsync(<RootComponent />);
}

// Sentry starts an interval on import, which would keep Jest's worker alive.
const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
afterAll(() => setIntervalSpy.mock.results.forEach(({ value }) => clearInterval(value)));

beforeAll(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));
  // These libraries ship no Jest mock, and subscribe to their native module on import.
  for (const moduleName of ['Compressor', 'WebRTCModule']) {
    NativeModules[moduleName] = { addListener() {}, removeListeners() {} };
  }
  jest.requireActual('../index');
});
afterAll(() => Promise.all(getApps().map(deleteApp)));

it('defines the background task before anything renders', () => {
  expect(isTaskDefined('sync-notifications')).toBe(true);
});

it('does not start Firebase before the first render', () => {
  expect(getApps()).toEqual([]);
});

it('names a missing setting', async () => {
  const settings = { ...VALID_SETTINGS, ROLELIGHT_PUBLIC_FIREBASE_APP_ID: undefined };

  await expect(renderEntry(settings)).rejects.toThrow(
    'invalid production configuration: ROLELIGHT_PUBLIC_FIREBASE_APP_ID is missing',
  );
});

// Runs last, because the entry keeps the services that it has created.
it('opens the sign-in screen with valid settings', async () => {
  await renderEntry(VALID_SETTINGS);

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});
