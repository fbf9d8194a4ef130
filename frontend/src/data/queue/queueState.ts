import { z } from 'zod';
import { editSchema } from './edit';
import type { Edit, FormDraft } from './edit';
import type { EditOutcome } from './sendEdit';

export const queueStateSchema = z.object({
  pendingEdits: z.array(editSchema),
  /** Kept for their notice and their draft. They are never sent again. */
  refusedEdits: z.array(editSchema),
});
export type QueueState = z.infer<typeof queueStateSchema>;

export const EMPTY_QUEUE_STATE: QueueState = { pendingEdits: [], refusedEdits: [] };

function hasNoticeOrDraft(edit: Edit): boolean {
  return edit.refusalNotice !== null || edit.draft !== undefined;
}

/** Removes the queue's copies of a form's draft. The notice of a refusal stays until it is dismissed. */
export function removeDraft(state: QueueState, draftKey: string): QueueState {
  const holdsDraft = (edit: Edit): boolean => edit.draft?.key === draftKey;
  return {
    pendingEdits: state.pendingEdits.filter((edit) => !holdsDraft(edit) || edit.refusalNotice !== null),
    refusedEdits: state.refusedEdits
      .map((edit) => (holdsDraft(edit) ? { ...edit, draft: undefined } : edit))
      .filter(hasNoticeOrDraft),
  };
}

export function appendEdit(state: QueueState, edit: Edit): QueueState {
  const { pendingEdits, refusedEdits } = edit.draft ? removeDraft(state, edit.draft.key) : state;
  return { pendingEdits: [...pendingEdits, edit], refusedEdits };
}

/** Each draft of a form holds what changed since the one before it, so the typed text is their union. */
function mergeDrafts({ refusedEdits, pendingEdits }: QueueState, key: string): FormDraft {
  const drafts = [...refusedEdits, ...pendingEdits].flatMap(({ draft }) => (draft?.key === key ? draft : []));
  return { key, fields: Object.fromEntries(drafts.flatMap(({ fields }) => Object.entries(fields))) };
}

export function settleEdit(state: QueueState, editId: string, outcome: EditOutcome): QueueState {
  const edit = state.pendingEdits.find(({ id }) => id === editId);
  const pendingEdits = state.pendingEdits.filter((other) => other !== edit);
  if (!edit || outcome === 'accepted' || !hasNoticeOrDraft(edit)) return { ...state, pendingEdits };

  const draft = edit.draft && mergeDrafts(state, edit.draft.key);
  const { refusedEdits } = draft ? removeDraft(state, draft.key) : state;
  return { pendingEdits, refusedEdits: [...refusedEdits, { ...edit, draft }] };
}

export function removeRefusalNotice(state: QueueState, editId: string): QueueState {
  return {
    pendingEdits: state.pendingEdits,
    refusedEdits: state.refusedEdits
      .map((edit) => (edit.id === editId ? { ...edit, refusalNotice: null } : edit))
      .filter(hasNoticeOrDraft),
  };
}
