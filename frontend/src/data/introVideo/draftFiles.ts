import { INTRO_VIDEO_MAX_SIZE_BYTES } from '@rolelight/domain';
import type { ProgressListener } from '../../services/introVideo/mediaStore';
import type { VideoFile, VideoFiles } from '../../services/introVideo/types';
import type { Services } from '../../services/types';
import { UploadError } from './draft';
import type { VideoDraft } from './draft';

const COMPRESSED_FILE_NAME = 'compressed.mp4';

type Clip = Pick<VideoDraft, 'clipId' | 'originalFileName'>;

export interface DraftFiles {
  importClip(clipId: string, temporaryUri: string): Promise<Clip>;
  /** Rejects with UploadError when the file is missing. */
  getOriginalFile(clip: Clip): Promise<VideoFile>;
  /** Returns the compressed file, and creates it on the first call. Rejects with UploadError. */
  prepareUploadFile(clip: Clip, onProgress: ProgressListener, signal: AbortSignal): Promise<VideoFile>;
  /** Never rejects. */
  deleteClip(clip: Clip): Promise<void>;
}

const getAccountDirectory = (uid: string): string => `intro-video-drafts/${uid}`;
const getFileName = (uri: string): string => uri.slice(uri.lastIndexOf('/') + 1);

export function deleteIntroVideoFiles(videoFiles: VideoFiles, uid: string): Promise<void> {
  return videoFiles.deleteDirectory(getAccountDirectory(uid));
}

export function createDraftFiles(
  { videoFiles, videoCompressor, crashReporter }: Pick<Services, 'videoFiles' | 'videoCompressor' | 'crashReporter'>,
  uid: string,
): DraftFiles {
  const getClipDirectory = ({ clipId }: Clip): string => `${getAccountDirectory(uid)}/${clipId}`;
  const getOriginalPath = (clip: Clip): string => `${getClipDirectory(clip)}/${clip.originalFileName}`;
  const getCompressedPath = (clip: Clip): string => `${getClipDirectory(clip)}/${COMPRESSED_FILE_NAME}`;

  async function getOriginalFile(clip: Clip): Promise<VideoFile> {
    const file = await videoFiles.getFile(getOriginalPath(clip));
    if (!file) throw new UploadError('file-missing');
    return file;
  }

  async function compressClip(clip: Clip, onProgress: ProgressListener, signal: AbortSignal): Promise<VideoFile> {
    const original = await getOriginalFile(clip);
    const outputUri = await videoCompressor.compress(original.uri, onProgress, signal).catch((error: unknown) => {
      throw new UploadError('compression-failed', error);
    });
    // After a failed export, iOS resolves with the original file, which may hold the candidate's location.
    if (getFileName(outputUri) === getFileName(original.uri)) throw new UploadError('compression-failed');
    if (signal.aborted) {
      await videoFiles.deleteTemporaryFile(outputUri);
      throw new UploadError('interrupted');
    }
    return videoFiles.moveFile(outputUri, getCompressedPath(clip));
  }

  return {
    async importClip(clipId, temporaryUri) {
      // iOS infers the container format from the extension.
      const extension = /\.\w+$/.exec(temporaryUri)?.[0] ?? '.mp4';
      const clip = { clipId, originalFileName: `original${extension}` };
      await videoFiles.moveFile(temporaryUri, getOriginalPath(clip));
      return clip;
    },
    getOriginalFile,
    async prepareUploadFile(clip, onProgress, signal) {
      const file =
        (await videoFiles.getFile(getCompressedPath(clip))) ?? (await compressClip(clip, onProgress, signal));
      if (file.sizeBytes > INTRO_VIDEO_MAX_SIZE_BYTES) throw new UploadError('too-large');
      return file;
    },
    deleteClip: (clip) => videoFiles.deleteDirectory(getClipDirectory(clip)).catch(crashReporter.reportError),
  };
}
