import { z } from 'zod';

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value && typeof value.toMillis === 'function';
}

/** Parses a Timestamp of either Firestore SDK, or its cached number, to epoch milliseconds. */
export const timestampSchema = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? Math.floor(value.toMillis()) : value),
  z.number(),
);
