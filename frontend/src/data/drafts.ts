import { draftSchema } from '@rolelight/domain';
import type { Draft } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../contexts/AccountContext';
import { defineCollectionResource } from './core/resource';
import { useResource } from './core/useResource';
import { draftFieldsSchema } from './queue/edit';
import type { DocumentWrite, DraftFields, FormDraft, NewEdit } from './queue/edit';
import type { QueueState } from './queue/queueState';
import { useEditQueueState } from './queue/useEditQueue';
import type { Account } from './session/account';

const AUTOSAVE_DELAY_MS = 600;

const getDraftsPath = (uid: string): string => `profiles/${uid}/drafts`;

const draftsResource = defineCollectionResource({ key: 'drafts', schema: draftSchema, getPath: getDraftsPath });

export function useDrafts(): UseQueryResult<Draft[]> {
  return useResource(draftsResource);
}

function buildDraftDeletion(uid: string, key: string): DocumentWrite {
  return { type: 'delete', path: `${getDraftsPath(uid)}/${key}` };
}

/** Makes `edit` delete the form's draft when it is accepted and keep the typed values when it is refused. */
export function attachDraft(uid: string, edit: NewEdit, draft: FormDraft | undefined): NewEdit {
  return draft ? { ...edit, draft, writes: [...edit.writes, buildDraftDeletion(uid, draft.key)] } : edit;
}

export async function deleteDraft({ uid, queue }: Account, key: string): Promise<void> {
  await Promise.all([
    queue.discardDraft(key),
    queue.enqueue({ writes: [buildDraftDeletion(uid, key)], refusalNotice: null }),
  ]);
}

/** Returns the keys of the saved drafts and of those that a refused edit holds. */
export function useDraftKeys(): string[] {
  const { data: savedDrafts = [] } = useDrafts();
  const refusedEdits = useEditQueueState((state) => state.refusedEdits);
  return [...refusedEdits.flatMap((edit) => edit.draft?.key ?? []), ...savedDrafts.map(({ id }) => id)];
}

interface DraftWriter {
  /** Call on every change. The draft is saved after a pause, on unmount and when the app leaves the foreground. */
  saveDraft(fields: DraftFields): void;
  /** Cancels the autosave and returns the draft to pass along with the submitted edit. */
  submitDraft(fields: DraftFields): FormDraft;
  discardDraft(): void;
}

function createDraftWriter(account: Account, key: string): DraftWriter & { flush(): void; cancelAutosave(): void } {
  const { uid, queue } = account;
  let unsavedDraft: FormDraft | undefined;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelAutosave(): void {
    clearTimeout(autosaveTimer);
    unsavedDraft = undefined;
  }

  function flush(): void {
    if (!unsavedDraft) return;
    const fields = { valuesJson: JSON.stringify(unsavedDraft.fields) };
    const write: DocumentWrite = { type: 'merge', path: `${getDraftsPath(uid)}/${key}`, fields };
    void queue.enqueue({ writes: [write], refusalNotice: null, draft: unsavedDraft });
    cancelAutosave();
  }

  return {
    flush,
    cancelAutosave,
    saveDraft(fields) {
      cancelAutosave();
      unsavedDraft = { key, fields };
      autosaveTimer = setTimeout(flush, AUTOSAVE_DELAY_MS);
    },
    submitDraft(fields) {
      cancelAutosave();
      return { key, fields };
    },
    discardDraft() {
      cancelAutosave();
      void deleteDraft(account, key);
    },
  };
}

function parseDraftFields(draft: Draft | undefined): DraftFields {
  try {
    return draft ? draftFieldsSchema.parse(JSON.parse(draft.valuesJson)) : {};
  } catch {
    return {};
  }
}

function getRefusedFields({ refusedEdits }: QueueState, key: string): DraftFields | undefined {
  return refusedEdits.find((edit) => edit.draft?.key === key)?.draft?.fields;
}

/** Keeps a form's typed values across restarts, devices and refused writes. `key` is a document id. */
export function useFormDraft(key: string): DraftWriter & { fields: DraftFields; refusedFields?: DraftFields } {
  const account = useAccount();
  const writer = useMemo(() => createDraftWriter(account, key), [account, key]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flush);
    return () => {
      subscription.remove();
      writer.flush();
    };
  }, [writer]);

  // An autosave from before a refusal lacks the refused fields and would replace them. The form saves their union.
  useEffect(() => {
    return account.queue.store.subscribe((state, previousState) => {
      const fields = getRefusedFields(state, key);
      if (fields && fields !== getRefusedFields(previousState, key)) writer.cancelAutosave();
    });
  }, [account, key, writer]);

  const savedDraft = useDrafts().data?.find(({ id }) => id === key);
  const refusedFields = useEditQueueState((state) => getRefusedFields(state, key));
  return { ...writer, fields: refusedFields ?? parseDraftFields(savedDraft), refusedFields };
}
