import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../contexts/AccountContext';

/** State of this account on this device. It survives a restart, is never uploaded and is removed at sign-out. */
export function useStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): [Value, (value: Value) => Promise<void>] {
  const { storage, cache } = useAccount();
  const readValue = (): Value => storage.read(key, schema) ?? defaultValue;
  const { data } = useQuery({
    queryKey: ['stored', key],
    queryFn: readValue,
    initialData: readValue,
    staleTime: 'static',
  });
  const setValue = useCallback(
    async (value: Value) => {
      cache.queryClient.setQueryData(['stored', key], value);
      await storage.write(key, value);
    },
    [cache, key, storage],
  );
  return [data ?? defaultValue, setValue];
}
