import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';

export function createPhoneRoomServices(_coreServices: CoreServices): RoomServices {
  return {};
}
