import { SECOND_MS } from '@rolelight/domain';
import { FirebaseError } from 'firebase/app';
import { getCountFromServer, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import { OfflineError } from '../core/connection';
import { createQueryListener, type DataContext, type Listener } from '../core/listeners';

const READ_TIMEOUT_MS = 20 * SECOND_MS;
const UNREACHABLE_ERROR_CODES = ['cancelled', 'deadline-exceeded', 'unavailable'];

/** Recognises the rejection of any read below when the server does not answer. */
export function isUnreachableError(error: unknown): boolean {
  return (
    error instanceof OfflineError || (error instanceof FirebaseError && UNREACHABLE_ERROR_CODES.includes(error.code))
  );
}

function applyTimeout<Value>(read: Promise<Value>): Promise<Value> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new OfflineError('a server read')), READ_TIMEOUT_MS);
  });
  return Promise.race([read, timeout]).finally(() => clearTimeout(timer));
}

export function fetchFirstValue<Value>(listener: Listener<Value>): Promise<Value> {
  let unsubscribe: () => void;
  const firstValue = new Promise<Value>((resolve, reject) => {
    unsubscribe = listener(resolve, reject);
  });
  return applyTimeout(firstValue).finally(() => unsubscribe());
}

export function fetchItems<Item>(context: DataContext, query: Query, schema: z.ZodType<Item>): Promise<Item[]> {
  return fetchFirstValue(createQueryListener(context, query, schema));
}

/** Costs one read per 1,000 matching documents. */
export async function fetchCount(query: Query): Promise<number> {
  return (await applyTimeout(getCountFromServer(query))).data().count;
}

/** Every one of `knownItems` must still match `query`. An equal count then proves that nothing was added. */
export async function fetchItemsIfCountDiffers<Item>(
  context: DataContext,
  query: Query,
  schema: z.ZodType<Item>,
  knownItems: Item[],
): Promise<Item[]> {
  return (await fetchCount(query)) === knownItems.length ? knownItems : fetchItems(context, query, schema);
}
