import {
  decodeCompanySummary,
  decodeJobSummary,
  IN_FILTER_MAX_VALUE_COUNT,
  JOB_INDEX_COLLECTION,
  jobIndexShardSchema,
  splitIntoChunks,
} from '@rolelight/domain';
import {
  collection,
  documentId,
  getAggregateFromServer,
  getDocsFromServer,
  query,
  sum,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { Firestore, QueryConstraint, QueryDocumentSnapshot } from 'firebase/firestore';
import type { CrashReporter } from '../../services/core/types';
import type { DecodedShard, JobIndexServer } from './jobIndexSync';

export function createJobIndexServer(firestore: Firestore, crashReporter: CrashReporter): JobIndexServer {
  const shardCollection = collection(firestore, JOB_INDEX_COLLECTION);

  function decodeSummaries<Summary>(
    encodedSummariesById: Record<string, string>,
    decodeSummary: (id: string, encodedSummary: string) => Summary,
  ): Summary[] {
    return Object.entries(encodedSummariesById).flatMap(([id, encodedSummary]) => {
      try {
        return [decodeSummary(id, encodedSummary)];
      } catch (cause) {
        crashReporter.reportError(new Error(`job index entry ${id} is malformed`, { cause }));
        return [];
      }
    });
  }

  function decodeShard(snapshot: QueryDocumentSnapshot): DecodedShard {
    const { jobs, companies, revision, updatedAt } = jobIndexShardSchema.parse(snapshot.data());
    return {
      id: snapshot.id,
      revision,
      updatedAt,
      jobs: decodeSummaries(jobs, decodeJobSummary),
      companies: decodeSummaries(companies, decodeCompanySummary),
    };
  }

  async function fetchShards(constraint: QueryConstraint): Promise<DecodedShard[]> {
    const snapshot = await getDocsFromServer(query(shardCollection, constraint));
    return snapshot.docs.map(decodeShard);
  }

  return {
    // `time` is truncated to milliseconds, so `> time` would return the newest known shard again.
    fetchShardsUpdatedAfter: (time) => fetchShards(where('updatedAt', '>=', Timestamp.fromMillis(time + 1))),

    async fetchShardsById(shardIds) {
      const idChunks = splitIntoChunks(shardIds, IN_FILTER_MAX_VALUE_COUNT);
      const shardChunks = await Promise.all(idChunks.map((ids) => fetchShards(where(documentId(), 'in', ids))));
      return shardChunks.flat();
    },

    async fetchRevisionSum() {
      const snapshot = await getAggregateFromServer(shardCollection, { revisionSum: sum('revision') });
      return snapshot.data().revisionSum;
    },
  };
}
