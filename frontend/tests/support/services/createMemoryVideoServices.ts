import { createFakeMediaStore, createMediaFaults } from '@rolelight/dev/src/services/introVideo/fakeMediaStore';
import type { PickerResult, VideoCompressor, VideoFiles } from '../../../src/services/introVideo/types';

const DOCUMENTS_URI = 'file:///documents/';

interface MemoryFile {
  content: string;
  sizeBytes: number;
}

/** The picker, compressor and fake media store on an in-memory file system. */
export function createMemoryVideoServices() {
  const filesByUri = new Map<string, MemoryFile>();
  const faults = createMediaFaults();
  let temporaryFileCount = 0;

  function createTemporaryFile(file: MemoryFile) {
    const uri = `file:///cache/${(temporaryFileCount += 1)}.mov`;
    filesByUri.set(uri, file);
    return uri;
  }

  function readFile(uri: string) {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`file ${uri} does not exist`);
    return file;
  }

  function listUris(directoryPath: string) {
    return [...filesByUri.keys()].filter((uri) => uri.startsWith(`${DOCUMENTS_URI}${directoryPath}/`));
  }

  const videoFiles: VideoFiles = {
    async moveFile(temporaryUri, path) {
      const file = readFile(temporaryUri);
      filesByUri.delete(temporaryUri);
      filesByUri.set(DOCUMENTS_URI + path, file);
      return { uri: DOCUMENTS_URI + path, sizeBytes: file.sizeBytes };
    },
    async getFile(path) {
      const file = filesByUri.get(DOCUMENTS_URI + path);
      return file ? { uri: DOCUMENTS_URI + path, sizeBytes: file.sizeBytes } : null;
    },
    deleteTemporaryFile: async (temporaryUri) => void filesByUri.delete(temporaryUri),
    deleteDirectory: async (path) => listUris(path).forEach((uri) => filesByUri.delete(uri)),
  };

  const openPicker = jest.fn(async (): Promise<PickerResult> => ({ status: 'cancelled' }));
  const getPendingResult = jest.fn(async (): Promise<PickerResult> => ({ status: 'cancelled' }));
  const compress: VideoCompressor['compress'] = async (uri) =>
    createTemporaryFile({ content: `compressed ${readFile(uri).content}`, sizeBytes: readFile(uri).sizeBytes / 2 });
  const copyFile = async (uri: string) => createTemporaryFile(readFile(uri));

  function createClip({ durationMs = 60_000, content = 'clip', sizeBytes = 1000 } = {}): PickerResult {
    return { status: 'picked', uri: createTemporaryFile({ content, sizeBytes }), durationMs };
  }

  return {
    videoFiles,
    videoPicker: { recordVideo: openPicker, chooseVideo: openPicker, getPendingResult },
    videoCompressor: { compress: jest.fn(compress) },
    mediaStore: createFakeMediaStore({ videoFiles, copyFile, faults, uploadDurationMs: 0 }),
    videoControls: {
      faults,
      createClip,
      setNextClip: (options?: Parameters<typeof createClip>[0]) =>
        openPicker.mockResolvedValueOnce(createClip(options)),
      listStoredContents: () => listUris('fake-media').map((uri) => readFile(uri).content),
      countLocalFiles: () => filesByUri.size - listUris('fake-media').length,
    },
  };
}
