import { MediaStoreError, type MediaStore } from '@rolelight/frontend/src/services/introVideo/mediaStore';
import type { VideoFiles } from '@rolelight/frontend/src/services/introVideo/types';

const STEP_COUNT = 20;
const FAULT_STEP_INDEX = STEP_COUNT / 2;

export type UploadFault = 'drop' | 'refusal' | 'stall';

/** Each fault applies once and is then reset. An upload fault occurs at 50%. */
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
      for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex += 1) {
        await new Promise((resolve) => setTimeout(resolve, uploadDurationMs / STEP_COUNT));
        if (signal.aborted) throw new MediaStoreError('connection-lost', 'upload was aborted');
        onProgress(stepIndex / STEP_COUNT);
        if (stepIndex === FAULT_STEP_INDEX) await simulateFault(fault, signal);
      }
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
