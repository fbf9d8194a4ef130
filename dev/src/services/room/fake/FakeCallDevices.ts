import type { CallDevices, CallPermissions } from '@rolelight/frontend/src/services/room/types';
import type {
  RtcMediaDevices,
  RtcStream,
  RtcStreamConstraints,
} from '@rolelight/frontend/src/services/room/webrtc/types';
import { FakeStream } from './FakeStream';

/** Simulates a camera, a microphone and their permissions. */
export class FakeCallDevices implements CallPermissions, RtcMediaDevices {
  permissions: CallDevices = { microphone: true, camera: true };
  workingDevices: CallDevices = { microphone: true, camera: true };
  readonly openStreams = new Set<RtcStream>();

  async check(): Promise<CallDevices> {
    return this.permissions;
  }

  async request(): Promise<CallDevices> {
    return this.permissions;
  }

  async getUserMedia({ audio, video }: RtcStreamConstraints): Promise<RtcStream> {
    if (audio && !this.workingDevices.microphone) throw new Error('microphone is unavailable');
    if (video && !this.workingDevices.camera) throw new Error('camera is unavailable');
    const stream = new FakeStream('local', [...(audio ? ['audio'] : []), ...(video ? ['video'] : [])]);
    this.openStreams.add(stream);
    return stream;
  }

  releaseStream(stream: RtcStream): void {
    this.openStreams.delete(stream);
  }
}
