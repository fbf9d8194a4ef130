import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import { callPermissions } from '@rolelight/frontend/src/services/room/native/callPermissions';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';
import { createFakeRoomServices } from './fake/createFakeRoomServices';
import { PhoneCameraVideoView } from './fake/PhoneCameraVideoView';
import { devFakeCall } from './panelActions';

export async function createPhoneRoomServices(coreServices: CoreServices): Promise<RoomServices> {
  return { ...createFakeRoomServices(coreServices, devFakeCall), callPermissions, CallVideoView: PhoneCameraVideoView };
}
