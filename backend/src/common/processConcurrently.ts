import { splitIntoChunks } from '@rolelight/domain';

const MAX_CONCURRENCY = 16;

/** Attempts every item before it throws, so that one failing item cannot block the rest on each retry. */
export async function processConcurrently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const chunk of splitIntoChunks(items, MAX_CONCURRENCY)) {
    await Promise.all(chunk.map((item) => processItem(item).catch((error: unknown) => errors.push(error))));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${items.length} items failed, first: ${String(errors[0])}`);
  }
}
