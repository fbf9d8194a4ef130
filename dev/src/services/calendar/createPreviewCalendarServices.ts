import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { CalendarServices } from '@rolelight/frontend/src/services/calendar/types';

export function createPreviewCalendarServices(_coreServices: CoreServices): CalendarServices {
  return {};
}
