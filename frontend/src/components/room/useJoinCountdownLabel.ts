import { getJoinWindow, type TimeSpan } from '@rolelight/domain';
import { useTickingValue } from '../../data/core/useTickingValue';
import { useServerClock } from '../../data/serverClock';
import { formatCountdown } from '../../formatting/dates';

/** Returns a label such as `Join opens in 19:42`, or an empty string once the join window has opened. */
export function useJoinCountdownLabel(timeSpan: TimeSpan): string {
  const getServerTime = useServerClock();
  return useTickingValue(() => {
    const remainingMs = getJoinWindow(timeSpan).opensAt - getServerTime();
    return remainingMs > 0 ? `Join opens in ${formatCountdown(remainingMs)}` : '';
  });
}
