import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';
import { createFakeRoomServices } from './fake/createFakeRoomServices';
import { devFakeCall } from './panelActions';

export function createPreviewRoomServices(coreServices: CoreServices): RoomServices {
  return createFakeRoomServices(coreServices, devFakeCall);
}
