import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

/** Returns null for a missing document, and for a malformed one after logging it. */
export function parseDocument<Output>(snapshot: DocumentSnapshot, schema: z.ZodType<Output>): Output | null {
  if (!snapshot.exists) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  warn(`document ${snapshot.ref.path} is malformed: ${z.prettifyError(result.error)}`);
  return null;
}

export function parseDocuments<Output>({ docs }: QuerySnapshot, schema: z.ZodType<Output>): Output[] {
  return docs.map((snapshot) => parseDocument(snapshot, schema)).filter((record) => record !== null);
}
