import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import { MeshVideoRoom } from '@rolelight/frontend/src/services/room/call/MeshVideoRoom';
import type { RoomServices } from '@rolelight/frontend/src/services/room/types';
import { FakeCallDevices } from './FakeCallDevices';
import { FakeCallNetwork } from './FakeCallNetwork';
import { SilhouetteVideoView } from './SilhouetteVideoView';

export interface FakeCall {
  devices: FakeCallDevices;
  network: FakeCallNetwork;
}

export function createFakeCall(): FakeCall {
  return { devices: new FakeCallDevices(), network: new FakeCallNetwork() };
}

/** The production room logic over simulated devices and peers, controlled through `fakeCall`. */
export function createFakeRoomServices(coreServices: CoreServices, fakeCall: FakeCall): RoomServices {
  const { devices, network } = fakeCall;
  return {
    createVideoRoom: () =>
      new MeshVideoRoom(coreServices, { mediaDevices: devices, createPeer: (options) => network.createPeer(options) }),
    callPermissions: devices,
    CallVideoView: SilhouetteVideoView,
  };
}
