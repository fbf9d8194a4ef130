import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import { callPermissions } from '@rolelight/frontend/src/services/room/native/callPermissions';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';
import { devOptions } from '../../devOptions';
import { createFakeRoomServices } from './fake/createFakeRoomServices';
import { PhoneCameraVideoView } from './fake/PhoneCameraVideoView';
import { devFakeCall } from './panelActions';

export async function createPhoneRoomServices(coreServices: CoreServices): Promise<RoomServices> {
  if (devOptions.videoRoom === 'production') {
    // Imported on demand, because react-native-webrtc throws on import in Expo Go.
    const { createRoomServices } = await import('@rolelight/frontend/src/services/room/createRoomServices');
    return createRoomServices(coreServices);
  }
  return { ...createFakeRoomServices(coreServices, devFakeCall), callPermissions, CallVideoView: PhoneCameraVideoView };
}
