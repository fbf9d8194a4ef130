import type { CalendarEvent, CalendarResult } from '../../../src/services/calendar/types';

export function createTestCalendarServices() {
  return { calendar: { addEvent: jest.fn<Promise<CalendarResult>, [CalendarEvent]>().mockResolvedValue('saved') } };
}
