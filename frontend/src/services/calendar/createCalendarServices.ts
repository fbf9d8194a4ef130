// The form of the package's root entry requires calendar access; the legacy one requires none from iOS 17 on.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEvent, CalendarResult, CalendarServices } from './types';

const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestFormPermission(): Promise<boolean> {
  if (Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= MIN_IOS_VERSION_WITHOUT_PERMISSION) return true;
  return (await requestCalendarPermissionsAsync()).granted;
}

async function addEvent({ title, notes, startAt, endAt, url }: CalendarEvent): Promise<CalendarResult> {
  if (!(await requestFormPermission())) return 'permission-denied';
  const { action } = await createEventInCalendarAsync({
    title,
    // Android events have no URL field.
    notes: `${notes}\n${url}`,
    url,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
  });
  return action === CalendarDialogResultActions.saved ? 'saved' : 'dismissed';
}

export function createCalendarServices(): CalendarServices {
  return { calendar: { addEvent } };
}
