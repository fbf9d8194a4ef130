import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { Services } from '@rolelight/frontend/src/services/types';
import { browserLocalPersistence, browserSessionPersistence } from 'firebase/auth';
import { devOptions } from '../devOptions';
import { createPreviewCalendarServices } from './calendar/createPreviewCalendarServices';
import { browserNetworkMonitor } from './core/browserNetworkMonitor';
import { createDevCoreServices } from './core/createDevCoreServices';
import { createPreviewDocumentServices } from './documents/createPreviewDocumentServices';
import { createPreviewIntroVideoServices } from './introVideo/createPreviewIntroVideoServices';
import { createPreviewNotificationServices } from './notifications/createPreviewNotificationServices';
import { createPreviewRoomServices } from './room/createPreviewRoomServices';

export function createPreviewServices(): Services {
  // The interviewer's session belongs to its tab, so that the candidate stays signed in beside it.
  const persistence = devOptions.page === 'interviewer' ? browserSessionPersistence : browserLocalPersistence;
  const coreServices: CoreServices = {
    ...createDevCoreServices(persistence),
    networkMonitor: browserNetworkMonitor,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  };
  return {
    ...coreServices,
    ...createPreviewCalendarServices(),
    ...createPreviewDocumentServices(coreServices),
    ...createPreviewNotificationServices(),
    ...createPreviewIntroVideoServices(coreServices),
    ...createPreviewRoomServices(coreServices),
  };
}
