import { z } from 'zod';
import type { CoreServices } from '../../services/core/types';
import { getAccountKeyPrefix } from './storageKeys';

/** Raise this only together with a migration: a value with another version reads as absent. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** One account's values on this device. They are loaded once, so reads are synchronous. */
export interface AccountStorage {
  listKeys(): string[];
  /** Returns undefined when the value is absent or corrupt. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  /** Resolves to false when the device refused the write. The value stays readable until the app closes. */
  write(key: string, value: unknown): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  /** Ignores every later write, so that a late callback cannot restore data after sign-out. */
  close(): void;
}

export async function openAccountStorage(
  { storage, crashReporter }: Pick<CoreServices, 'storage' | 'crashReporter'>,
  uid: string,
): Promise<AccountStorage> {
  const keyPrefix = getAccountKeyPrefix(uid);
  const jsonByKey = new Map<string, string | null>();
  let isClosed = false;

  async function runReportingErrors<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    try {
      return await operation();
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  // One read per key, so that an unreadable row does not take the edit queue with it.
  async function loadValue(deviceKey: string): Promise<void> {
    jsonByKey.set(deviceKey.slice(keyPrefix.length), await runReportingErrors(() => storage.getItem(deviceKey)));
  }

  const deviceKeys = (await runReportingErrors(() => storage.getAllKeys())) ?? [];
  await Promise.all(deviceKeys.filter((deviceKey) => deviceKey.startsWith(keyPrefix)).map(loadValue));

  return {
    listKeys: () => [...jsonByKey.keys()],

    read(key, schema) {
      const json = jsonByKey.get(key);
      if (!json) return undefined;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
      } catch {
        // The parse error is not attached because its message can quote the candidate's data.
        crashReporter.reportError(new Error(`stored value for key ${key} is corrupt`));
        jsonByKey.set(key, null);
        return undefined;
      }
    },

    async write(key, value) {
      if (isClosed) return false;
      const json = JSON.stringify({ version: FORMAT_VERSION, value });
      jsonByKey.set(key, json);
      const isWritten = await runReportingErrors(() => storage.setItem(keyPrefix + key, json).then(() => true));
      return isWritten ?? false;
    },

    async remove(keys) {
      if (keys.length === 0) return;
      keys.forEach((key) => jsonByKey.delete(key));
      await runReportingErrors(() => storage.multiRemove(keys.map((key) => keyPrefix + key)));
    },

    close() {
      isClosed = true;
    },
  };
}
