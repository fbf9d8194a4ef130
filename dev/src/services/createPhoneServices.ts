import { createAuthPersistence } from '@rolelight/frontend/src/services/core/createAuthPersistence';
import type { Services } from '@rolelight/frontend/src/services/types';
import { createPhoneCalendarServices } from './calendar/createPhoneCalendarServices';
import { createDevCoreServices } from './core/createDevCoreServices';
import { createPhoneDocumentServices } from './documents/createPhoneDocumentServices';
import { createPhoneIntroVideoServices } from './introVideo/createPhoneIntroVideoServices';
import { createPhoneNotificationServices } from './notifications/createPhoneNotificationServices';
import { createPhoneRoomServices } from './room/createPhoneRoomServices';

export async function createPhoneServices(): Promise<Services> {
  const coreServices = createDevCoreServices(createAuthPersistence());
  return {
    ...coreServices,
    ...createPhoneCalendarServices(),
    ...createPhoneDocumentServices(coreServices),
    ...createPhoneNotificationServices(coreServices),
    ...(await createPhoneIntroVideoServices(coreServices)),
    ...(await createPhoneRoomServices(coreServices)),
  };
}
