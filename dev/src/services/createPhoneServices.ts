import { createCalendarServices } from '@rolelight/frontend/src/services/calendar/createCalendarServices';
import { createAuthPersistence } from '@rolelight/frontend/src/services/core/createAuthPersistence';
import { createDocumentServices } from '@rolelight/frontend/src/services/documents/createDocumentServices';
import { createNotificationServices } from '@rolelight/frontend/src/services/notifications/createNotificationServices';
import type { Services } from '@rolelight/frontend/src/services/types';
import { createDevCoreServices } from './core/createDevCoreServices';
import { createPhoneIntroVideoServices } from './introVideo/createPhoneIntroVideoServices';
import { createPhoneRoomServices } from './room/createPhoneRoomServices';

export async function createPhoneServices(): Promise<Services> {
  const coreServices = createDevCoreServices(createAuthPersistence());
  return {
    ...coreServices,
    ...createCalendarServices(),
    ...createDocumentServices(coreServices),
    ...createNotificationServices(),
    ...(await createPhoneIntroVideoServices(coreServices)),
    ...(await createPhoneRoomServices(coreServices)),
  };
}
