import { setTimeout } from 'node:timers/promises';
import { getAdminFirestore } from '../../src/common/firebase';

const TRIGGER_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export async function readDocument(path) {
  return (await getAdminFirestore().doc(path).get()).data();
}

export async function readStatus(collectionPath, id) {
  return (await readDocument(`${collectionPath}/${id}`)).status;
}

/**
 * Resolves to the document's data, which is undefined for a missing one, once it satisfies `predicate`.
 * It polls, because the emulator can omit a write from a listener that is starting.
 */
export async function waitForDocument(path, predicate) {
  const deadline = Date.now() + TRIGGER_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const data = await readDocument(path);
    if (predicate(data)) return data;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${path} did not satisfy ${predicate}`);
}
