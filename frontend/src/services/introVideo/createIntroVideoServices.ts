import type { CoreServices } from '../core/types';
import { fileTransport } from './fileTransport';
import { createS3MediaStore } from './s3MediaStore';
import type { IntroVideoServices } from './types';
import { videoCompressor } from './videoCompressor';
import { videoFiles } from './videoFiles';
import { videoPicker } from './videoPicker';
import { VideoSurface } from './VideoSurface';

export function createIntroVideoServices({ firebase }: CoreServices): IntroVideoServices {
  const mediaStore = createS3MediaStore(firebase.functions, fileTransport);
  return { mediaStore, videoPicker, videoCompressor, videoFiles, VideoSurface };
}
