import { createFakeCall, createFakeRoomServices } from '@rolelight/dev/src/services/room/fake/createFakeRoomServices';
import type { CoreServices } from '../../../src/services/core/types';

export function createTestRoomServices(coreServices: CoreServices) {
  const fakeCall = createFakeCall();
  return { ...createFakeRoomServices(coreServices, fakeCall), fakeCall };
}
