import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { NotificationServices } from '@rolelight/frontend/src/services/notifications/types';

export function createPhoneNotificationServices(_coreServices: CoreServices): NotificationServices {
  return {};
}
