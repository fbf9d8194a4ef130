import { JOB_INDEX_COLLECTION } from '@rolelight/domain';
import type { Firestore, Query, QuerySnapshot } from 'firebase-admin/firestore';
import { getShardEntries, syncIndexEntries, type IndexedCollection } from './syncIndexEntries';

async function syncCollection(collection: IndexedCollection, recordQuery: Query, shards: QuerySnapshot): Promise<void> {
  const records = await recordQuery.select().get();
  const indexedIds = shards.docs.flatMap((shard) => Object.keys(getShardEntries(shard, collection)));
  await syncIndexEntries(
    recordQuery.firestore,
    collection,
    new Set([...records.docs.map(({ id }) => id), ...indexedIds]),
  );
}

/** Adds, corrects and removes entries as the triggers would, so it is safe while jobs are being edited. */
export async function rebuildJobIndex(firestore: Firestore): Promise<void> {
  const shards = await firestore.collection(JOB_INDEX_COLLECTION).get();
  await syncCollection('companies', firestore.collection('companies'), shards);
  await syncCollection('jobs', firestore.collection('jobs').where('status', '==', 'open'), shards);
}
