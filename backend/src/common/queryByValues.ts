import { IN_FILTER_MAX_VALUE_COUNT, splitIntoChunks } from '@rolelight/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Returns the results of `query` whose `fieldName` is one of `values`, for any number of values. */
export async function queryByValues(
  query: Query,
  fieldName: string,
  values: string[],
): Promise<QueryDocumentSnapshot[]> {
  const chunks = splitIntoChunks(values, IN_FILTER_MAX_VALUE_COUNT);
  const snapshots = await Promise.all(chunks.map((chunk) => query.where(fieldName, 'in', chunk).get()));
  return snapshots.flatMap(({ docs }) => docs);
}
