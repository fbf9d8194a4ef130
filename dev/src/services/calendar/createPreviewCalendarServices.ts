import type { CalendarServices } from '@rolelight/frontend/src/services/calendar/types';
import type { CoreServices } from '@rolelight/frontend/src/services/core/types';

/** A browser has no calendar, so the event is written to its console. */
export function createPreviewCalendarServices(_coreServices: CoreServices): CalendarServices {
  return {
    calendar: {
      async addEvent(event) {
        console.info('calendar event', event);
        return 'saved';
      },
    },
  };
}
