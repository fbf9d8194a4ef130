import { MINUTE_MS, SECOND_MS } from '@rolelight/domain';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { CoreServices } from '../../services/core/types';
import type { AccountStorage } from '../core/accountStorage';
import type { Edit, NewEdit } from './edit';
import {
  appendEdit,
  EMPTY_QUEUE_STATE,
  queueStateSchema,
  removeDraft,
  removeRefusalNotice,
  settleEdit,
} from './queueState';
import type { QueueState } from './queueState';
import { sendEdit } from './sendEdit';
import type { DocumentServer } from './sendEdit';

export const QUEUE_STORAGE_KEY = 'editQueue';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface EditQueueState extends QueueState {
  /** False while the device refuses writes. Edits are then held in memory and still sent. */
  isPersisted: boolean;
}

/** Sends the candidate's edits one at a time, in order, and keeps each on the device until the server answers. */
export interface EditQueue {
  store: StoreApi<EditQueueState>;
  /** Resolves once the edit is stored on the device. It never waits for the network and never rejects. */
  enqueue(edit: NewEdit): Promise<void>;
  discardDraft(draftKey: string): Promise<void>;
  dismissRefusal(editId: string): Promise<void>;
  /** Starts sending now, also during a backoff. */
  flush(): Promise<void>;
  close(): void;
}

interface EditQueueOptions extends Pick<CoreServices, 'generateId' | 'getCurrentTime'> {
  storage: AccountStorage;
  server: DocumentServer;
  isOffline: () => boolean;
  onAccepted: (edit: Edit) => void;
}

export function createEditQueue(options: EditQueueOptions): EditQueue {
  const { storage, server, generateId, getCurrentTime, isOffline, onAccepted } = options;
  const store = createStore<EditQueueState>(() => ({
    ...(storage.read(QUEUE_STORAGE_KEY, queueStateSchema) ?? EMPTY_QUEUE_STATE),
    isPersisted: true,
  }));
  let isSending = false;
  let isClosed = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveState({ pendingEdits, refusedEdits }: QueueState): Promise<void> {
    store.setState({ pendingEdits, refusedEdits });
    const isPersisted = await storage.write(QUEUE_STORAGE_KEY, { pendingEdits, refusedEdits });
    store.setState({ isPersisted });
    // A restart would otherwise replay the outdated stored edits over the later ones.
    if (!isPersisted && !isClosed && store.getState().pendingEdits.length === 0)
      await storage.remove([QUEUE_STORAGE_KEY]);
  }

  function getNextEdit(): Edit | undefined {
    return isClosed || isOffline() ? undefined : store.getState().pendingEdits[0];
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function flush(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
        const outcome = await sendEdit(server, edit);
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
        if (outcome === 'accepted') onAccepted(edit);
        // Stored before the next edit is sent, so that a restart cannot replay this edit after a later one.
        await saveState(settleEdit(store.getState(), edit.id, outcome));
      }
    } catch {
      if (!isClosed) scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    async enqueue(edit) {
      await saveState(appendEdit(store.getState(), { ...edit, id: generateId(), createdAt: getCurrentTime() }));
      void flush();
    },
    discardDraft: (draftKey) => saveState(removeDraft(store.getState(), draftKey)),
    dismissRefusal: (editId) => saveState(removeRefusalNotice(store.getState(), editId)),
    flush,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
