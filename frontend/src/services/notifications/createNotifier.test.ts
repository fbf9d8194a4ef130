import { createNotifier } from './createNotifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-notifications');

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('maps the system permission %j to %s', async (systemPermission, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

it('creates the Android channels before it prompts', async () => {
  let channelCountAtPrompt = 0;
  nativeModule.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = nativeModule.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createNotifier().requestPermission();

  expect(channelCountAtPrompt).toBe(4);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const data = { type: 'interview', id: 'interview-1' };
  nativeModule.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifier = createNotifier();
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ type: 'interview', id: 'interview-1' }]]);
});
