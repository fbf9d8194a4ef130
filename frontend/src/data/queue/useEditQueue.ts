import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import type { EditQueue, EditQueueState } from './editQueue';

export function useEditQueue(): EditQueue {
  return useAccount().queue;
}

export function useEditQueueState<Selection>(selectState: (state: EditQueueState) => Selection): Selection {
  return useStore(useEditQueue().store, selectState);
}

/** Whether an edit with this `subjectId` has not reached the server yet. */
export function useIsEditPending(subjectId: string): boolean {
  return useEditQueueState(({ pendingEdits }) => pendingEdits.some((edit) => edit.subjectId === subjectId));
}

/** Background edits, such as drafts, are not counted. */
export function usePendingEditCount(): number {
  return useEditQueueState(({ pendingEdits }) => pendingEdits.filter((edit) => edit.refusalNotice !== null).length);
}
