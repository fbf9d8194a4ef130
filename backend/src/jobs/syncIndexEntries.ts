import {
  companySchema,
  encodeCompanySummary,
  encodeJobSummary,
  getShardId,
  groupItems,
  JOB_INDEX_COLLECTION,
  jobSchema,
} from '@rolelight/domain';
import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { ignoreErrorCode } from '../common/ignoreErrorCode';
import { processConcurrently } from '../common/processConcurrently';
import { parseDocument } from '../common/records';

/** The name of a source collection, and of the shard map that summarises it. */
export type IndexedCollection = 'jobs' | 'companies';

/** Returns undefined for a record that the index must not hold: missing, malformed or closed. */
function encodeEntry(collection: IndexedCollection, snapshot: DocumentSnapshot): string | undefined {
  if (collection === 'companies') {
    const company = parseDocument(snapshot, companySchema);
    return company ? encodeCompanySummary(company) : undefined;
  }
  const job = parseDocument(snapshot, jobSchema);
  return job?.status === 'open' ? encodeJobSummary(job) : undefined;
}

export function getShardEntries(shard: DocumentSnapshot, collection: IndexedCollection): Record<string, unknown> {
  return shard.get(collection) ?? {};
}

// Not part of the merge, where an empty map would replace the entries of a concurrent writer.
async function createEmptyShard(shardReference: DocumentReference): Promise<void> {
  const emptyShard = { jobs: {}, companies: {}, revision: 0, updatedAt: FieldValue.serverTimestamp() };
  await ignoreErrorCode(shardReference.create(emptyShard), GrpcStatus.ALREADY_EXISTS);
}

/**
 * The transaction locks the source records and not the shard. While it holds them, any other writer
 * of these entries derives the same values, and writers of other entries cause no conflict.
 */
function syncShard(
  firestore: Firestore,
  collection: IndexedCollection,
  shardId: string,
  recordIds: string[],
): Promise<void> {
  const shardReference = firestore.collection(JOB_INDEX_COLLECTION).doc(shardId);
  return firestore.runTransaction(async (transaction) => {
    const records = await transaction.getAll(...recordIds.map((id) => firestore.collection(collection).doc(id)));
    const shard = await shardReference.get();
    const storedEntries = getShardEntries(shard, collection);

    const changedEntries: Record<string, string | FieldValue> = {};
    for (const record of records) {
      const entry = encodeEntry(collection, record);
      if (entry !== storedEntries[record.id]) changedEntries[record.id] = entry ?? FieldValue.delete();
    }
    if (Object.keys(changedEntries).length === 0) return;

    if (!shard.exists) await createEmptyShard(shardReference);
    transaction.set(
      shardReference,
      { [collection]: changedEntries, revision: FieldValue.increment(1), updatedAt: FieldValue.serverTimestamp() },
      { merge: true },
    );
  });
}

/** Makes the entries of `recordIds` equal to the current records. An up-to-date shard is not written. */
export function syncIndexEntries(
  firestore: Firestore,
  collection: IndexedCollection,
  recordIds: Iterable<string>,
): Promise<void> {
  return processConcurrently([...groupItems(recordIds, getShardId)], ([shardId, shardRecordIds]) =>
    syncShard(firestore, collection, shardId, shardRecordIds),
  );
}
