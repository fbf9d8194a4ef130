import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import { createS3MediaStore } from '@rolelight/frontend/src/services/introVideo/s3MediaStore';
import type { IntroVideoServices } from '@rolelight/frontend/src/services/introVideo/types';
import { VideoSurface } from '@rolelight/frontend/src/services/introVideo/VideoSurface';
import { del, get, keys, set } from 'idb-keyval';
import { devOptions } from '../../devOptions';
import { copyBlob, createBlobFiles } from './blobFiles';
import { browserPicker } from './browserPicker';
import { browserTransport } from './browserTransport';
import { createFakeCompressor } from './fakeCompressor';
import { createFakeMediaStore } from './fakeMediaStore';
import { mediaFaults } from './panelActions';

export function createPreviewIntroVideoServices({ firebase }: CoreServices): IntroVideoServices {
  const videoFiles = createBlobFiles({ get, set, keys, delete: del });
  return {
    mediaStore:
      devOptions.mediaStore === 'production'
        ? createS3MediaStore(firebase.functions, browserTransport)
        : createFakeMediaStore({ videoFiles, copyFile: copyBlob, faults: mediaFaults }),
    videoCompressor: createFakeCompressor(copyBlob),
    videoPicker: browserPicker,
    videoFiles,
    VideoSurface,
  };
}
