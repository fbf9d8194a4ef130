import type { CalendarServices } from './calendar/types';
import type { CoreServices } from './core/types';
import type { DocumentServices } from './documents/types';
import type { IntroVideoServices } from './introVideo/types';
import type { NotificationServices } from './notifications/types';
import type { RoomServices } from './room/types';

/** Everything outside the JavaScript runtime that the app uses. The entry point supplies it. */
export type Services = CoreServices &
  CalendarServices &
  DocumentServices &
  IntroVideoServices &
  NotificationServices &
  RoomServices;
