import type { CoreServices } from '../core/types';
import type { CalendarServices } from './types';

export function createCalendarServices(_coreServices: CoreServices): CalendarServices {
  return {};
}
