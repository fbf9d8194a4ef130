import { doc, onSnapshot } from 'firebase/firestore';
import type { DocumentSnapshot, Firestore, Query, SnapshotMetadata, Unsubscribe } from 'firebase/firestore';
import type { z } from 'zod';
import type { CrashReporter } from '../../services/core/types';

export interface DataContext {
  uid: string;
  firestore: Firestore;
  crashReporter: CrashReporter;
}

/** Starts a subscription that reports only values confirmed by the server. */
export type Listener<Value> = (onValue: (value: Value) => void, onError: (error: Error) => void) => Unsubscribe;

/** Offline, Firestore reports an empty cache as "no documents"; such a snapshot must not replace stored data. */
function isConfirmedByServer(metadata: SnapshotMetadata): boolean {
  return !metadata.fromCache && !metadata.hasPendingWrites;
}

/** Returns undefined for a malformed document, after reporting it. */
function parseSnapshot<Item>(
  context: DataContext,
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | undefined {
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (!result.success) {
    const fieldPaths = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    context.crashReporter.reportError(new Error(`document ${snapshot.ref.path} has invalid fields: ${fieldPaths}`));
  }
  return result.data;
}

/** The value is null when the server confirms that the document does not exist. */
export function createDocumentListener<Item>(
  context: DataContext,
  path: string,
  schema: z.ZodType<Item>,
): Listener<Item | null> {
  return (onValue, onError) =>
    onSnapshot(
      doc(context.firestore, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!isConfirmedByServer(snapshot.metadata)) return;
        const item = snapshot.exists() ? parseSnapshot(context, snapshot, schema) : null;
        if (item === undefined) {
          onError(new Error(`document ${path} is malformed`));
        } else {
          onValue(item);
        }
      },
      onError,
    );
}

/** Malformed documents are left out of the list. */
export function createQueryListener<Item>(
  context: DataContext,
  query: Query,
  schema: z.ZodType<Item>,
): Listener<Item[]> {
  return (onValue, onError) =>
    onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!isConfirmedByServer(snapshot.metadata)) return;
        const items = snapshot.docs.map((document) => parseSnapshot(context, document, schema));
        onValue(items.filter((item) => item !== undefined));
      },
      onError,
    );
}

export function mapListener<Source, Value>(
  listener: Listener<Source>,
  transformValue: (source: Source) => Value,
): Listener<Value> {
  return (onValue, onError) => listener((source) => onValue(transformValue(source)), onError);
}
