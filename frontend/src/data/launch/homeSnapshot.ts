import type { JobFilters, WorkMode } from '@rolelight/domain';
import type { KeyValueStorage } from '../../services/core/types';
import { getAccountKeyPrefix, LAST_UID_KEY } from '../core/storageKeys';
import type { JobCardContent } from '../jobs/cardContent';

export const HOME_SNAPSHOT_KEY = 'homeSnapshot';

/** The top of Home as the candidate last saw it. */
export interface HomeSnapshot {
  subtitle: string;
  filters: JobFilters;
  preferredModes: WorkMode[];
  cards: JobCardContent[];
}

/**
 * Resolves to null when no account is signed in, or its snapshot is absent or unreadable.
 * It runs before zod is evaluated, so the value is not validated: render it inside an error boundary.
 */
export async function readHomeSnapshot(storage: KeyValueStorage): Promise<HomeSnapshot | null> {
  try {
    const uid = await storage.getItem(LAST_UID_KEY);
    const json = uid && (await storage.getItem(getAccountKeyPrefix(uid) + HOME_SNAPSHOT_KEY));
    return json ? (JSON.parse(json).value ?? null) : null;
  } catch {
    // Home reads the same key through the account's storage, which reports the failure.
    return null;
  }
}
