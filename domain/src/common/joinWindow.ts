import type { Slot } from '../records';
import { MINUTE_MS } from './durations';

const JOIN_LEAD_TIME_MS = 10 * MINUTE_MS;
const JOIN_GRACE_PERIOD_MS = 30 * MINUTE_MS;

export type TimeSpan = Pick<Slot, 'startAt' | 'durationMin'>;
export type JoinWindowState = 'not-open' | 'open' | 'closed';

export function getEndTime({ startAt, durationMin }: TimeSpan): number {
  return startAt + durationMin * MINUTE_MS;
}

/** Both bounds are inclusive. */
export function getJoinWindow(timeSpan: TimeSpan): { opensAt: number; closesAt: number } {
  return { opensAt: timeSpan.startAt - JOIN_LEAD_TIME_MS, closesAt: getEndTime(timeSpan) + JOIN_GRACE_PERIOD_MS };
}

export function getJoinWindowState(timeSpan: TimeSpan, now: number): JoinWindowState {
  const { opensAt, closesAt } = getJoinWindow(timeSpan);
  if (now < opensAt) return 'not-open';
  return now <= closesAt ? 'open' : 'closed';
}
