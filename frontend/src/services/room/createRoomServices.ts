import type { CoreServices } from '../core/types';
import type { RoomServices } from './types';

export function createRoomServices(_coreServices: CoreServices): RoomServices {
  return {};
}
