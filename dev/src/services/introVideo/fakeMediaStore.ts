import { MediaStoreError, type MediaStore } from '@rolelight/frontend/src/services/introVideo/mediaStore';
import type { VideoFiles } from '@rolelight/frontend/src/services/introVideo/types';
import { simulateProgress } from './simulateProgress';

const FAULT_FRACTION = 0.5;

type UploadFault = 'drop' | 'refusal' | 'stall';

/** Each fault applies once and is then reset. */
export interface MediaFaults {
  nextUploadFault: UploadFault | null;
  failsNextDeletion: boolean;
}

interface FakeMediaStoreOptions {
  videoFiles: VideoFiles;
  /** Resolves to the URI of a temporary copy. */
  copyFile: (fileUri: string) => Promise<string>;
  faults: MediaFaults;
  uploadDurationMs?: number;
}

const getDirectoryPath = (mediaPublicId: string): string => `fake-media/${mediaPublicId}`;
const getFilePath = (mediaPublicId: string): string => `${getDirectoryPath(mediaPublicId)}/video.mp4`;

export function createMediaFaults(): MediaFaults {
  return { nextUploadFault: null, failsNextDeletion: false };
}

async function simulateFault(fault: UploadFault | null, signal: AbortSignal): Promise<void> {
  if (fault === 'drop') throw new MediaStoreError('connection-lost', 'simulated connection drop');
  if (fault === 'refusal') throw new MediaStoreError('refused', 'simulated refusal');
  if (fault === 'stall') await new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Keeps a copy of each uploaded file on this device. */
export function createFakeMediaStore(options: FakeMediaStoreOptions): MediaStore {
  const { videoFiles, copyFile, faults, uploadDurationMs = 3000 } = options;
  return {
    async upload(fileUri, onProgress, { mediaPublicId, signal }) {
      const fault = faults.nextUploadFault;
      faults.nextUploadFault = null;
      await simulateProgress(uploadDurationMs, signal, async (fraction) => {
        onProgress(fraction);
        if (fraction === FAULT_FRACTION) await simulateFault(fault, signal);
      });
      if (signal.aborted) throw new MediaStoreError('connection-lost', 'upload was aborted');

      const path = getFilePath(mediaPublicId);
      if (!(await videoFiles.getFile(path))) await videoFiles.moveFile(await copyFile(fileUri), path);
      return { mediaPublicId, url: `fake-media://bucket/${mediaPublicId}` };
    },

    async delete(mediaPublicId) {
      if (faults.failsNextDeletion) {
        faults.failsNextDeletion = false;
        throw new MediaStoreError('connection-lost', 'simulated deletion failure');
      }
      await videoFiles.deleteDirectory(getDirectoryPath(mediaPublicId));
    },

    async getPlaybackUrl(mediaPublicId) {
      const file = await videoFiles.getFile(getFilePath(mediaPublicId));
      if (!file) throw new MediaStoreError('refused', `${mediaPublicId} is not stored on this device`);
      return file.uri;
    },
  };
}
