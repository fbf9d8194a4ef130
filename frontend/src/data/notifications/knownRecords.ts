import { applicationSchema, feedbackSchema, interviewSchema } from '@rolelight/domain';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/core/types';

const knownRecordsSchema = z.object({
  applications: z.array(applicationSchema),
  interviews: z.array(interviewSchema),
  feedbackList: z.array(feedbackSchema),
});

/** What the previous background check fetched. */
export type KnownRecords = z.infer<typeof knownRecordsSchema>;

const NO_RECORDS: KnownRecords = { applications: [], interviews: [], feedbackList: [] };

// Outside AccountStorage, which every launch loads whole.
const getStorageKey = (uid: string): string => `notifications/${uid}/knownRecords`;

/** Returns no records when the value is absent or corrupt, so that they are fetched again. */
export async function readKnownRecords(storage: KeyValueStorage, uid: string): Promise<KnownRecords> {
  try {
    const json = await storage.getItem(getStorageKey(uid));
    return json === null ? NO_RECORDS : knownRecordsSchema.parse(JSON.parse(json));
  } catch {
    return NO_RECORDS;
  }
}

export function writeKnownRecords(storage: KeyValueStorage, uid: string, records: KnownRecords): Promise<void> {
  const { applications, interviews, feedbackList } = records;
  return storage.setItem(getStorageKey(uid), JSON.stringify({ applications, interviews, feedbackList }));
}

export function removeKnownRecords(storage: KeyValueStorage, uid: string): Promise<void> {
  return storage.removeItem(getStorageKey(uid));
}
