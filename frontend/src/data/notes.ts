import { noteSchema, type Application, type Note } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { defineCollectionResource } from './core/resource';
import { useResource } from './core/useResource';
import { attachDraft } from './drafts';
import type { DocumentWrite, FormDraft, NewEdit } from './queue/edit';

const getNotesPath = (uid: string): string => `profiles/${uid}/notes`;

const notesResource = defineCollectionResource({ key: 'notes', schema: noteSchema, getPath: getNotesPath });

/** A note has the id of its application. */
export function useNotes(): UseQueryResult<Note[]> {
  return useResource(notesResource);
}

/** Identifies the note as an edit's subject and as a form draft. */
export function getNoteKey(applicationId: string): string {
  return `note-${applicationId}`;
}

function buildNoteEdit({ id, profileId, jobTitle }: Application, text: string): NewEdit {
  const path = `${getNotesPath(profileId)}/${id}`;
  const write: DocumentWrite =
    text === '' ? { type: 'delete', path } : { type: 'merge', path, fields: { text }, timestampFields: ['updatedAt'] };
  return {
    subjectId: getNoteKey(id),
    refusalNotice: { title: `Your note on ${jobTitle} wasn't saved`, reason: "The server didn't accept it." },
    writes: [write],
  };
}

/** An empty `text` deletes the note. */
export function useSaveNote(): (application: Application, text: string, draft: FormDraft) => Promise<void> {
  const { uid, queue } = useAccount();
  return (application, text, draft) => queue.enqueue(attachDraft(uid, buildNoteEdit(application, text), draft));
}
