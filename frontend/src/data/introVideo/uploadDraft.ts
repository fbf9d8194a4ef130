import { buildMediaPublicId } from '@rolelight/domain';
import { MediaStoreError } from '../../services/introVideo/mediaStore';
import type { ProgressListener, StoredMedia } from '../../services/introVideo/mediaStore';
import type { Services } from '../../services/types';
import type { Connection } from '../core/connection';
import { UploadError } from './draft';
import type { UploadFailure, VideoDraft } from './draft';
import type { DraftFiles } from './draftFiles';
import { monitorTransfer } from './monitorTransfer';

// These point to a defect or a configuration error instead of the candidate's network or clip.
const REPORTED_FAILURES: UploadFailure[] = ['refused', 'compression-failed', 'unknown'];

export interface UploadContext extends Pick<Services, 'mediaStore' | 'crashReporter'> {
  uid: string;
  draftFiles: DraftFiles;
  connectionStore: Connection['store'];
}

interface UploadAttempt {
  signal: AbortSignal;
  /** Runs from 0 to 1 for the compression, and again for the transfer. */
  onProgress: ProgressListener;
  onTransferStart: () => void;
}

export type UploadOutcome = { status: 'ready'; media: StoredMedia } | { status: 'failed'; failure: UploadFailure };

/** Compresses and transfers the clip once. Never rejects. */
export async function uploadDraft(
  { uid, draftFiles, connectionStore, mediaStore, crashReporter }: UploadContext,
  draft: VideoDraft,
  { signal, onProgress, onTransferStart }: UploadAttempt,
): Promise<UploadOutcome> {
  try {
    const file = await draftFiles.prepareUploadFile(draft, onProgress, signal);
    if (signal.aborted) return { status: 'failed', failure: 'interrupted' };
    onTransferStart();
    const media = await monitorTransfer(connectionStore, signal, (recordProgress, transferSignal) =>
      mediaStore.upload(
        file.uri,
        (fraction) => {
          recordProgress();
          onProgress(fraction);
        },
        { mediaPublicId: buildMediaPublicId(uid, draft.videoId), signal: transferSignal },
      ),
    );
    return { status: 'ready', media };
  } catch (error) {
    const failure = error instanceof UploadError || error instanceof MediaStoreError ? error.failure : 'unknown';
    if (!signal.aborted && REPORTED_FAILURES.includes(failure)) crashReporter.reportError(error);
    return { status: 'failed', failure };
  }
}
