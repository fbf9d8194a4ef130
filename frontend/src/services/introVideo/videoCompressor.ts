// Pinned to 1.16.0: 1.17 to 1.18.2 can output audio only on iOS, and 2.0.3 copies GPS metadata into its output.
import { Video } from 'react-native-compressor';
import { runWithScreenAwake } from './runWithScreenAwake';
import type { VideoCompressor } from './types';

// `maxSize` is the long side, so this gives 1280x720 in landscape and 720x1280 in portrait.
const LONG_SIDE_PIXELS = 1280;

// 120 seconds at this rate are about 40 MB, audio included.
const BITS_PER_SECOND = 2_500_000;

export const videoCompressor: VideoCompressor = {
  compress: (fileUri, onProgress, signal) =>
    runWithScreenAwake(() =>
      Video.compress(
        fileUri,
        {
          compressionMethod: 'manual',
          maxSize: LONG_SIDE_PIXELS,
          bitrate: BITS_PER_SECOND,
          // One progress event per percent instead of one per frame.
          progressDivider: 1,
          getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
        },
        onProgress,
      ),
    ),
};
