import { getServerTimeContract, MINUTE_MS } from '@rolelight/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { callFunction } from '../services/core/callFunction';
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
      const { serverTime } = await callFunction(firebase.functions, getServerTimeContract, null);
      // Measured on receipt, not at the midpoint: a function's cold start delays only the request.
      const measuredOffsetMs = serverTime - getCurrentTime();
      await storage.write(CLOCK_OFFSET_KEY, measuredOffsetMs);
      return measuredOffsetMs;
    },
    initialData: () => readClockOffset(storage),
    initialDataUpdatedAt: 0,
    staleTime: CLOCK_OFFSET_MAX_AGE_MS,
  });
  return useCallback(() => getCurrentTime() + offsetMs, [getCurrentTime, offsetMs]);
}
