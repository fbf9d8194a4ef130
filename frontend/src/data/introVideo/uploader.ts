import { VIDEO_RECORD_REUSE_MAX_AGE_MS } from '@rolelight/domain';
import { isUploadRunning } from './draft';
import type { VideoDraft } from './draft';
import type { DraftStore } from './draftStore';
import { uploadDraft } from './uploadDraft';
import type { UploadContext, UploadOutcome } from './uploadDraft';
import type { VideoRecords } from './videoRecords';

export interface UploaderContext extends UploadContext {
  store: DraftStore;
  records: VideoRecords;
  generateId: () => string;
  getCurrentTime: () => number;
  onUploadEnd: (status: UploadOutcome['status']) => void;
}

/** Moves the draft from `preview` through `processing` and `uploading` to the profile, or to `failed`. */
export interface Uploader {
  /** Starts the first attempt or a retry. */
  startUpload(): Promise<void>;
  /** Returns to the preview of the same clip. */
  cancelUpload(): void;
  discardDraft(): Promise<void>;
  /** Fails an upload that was running when the app was closed. */
  recoverUpload(): Promise<void>;
  /** Ends the running attempt without changing the draft. */
  abortAttempt(): void;
}

export function createUploader(context: UploaderContext): Uploader {
  const { store, records, draftFiles, generateId, getCurrentTime, onUploadEnd } = context;
  let controller: AbortController | undefined;

  function saveDraft(draft: VideoDraft): void {
    if (draft.status !== 'preview') void records.saveStatus(draft.videoId, draft.status);
    store.setState({ draft, progressPercent: 0, captureProblem: null });
  }

  function removeDraft(draft: VideoDraft): Promise<void> {
    store.setState({ draft: null, captureProblem: null });
    return draftFiles.deleteClip(draft);
  }

  function createRecord(draft: VideoDraft): VideoDraft {
    void records.createVideo(draft.videoId, draft.durationSec);
    return { ...draft, recordCreatedAt: getCurrentTime() };
  }

  /** The server deletes an old unpublished record and its file, so a late retry uses a new id. */
  function replaceRecordIfOld(draft: VideoDraft): VideoDraft {
    if (getCurrentTime() - (draft.recordCreatedAt ?? 0) < VIDEO_RECORD_REUSE_MAX_AGE_MS) return draft;
    void records.removeUnpublishedVideo(draft.videoId);
    return createRecord({ ...draft, videoId: generateId() });
  }

  async function endUpload(draft: VideoDraft, outcome: UploadOutcome): Promise<void> {
    if (outcome.status === 'ready') {
      await Promise.all([records.publishVideo(draft.videoId, outcome.media), removeDraft(draft)]);
    } else {
      saveDraft({ ...draft, ...outcome });
    }
    onUploadEnd(outcome.status);
  }

  return {
    async startUpload() {
      const { draft: idleDraft } = store.getState();
      if (!idleDraft || isUploadRunning(idleDraft)) return;
      const draft = idleDraft.status === 'preview' ? createRecord(idleDraft) : replaceRecordIfOld(idleDraft);
      saveDraft({ ...draft, status: 'processing' });

      controller = new AbortController();
      const { signal } = controller;
      const outcome = await uploadDraft(context, draft, {
        signal,
        onTransferStart: () => saveDraft({ ...draft, status: 'uploading' }),
        onProgress(fraction) {
          if (!signal.aborted) store.setState({ progressPercent: Math.floor(fraction * 100) });
        },
      });
      if (!signal.aborted) await endUpload(draft, outcome);
    },

    cancelUpload() {
      const { draft } = store.getState();
      if (!draft || !isUploadRunning(draft)) return;
      controller?.abort();
      void records.removeUnpublishedVideo(draft.videoId);
      // A new id keeps the next upload apart from the file deletion that was just scheduled.
      saveDraft({ ...draft, status: 'preview', videoId: generateId() });
    },

    async discardDraft() {
      const { draft } = store.getState();
      if (!draft || isUploadRunning(draft)) return;
      if (draft.status === 'failed') void records.removeUnpublishedVideo(draft.videoId);
      await removeDraft(draft);
    },

    async recoverUpload() {
      const { draft } = store.getState();
      if (draft && isUploadRunning(draft)) await endUpload(draft, { status: 'failed', failure: 'interrupted' });
    },

    abortAttempt: () => controller?.abort(),
  };
}
