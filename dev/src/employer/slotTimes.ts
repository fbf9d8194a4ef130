import { DAY_MS, MINUTE_MS, type TimeSpan } from '@rolelight/domain';
import { z } from 'zod';

const DEFAULT_DURATION_MIN = 45;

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

function parseStartTime(text: string, now: number): number {
  if (/^\+\d+$/.test(text)) return now + Number(text) * MINUTE_MS;
  // Date.parse alone also accepts text such as "5" and "2027-02-30".
  return z.iso.date().safeParse(text.split('T')[0]).success ? Date.parse(text) : NaN;
}

/** Parses `START[/MINUTES]`, where START is an ISO 8601 time or `+N` for N minutes after `now`. */
export function parseTimeSpan(text: string, now: number): TimeSpan {
  const [startText = '', durationText = String(DEFAULT_DURATION_MIN)] = text.split('/');
  const startAt = parseStartTime(startText, now);
  if (Number.isNaN(startAt) || !/^[1-9]\d*$/.test(durationText)) {
    throw new Error(`slot "${text}" is invalid, expected START[/MINUTES] such as +30 or 2027-03-16T14:00Z/60`);
  }
  return { startAt, durationMin: Number(durationText) };
}
