/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface UploadOptions {
  mediaPublicId: string;
  signal: AbortSignal;
}

export interface StoredMedia {
  mediaPublicId: string;
  /** The file's permanent address. It grants no access; see `getPlaybackUrl`. */
  url: string;
}

export interface MediaStore {
  /** Repeating a completed upload succeeds and leaves the stored file unchanged. */
  upload(fileUri: string, onProgress: ProgressListener, options: UploadOptions): Promise<StoredMedia>;
  /** Also succeeds when the file does not exist. */
  delete(mediaPublicId: string): Promise<void>;
  /** The URL may expire, so request it for each playback. */
  getPlaybackUrl(mediaPublicId: string): Promise<string>;
}

export const MEDIA_STORE_FAILURES = ['connection-lost', 'refused', 'too-many-uploads'] as const;
export type MediaStoreFailure = (typeof MEDIA_STORE_FAILURES)[number];

export class MediaStoreError extends Error {
  readonly failure: MediaStoreFailure;

  constructor(failure: MediaStoreFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.failure = failure;
  }
}
