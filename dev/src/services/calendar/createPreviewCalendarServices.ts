import type { CalendarServices } from '@rolelight/frontend/src/services/calendar/types';

/** A browser has no calendar, so the event is written to its console. */
export function createPreviewCalendarServices(): CalendarServices {
  return {
    calendar: {
      async addEvent(event) {
        console.info('calendar event', event);
        return 'saved';
      },
    },
  };
}
