import isEqual from 'fast-deep-equal';
import { applyWrite } from './applyWrite';
import type { DocumentWrite, Edit } from './edit';

export type EditOutcome = 'accepted' | 'refused';

/** Both methods reject on a transient error. */
export interface DocumentServer {
  commitWrites(writes: DocumentWrite[]): Promise<EditOutcome>;
  /** Resolves to null when the document does not exist. */
  readDocument(path: string): Promise<object | null | 'refused'>;
}

function isAlreadyApplied(document: object | null, write: DocumentWrite): boolean {
  if (write.type === 'delete') return document === null;
  return isEqual(document, applyWrite(document, { ...write, timestampFields: [] }, 0));
}

/**
 * The rules refuse the replay of a create or a withdrawal whose acknowledgement was lost, with the same error as a
 * real refusal. Reading the document back tells the two apart.
 */
export async function sendEdit(server: DocumentServer, edit: Edit): Promise<EditOutcome> {
  const outcome = await server.commitWrites(edit.writes);
  const [firstWrite] = edit.writes;
  if (outcome === 'accepted' || !firstWrite) return outcome;

  const document = await server.readDocument(firstWrite.path);
  return document !== 'refused' && isAlreadyApplied(document, firstWrite) ? 'accepted' : 'refused';
}
