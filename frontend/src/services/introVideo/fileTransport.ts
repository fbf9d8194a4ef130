import { File, UploadType } from 'expo-file-system';
import { runWithScreenAwake } from './runWithScreenAwake';
import type { FileTransport } from './s3MediaStore';

/** Streams from the file in native code, so the video never enters JavaScript memory. */
export const fileTransport: FileTransport = {
  getFileSize: (fileUri) => Promise.resolve(new File(fileUri).size),

  uploadFile: ({ fileUri, url, headers, onProgress, signal }) =>
    runWithScreenAwake(() =>
      new File(fileUri).upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.BINARY_CONTENT,
        headers,
        // An iOS background session waits for connectivity instead of failing.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
    ),
};
