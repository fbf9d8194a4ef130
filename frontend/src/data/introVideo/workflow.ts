import type { IntroVideoServices } from '../../services/introVideo/types';
import type { Services } from '../../services/types';
import type { AccountStorage } from '../core/accountStorage';
import { createClipCapture } from './clipCapture';
import type { ClipCapture } from './clipCapture';
import { createDraftFiles } from './draftFiles';
import type { DraftFiles } from './draftFiles';
import { createDraftStore } from './draftStore';
import type { DraftStore } from './draftStore';
import type { UploadOutcome } from './uploadDraft';
import { createUploader } from './uploader';
import type { Uploader, UploaderContext } from './uploader';

type WorkflowServices = Omit<IntroVideoServices, 'VideoSurface'> &
  Pick<Services, 'crashReporter' | 'generateId' | 'getCurrentTime'>;

interface WorkflowOptions extends Pick<UploaderContext, 'uid' | 'connectionStore' | 'records'> {
  storage: AccountStorage;
  notifyCandidate: (status: UploadOutcome['status']) => void;
}

/** One per signed-in account and independent of the screens, so an upload continues when the screen changes. */
export interface IntroVideoWorkflow extends ClipCapture, Uploader, Pick<DraftFiles, 'getOriginalFile'> {
  store: DraftStore;
  deleteVideo(): Promise<void>;
  /** A visible view shows a failure itself, so `notifyCandidate` is skipped. Returns the unregister function. */
  registerView(): () => void;
}

export function createIntroVideoWorkflow(services: WorkflowServices, options: WorkflowOptions): IntroVideoWorkflow {
  const store = createDraftStore(options.storage);
  const draftFiles = createDraftFiles(services, options.uid);
  let viewCount = 0;

  function handleUploadEnd(status: UploadOutcome['status']): void {
    if (status === 'ready' || viewCount === 0) options.notifyCandidate(status);
  }

  const context = { ...services, ...options, store, draftFiles, onUploadEnd: handleUploadEnd };
  return {
    ...createClipCapture(context),
    ...createUploader(context),
    store,
    getOriginalFile: draftFiles.getOriginalFile,
    deleteVideo: options.records.removePublishedVideo,
    registerView() {
      viewCount += 1;
      return () => {
        viewCount -= 1;
      };
    },
  };
}
