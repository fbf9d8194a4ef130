import { Directory, File, Paths } from 'expo-file-system';
import type { VideoFile, VideoFiles } from './types';

function describeFile({ uri, size }: File): VideoFile {
  return { uri, sizeBytes: size };
}

/** Uses the documents directory, because the system may clear the cache that the picker and compressor write to. */
export const videoFiles: VideoFiles = {
  async moveFile(temporaryUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
    return describeFile(destination);
  },

  async getFile(path) {
    const file = new File(Paths.document, path);
    return file.exists ? describeFile(file) : null;
  },

  async deleteTemporaryFile(temporaryUri) {
    new File(temporaryUri).delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
