import { getServerTimeContract, MINUTE_MS } from '@rolelight/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { callFunction } from '../services/core/callFunction';
import { updateClockOffset } from './clockOffset';
import type { AccountStorage } from './core/accountStorage';

const CLOCK_OFFSET_KEY = 'clockOffset';
const CLOCK_OFFSET_MAX_AGE_MS = 10 * MINUTE_MS;

export function readClockOffset(storage: AccountStorage): number {
  return storage.read(CLOCK_OFFSET_KEY, z.number()) ?? 0;
}

/** Returns a function that gives the server's time in epoch milliseconds, however the device clock is set. */
export function useServerClock(): () => number {
  const { firebase, getCurrentTime } = useServices();
  const { storage } = useAccount();
  const { data: offsetMs } = useQuery({
    queryKey: [CLOCK_OFFSET_KEY],
    async queryFn() {
      const sentAt = getCurrentTime();
      const { serverTime } = await callFunction(firebase.functions, getServerTimeContract, null);
      const sample = { sentAt, serverTime, receivedAt: getCurrentTime() };
      const nextOffsetMs = updateClockOffset(readClockOffset(storage), sample);
      await storage.write(CLOCK_OFFSET_KEY, nextOffsetMs);
      return nextOffsetMs;
    },
    initialData: () => readClockOffset(storage),
    initialDataUpdatedAt: 0,
    staleTime: CLOCK_OFFSET_MAX_AGE_MS,
    // The candidate may have set the clock in the system settings.
    refetchOnWindowFocus: 'always',
  });
  return useCallback(() => getCurrentTime() + offsetMs, [getCurrentTime, offsetMs]);
}
