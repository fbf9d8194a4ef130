import { DAY_MS } from '@rolelight/domain';
import { z } from 'zod';
import type { Services } from '../../services/types';
import { openAccountStorage } from '../core/accountStorage';
import type { AccountStorage } from '../core/accountStorage';
import { parseAccountUid } from '../core/storageKeys';
import { deleteIntroVideoFiles } from '../introVideo/draftFiles';
import { hasVideoDraft, VIDEO_DRAFT_STORAGE_KEY } from '../introVideo/draftStore';
import { QUEUE_STORAGE_KEY } from '../queue/editQueue';
import type { Account } from './account';
import { isProbeDeleted, PROBE_ID_STORAGE_KEY, readProbeId } from './deletionProbe';

const RETAINED_AT_STORAGE_KEY = 'retainedAt';
const RETENTION_WITHOUT_PROBE_MS = 90 * DAY_MS;

/** The keys that wait for the account's next sign-in when its session ends without a sign-out. */
export function listRetainedKeys({ queue, storage }: Account): string[] {
  const keys = [];
  if (queue.store.getState().pendingEdits.length > 0) keys.push(QUEUE_STORAGE_KEY);
  if (hasVideoDraft(storage)) keys.push(VIDEO_DRAFT_STORAGE_KEY);
  return keys.length > 0 ? [...keys, PROBE_ID_STORAGE_KEY] : [];
}

/** The first call starts the period. */
async function hasRetentionEnded(storage: AccountStorage, now: number): Promise<boolean> {
  const retainedAt = storage.read(RETAINED_AT_STORAGE_KEY, z.number());
  if (retainedAt !== undefined) return now - retainedAt >= RETENTION_WITHOUT_PROBE_MS;
  await storage.write(RETAINED_AT_STORAGE_KEY, now);
  return false;
}

async function removeDataIfDeleted(services: Services, uid: string): Promise<void> {
  const storage = await openAccountStorage(services, uid);
  const probeId = readProbeId(storage);
  const isRemovable = probeId
    ? await isProbeDeleted(services.firebase.firestore, uid, probeId)
    : await hasRetentionEnded(storage, services.getCurrentTime());
  if (!isRemovable) return;
  // The keys go last, because a launch after a kill finds the account through them.
  await deleteIntroVideoFiles(services.videoFiles, uid);
  await storage.remove(storage.listKeys());
}

/** Checks every account that has data on this device and is not signed in. */
export async function removeDataOfDeletedAccounts(services: Services): Promise<void> {
  const deviceKeys = await services.storage.getAllKeys();
  const storedUids = new Set(deviceKeys.flatMap((deviceKey) => parseAccountUid(deviceKey) ?? []));
  const signedOutUids = [...storedUids].filter((uid) => uid !== services.firebase.auth.currentUser?.uid);
  await Promise.all(signedOutUids.map((uid) => removeDataIfDeleted(services, uid)));
}
