import { Platform } from 'react-native';
import { createCalendarServices } from './createCalendarServices';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const { createEventInCalendarAsync } = jest.requireMock('expo-calendar/legacy');
const event = { title: 'Video call', notes: 'Join:', startAt: 0, endAt: 1, url: 'rolelight://interviews/1' };

it.each([
  [{ OS: 'ios', Version: '16.7' }, 'saved', 'permission-denied'],
  [{ OS: 'ios', Version: '17.0' }, 'saved', 'saved'],
  [{ OS: 'android', Version: 34 }, 'done', 'dismissed'],
])('without calendar access on %j maps the form result %s to %s', async (platform, action, expectedResult) => {
  Object.assign(Platform, platform);
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(await createCalendarServices().calendar.addEvent(event)).toBe(expectedResult);
});
