import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { IntroVideoServices } from '@rolelight/frontend/src/services/introVideo/types';
import { videoFiles } from '@rolelight/frontend/src/services/introVideo/videoFiles';
import { videoPicker } from '@rolelight/frontend/src/services/introVideo/videoPicker';
import { VideoSurface } from '@rolelight/frontend/src/services/introVideo/VideoSurface';
import { File, Paths } from 'expo-file-system';
import { devOptions } from '../../devOptions';
import { createFakeCompressor } from './fakeCompressor';
import { createFakeMediaStore } from './fakeMediaStore';
import { mediaFaults } from './panelActions';

export async function createPhoneIntroVideoServices(coreServices: CoreServices): Promise<IntroVideoServices> {
  if (devOptions.mediaStore === 'production') {
    // Imported on demand, because Expo Go lacks react-native-compressor.
    const production = await import('@rolelight/frontend/src/services/introVideo/createIntroVideoServices');
    return production.createIntroVideoServices(coreServices);
  }

  async function copyFile(fileUri: string): Promise<string> {
    const copy = new File(Paths.cache, `${coreServices.generateId()}.mp4`);
    await new File(fileUri).copy(copy);
    return copy.uri;
  }

  return {
    mediaStore: createFakeMediaStore({ videoFiles, copyFile, faults: mediaFaults }),
    videoCompressor: createFakeCompressor(copyFile),
    videoPicker,
    videoFiles,
    VideoSurface,
  };
}
