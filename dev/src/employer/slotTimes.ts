import { DAY_MS, MINUTE_MS, type TimeSpan } from '@rolelight/domain';

export const DEFAULT_DURATION_MIN = 45;

/** Returns `count` times on consecutive days from the day after tomorrow, alternating 10:00 and 15:00 local time. */
export function buildUpcomingTimeSpans(now: number, count: number): TimeSpan[] {
  return Array.from({ length: count }, (_, index) => ({
    startAt: new Date(now + (index + 2) * DAY_MS).setHours(index % 2 === 0 ? 10 : 15, 0, 0, 0),
    durationMin: DEFAULT_DURATION_MIN,
  }));
}

/** The first time is inside its join window, so that the interview can be joined as soon as it is accepted. */
export function buildDefaultTimeSpans(now: number): TimeSpan[] {
  return [{ startAt: now + 9 * MINUTE_MS, durationMin: DEFAULT_DURATION_MIN }, ...buildUpcomingTimeSpans(now, 2)];
}
