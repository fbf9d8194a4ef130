import type { VideoFile, VideoFiles } from '@rolelight/frontend/src/services/introVideo/types';

/** Satisfied by IndexedDB in the browser preview and by a Map in tests. */
export interface BlobStore {
  get(path: string): Promise<Blob | undefined> | Blob | undefined;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

export async function readBlob(fileUri: string): Promise<Blob> {
  return (await fetch(fileUri)).blob();
}

export async function copyBlob(fileUri: string): Promise<string> {
  return URL.createObjectURL(await readBlob(fileUri));
}

function describeBlob(blob: Blob): VideoFile {
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

export function createBlobFiles(store: BlobStore): VideoFiles {
  return {
    async moveFile(temporaryUri, path) {
      const blob = await readBlob(temporaryUri);
      await store.set(path, blob);
      URL.revokeObjectURL(temporaryUri);
      return describeBlob(blob);
    },

    async getFile(path) {
      const blob = await store.get(path);
      return blob ? describeBlob(blob) : null;
    },

    async deleteTemporaryFile(temporaryUri) {
      URL.revokeObjectURL(temporaryUri);
    },

    async deleteDirectory(directoryPath) {
      const paths = [...(await store.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map((path) => store.delete(path)));
    },
  };
}
