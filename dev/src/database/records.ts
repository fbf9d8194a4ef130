import { getAdminFirestore } from '@rolelight/backend/src/common/firebase';
import { parseDocument, parseDocuments } from '@rolelight/backend/src/common/records';
import { splitIntoChunks } from '@rolelight/domain';
import { Timestamp, type DocumentData, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

const BATCH_SIZE = 500;

/** Times are the fields named `…At`: epoch milliseconds in a record, Timestamps in a document. */
function convertToDocument(fields: object): DocumentData {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]: [string, unknown]) => [
      name,
      name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
    ]),
  );
}

export async function writeRecords<StoredRecord extends { id: string }>(
  collectionPath: string,
  records: StoredRecord[],
): Promise<void> {
  const collection = getAdminFirestore().collection(collectionPath);
  for (const chunk of splitIntoChunks(records, BATCH_SIZE)) {
    const batch = collection.firestore.batch();
    for (const { id, ...fields } of chunk) batch.set(collection.doc(id), convertToDocument(fields));
    await batch.commit();
  }
}

export async function writeRecord<StoredRecord extends { id: string }>(
  collectionPath: string,
  record: StoredRecord,
): Promise<StoredRecord> {
  await writeRecords(collectionPath, [record]);
  return record;
}

export async function updateRecord(collectionPath: string, id: string, fields: object): Promise<void> {
  await getAdminFirestore().collection(collectionPath).doc(id).update(convertToDocument(fields));
}

/** Rejects if the document is missing or malformed. */
export async function readRecord<Output>(
  collectionPath: string,
  id: string,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const record = parseDocument(await getAdminFirestore().collection(collectionPath).doc(id).get(), schema);
  if (!record) throw new Error(`${collectionPath} has no valid document with id ${id}`);
  return record;
}

/** Returns the records whose fields equal every value of `filters`. */
export async function queryRecords<Output>(
  collectionPath: string,
  filters: Record<string, string>,
  schema: z.ZodType<Output>,
): Promise<Output[]> {
  let query: Query = getAdminFirestore().collection(collectionPath);
  for (const [fieldName, value] of Object.entries(filters)) query = query.where(fieldName, '==', value);
  return parseDocuments(await query.get(), schema);
}
