import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';

export function createPreviewRoomServices(_coreServices: CoreServices): RoomServices {
  return {};
}
