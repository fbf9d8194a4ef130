import { validateClipDuration } from '@rolelight/domain';
import type { PickerResult } from '../../services/introVideo/types';
import type { Services } from '../../services/types';
import type { DraftFiles } from './draftFiles';
import type { CaptureProblem, CaptureSource, DraftStore } from './draftStore';

interface CaptureContext extends Pick<Services, 'videoPicker' | 'generateId' | 'crashReporter'> {
  store: DraftStore;
  draftFiles: DraftFiles;
}

/** A valid clip replaces the previewed one. Any other result leaves it and sets `captureProblem`. */
export interface ClipCapture {
  captureClip(source: CaptureSource): Promise<void>;
  restorePendingClip(): Promise<void>;
  dismissCaptureProblem(): void;
}

export function createClipCapture(context: CaptureContext): ClipCapture {
  const { store, draftFiles, videoPicker, generateId, crashReporter } = context;

  async function importResult(result: PickerResult): Promise<CaptureProblem | null> {
    if (result.status !== 'picked') return result.status === 'cancelled' ? null : result.status;

    // Imported before the validation, so that a rejected clip does not stay in the picker's cache.
    const clip = await draftFiles.importClip(generateId(), result.uri);
    const validation = validateClipDuration(result.durationMs);
    if (!validation.isValid) {
      await draftFiles.deleteClip(clip);
      return validation.problem;
    }

    const replacedDraft = store.getState().draft;
    const { durationSec } = validation;
    store.setState({ draft: { ...clip, videoId: generateId(), durationSec, status: 'preview' } });
    if (replacedDraft) await draftFiles.deleteClip(replacedDraft);
    return null;
  }

  async function handleResult(result: Promise<PickerResult>): Promise<void> {
    const captureProblem = await result.then(importResult).catch((error: unknown): CaptureProblem => {
      crashReporter.reportError(error);
      return 'unreadable';
    });
    store.setState({ captureProblem });
  }

  return {
    async captureClip(source) {
      if (store.getState().activeSource) return;
      store.setState({ activeSource: source, captureProblem: null });
      await handleResult(source === 'camera' ? videoPicker.recordVideo() : videoPicker.chooseVideo());
      store.setState({ activeSource: null });
    },
    restorePendingClip: () => handleResult(videoPicker.getPendingResult()),
    dismissCaptureProblem: () => store.setState({ captureProblem: null }),
  };
}
