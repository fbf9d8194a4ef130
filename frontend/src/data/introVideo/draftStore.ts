import type { ClipProblem } from '@rolelight/domain';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { AccountStorage } from '../core/accountStorage';
import { videoDraftSchema } from './draft';
import type { VideoDraft } from './draft';

export const VIDEO_DRAFT_STORAGE_KEY = 'introVideoDraft';

export type CaptureSource = 'camera' | 'library';
export type CaptureProblem = ClipProblem | 'camera-denied' | 'microphone-denied';

export interface DraftState {
  draft: VideoDraft | null;
  /** Of the running compression or transfer. */
  progressPercent: number;
  /** The picker that is open or is still delivering its clip. */
  activeSource: CaptureSource | null;
  captureProblem: CaptureProblem | null;
}

export type DraftStore = StoreApi<DraftState>;

function readDraft(storage: AccountStorage): VideoDraft | null {
  return storage.read(VIDEO_DRAFT_STORAGE_KEY, videoDraftSchema.nullable()) ?? null;
}

export function hasVideoDraft(storage: AccountStorage): boolean {
  return readDraft(storage) !== null;
}

/** `draft` survives a restart. */
export function createDraftStore(storage: AccountStorage): DraftStore {
  const store = createStore<DraftState>(() => ({
    draft: readDraft(storage),
    progressPercent: 0,
    activeSource: null,
    captureProblem: null,
  }));
  store.subscribe(({ draft }, previousState) => {
    if (draft !== previousState.draft) void storage.write(VIDEO_DRAFT_STORAGE_KEY, draft);
  });
  return store;
}
