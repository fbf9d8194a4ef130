import { getNextScheduleChangeTime, type ApplicationProgress } from '@rolelight/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServerClock } from './serverClock';

/** The server time for lists. It changes when a slot expires, a join window closes or the day ends, not per second. */
export function useScheduleTime(progressList?: readonly ApplicationProgress[]): number {
  const getServerTime = useServerClock();
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateTime(): void {
      const serverTime = getServerTime();
      const nextMidnight = new Date(serverTime).setHours(24, 0, 0, 0);
      const nextUpdateTime = Math.min(getNextScheduleChangeTime(progressList ?? [], serverTime), nextMidnight);
      setNow(serverTime);
      clearTimeout(timer);
      timer = setTimeout(updateTime, nextUpdateTime - serverTime);
    }

    updateTime();
    // Timers are paused while the app is in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getServerTime, progressList]);

  return now;
}
