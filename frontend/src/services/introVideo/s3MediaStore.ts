import { signMediaUrlContract } from '@rolelight/domain';
import type { MediaRequest, SignedRequest } from '@rolelight/domain';
import type { Functions } from 'firebase/functions';
import { CallableError, callFunction } from '../core/callFunction';
import { MediaStoreError } from './mediaStore';
import type { MediaStore, MediaStoreFailure, ProgressListener } from './mediaStore';

// The upload is signed with `If-None-Match: *`, so this status means that an earlier attempt stored the file.
const ALREADY_STORED_STATUS = 412;

const FAILURE_BY_REFUSAL_REASON: Record<string, MediaStoreFailure> = {
  offline: 'connection-lost',
  'too-many-uploads': 'too-many-uploads',
};

interface HttpResponse {
  status: number;
}

export interface FileUpload extends SignedRequest {
  fileUri: string;
  onProgress: ProgressListener;
  signal: AbortSignal;
}

export interface FileTransport {
  getFileSize(fileUri: string): Promise<number>;
  /** Sends the file as the body of a PUT request. Resolves with any response, and rejects when there is none. */
  uploadFile(upload: FileUpload): Promise<HttpResponse>;
}

// The transport's error is not passed on, because its message can contain the signed URL.
function getResponseStatus(response: Promise<HttpResponse>): Promise<number> {
  return response.then(
    ({ status }) => status,
    () => Promise.reject(new MediaStoreError('connection-lost', 'storage request ended without a response')),
  );
}

function assertSuccessStatus(status: number): void {
  if (status < 200 || status > 299) throw new MediaStoreError('refused', `storage request returned status ${status}`);
}

/** Stores videos in a private S3-protocol bucket, through requests that the `signMediaUrl` function signs. */
export function createS3MediaStore(functions: Functions, { getFileSize, uploadFile }: FileTransport): MediaStore {
  async function signRequest(request: MediaRequest): Promise<SignedRequest> {
    try {
      return await callFunction(functions, signMediaUrlContract, request);
    } catch (error) {
      if (!(error instanceof CallableError)) throw error;
      throw new MediaStoreError(FAILURE_BY_REFUSAL_REASON[error.reason] ?? 'refused', error.message, error.cause);
    }
  }

  return {
    async upload(fileUri, onProgress, { mediaPublicId, signal }) {
      const request = await signRequest({ operation: 'upload', mediaPublicId, sizeBytes: await getFileSize(fileUri) });
      const status = await getResponseStatus(uploadFile({ ...request, fileUri, onProgress, signal }));
      if (status !== ALREADY_STORED_STATUS) assertSuccessStatus(status);
      return { mediaPublicId, url: request.url.slice(0, request.url.indexOf('?')) };
    },

    async delete(mediaPublicId) {
      const { url } = await signRequest({ operation: 'delete', mediaPublicId });
      assertSuccessStatus(await getResponseStatus(fetch(url, { method: 'DELETE' })));
    },

    async getPlaybackUrl(mediaPublicId) {
      const { url } = await signRequest({ operation: 'play', mediaPublicId });
      return url;
    },
  };
}
