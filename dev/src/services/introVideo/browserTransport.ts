import type { FileTransport } from '@rolelight/frontend/src/services/introVideo/s3MediaStore';
import { readBlob } from './blobFiles';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export const browserTransport: FileTransport = {
  getFileSize: async (fileUri) => (await readBlob(fileUri)).size,

  async uploadFile({ fileUri, url, headers, onProgress, signal }) {
    const blob = await readBlob(fileUri);
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) {
        // A browser sets Content-Length itself and refuses to take it from a script.
        if (name !== 'Content-Length') request.setRequestHeader(name, value);
      }
      request.upload.addEventListener('progress', ({ loaded, total }) => onProgress(loaded / total));
      request.addEventListener('load', () => resolve({ status: request.status }));
      request.addEventListener('error', () => reject(new Error('upload request failed')));
      request.addEventListener('abort', () => reject(new Error('upload request was aborted')));
      signal.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
  },
};
