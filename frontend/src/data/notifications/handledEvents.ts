import { z } from 'zod';
import type { KeyValueStorage } from '../../services/core/types';

// AccountStorage serves reads from memory, so the app would not see what the background task wrote there.
const getStorageKey = (uid: string): string => `notifications/${uid}/handledEventIds`;

/** Returns null when the value is absent or corrupt, which starts a new baseline without alerts. */
export async function readHandledEventIds(storage: KeyValueStorage, uid: string): Promise<string[] | null> {
  const json = await storage.getItem(getStorageKey(uid));
  try {
    return json === null ? null : z.array(z.string()).parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeHandledEventIds(storage: KeyValueStorage, uid: string, eventIds: string[]): Promise<void> {
  return storage.setItem(getStorageKey(uid), JSON.stringify(eventIds));
}

export function removeHandledEventIds(storage: KeyValueStorage, uid: string): Promise<void> {
  return storage.removeItem(getStorageKey(uid));
}
