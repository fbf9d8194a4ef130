import { getNextScheduleChangeTime, HOUR_MS, type ApplicationProgress } from '@rolelight/domain';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServerClock } from './serverClock';

// setTimeout overflows above 24 days.
const MAX_UPDATE_DELAY_MS = HOUR_MS;

/**
 * Returns the server time and re-renders at each time that `getNextUpdateTime` returns.
 * `getNextUpdateTime` must keep its identity between renders.
 */
export function useServerTime(getNextUpdateTime: (now: number) => number): number {
  const getServerTime = useServerClock();
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      const serverTime = getServerTime();
      setNow(serverTime);
      clearTimeout(timer);
      timer = setTimeout(updateTime, Math.min(getNextUpdateTime(serverTime) - serverTime, MAX_UPDATE_DELAY_MS));
    }

    updateTime();
    // Timers are paused while the app is in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getServerTime, getNextUpdateTime]);

  return now;
}

/** The server time for lists. It changes when a slot expires, a join window closes or the day ends, not per second. */
export function useScheduleTime(progressList: readonly ApplicationProgress[] | undefined): number {
  const getNextUpdateTime = useCallback(
    (now: number) => {
      const nextMidnight = new Date(now).setHours(24, 0, 0, 0);
      return Math.min(getNextScheduleChangeTime(progressList ?? [], now), nextMidnight);
    },
    [progressList],
  );
  return useServerTime(getNextUpdateTime);
}
