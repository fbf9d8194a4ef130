import type { VideoCompressor } from '@rolelight/frontend/src/services/introVideo/types';
import { simulateProgress } from './simulateProgress';

const COMPRESSION_DURATION_MS = 1500;

/** Reports progress and returns an unchanged copy. */
export function createFakeCompressor(copyFile: (fileUri: string) => Promise<string>): VideoCompressor {
  return {
    async compress(fileUri, onProgress, signal) {
      await simulateProgress(COMPRESSION_DURATION_MS, signal, onProgress);
      return copyFile(fileUri);
    },
  };
}
