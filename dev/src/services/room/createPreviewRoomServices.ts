import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';
import { devOptions } from '../../devOptions';
import { createBrowserRoomServices } from './browser/createBrowserRoomServices';
import { createFakeRoomServices } from './fake/createFakeRoomServices';
import { devFakeCall } from './panelActions';

export function createPreviewRoomServices(coreServices: CoreServices): RoomServices {
  if (devOptions.videoRoom === 'production' || devOptions.page === 'interviewer') {
    return createBrowserRoomServices(coreServices);
  }
  // For the browser console and the screenshots.
  Object.assign(globalThis, { fakeCall: devFakeCall });
  return createFakeRoomServices(coreServices, devFakeCall);
}
