import { DAY_MS, getEndTime, HOUR_MS, MINUTE_MS, MONTH_NAMES, SECOND_MS, type TimeSpan } from '@rolelight/domain';

// Hermes delegates Intl to the operating system, which is slow per call and words dates differently per platform.
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

// Each locale abbreviates only its own region's zones (EDT, CET, IST, AEST) and prints the others as GMT offsets.
const TIME_ZONE_LOCALES = ['en-US', 'en-GB', 'en-IN', 'en-AU'];
const MAX_RELATIVE_DAY_COUNT = 30;

const timeZoneNamesByUtcOffset = new Map<number, string>();

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Counts local midnights from `startTime` to `endTime`. Rounding absorbs 23-hour and 25-hour days. */
function countCalendarDays(startTime: number, endTime: number): number {
  return Math.round((new Date(endTime).setHours(0, 0, 0, 0) - new Date(startTime).setHours(0, 0, 0, 0)) / DAY_MS);
}

function resolveTimeZoneName(timestamp: number): string {
  let zoneName = '';
  for (const locale of TIME_ZONE_LOCALES) {
    const formattedTime = new Intl.DateTimeFormat(locale, { hour: 'numeric', timeZoneName: 'short' }).format(timestamp);
    zoneName = formattedTime.replace(/^.*\s/, '');
    if (!/\d/.test(zoneName)) break;
  }
  return zoneName;
}

/** The cache key is the UTC offset, so the name follows daylight saving and a change of the device's zone. */
function formatTimeZone(timestamp: number): string {
  const utcOffset = new Date(timestamp).getTimezoneOffset();
  const zoneName = timeZoneNamesByUtcOffset.get(utcOffset) ?? resolveTimeZoneName(timestamp);
  timeZoneNamesByUtcOffset.set(utcOffset, zoneName);
  return zoneName;
}

/** `09:12` */
export function formatTime(timestamp: number): string {
  const date = new Date(timestamp);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** `14:00–14:45 CET` */
export function formatTimeRange(timeSpan: TimeSpan): string {
  return `${formatTime(timeSpan.startAt)}–${formatTime(getEndTime(timeSpan))} ${formatTimeZone(timeSpan.startAt)}`;
}

/** `21 Jan`, with the year when it differs from the year of `now`. */
export function formatDate(timestamp: number, now: number): string {
  const date = new Date(timestamp);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  return date.getFullYear() === new Date(now).getFullYear() ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** `Thu 21 Jan` */
export function formatWeekdayDate(timestamp: number, now: number): string {
  return `${WEEKDAY_NAMES[new Date(timestamp).getDay()]} ${formatDate(timestamp, now)}`;
}

/** `Thu 21 Jan, 14:00 CET` */
export function formatDateTime(timestamp: number, now: number): string {
  return `${formatWeekdayDate(timestamp, now)}, ${formatTime(timestamp)} ${formatTimeZone(timestamp)}`;
}

/** `Yesterday`, `Today`, `Tomorrow` or `Thu 21 Jan` */
export function formatRelativeDay(timestamp: number, now: number): string {
  const dayCount = countCalendarDays(now, timestamp);
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : formatWeekdayDate(timestamp, now);
}

/** `just now`, `5m ago`, `2h ago`, `yesterday`, `3d ago`, then `21 Jan`. */
export function formatTimeAgo(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)}m ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)}h ago`;
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount <= 1) return 'yesterday';
  return dayCount <= MAX_RELATIVE_DAY_COUNT ? `${dayCount}d ago` : formatDate(timestamp, now);
}

/** `0:58`, `12:08` or `1:02:03`. Fractions of a second are dropped. */
export function formatDuration(durationMs: number): string {
  const nonNegativeMs = Math.max(0, durationMs);
  const hours = Math.floor(nonNegativeMs / HOUR_MS);
  const minutes = Math.floor((nonNegativeMs % HOUR_MS) / MINUTE_MS);
  const seconds = padTwoDigits(Math.floor((nonNegativeMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `19:42`, `3h 5m` or `2d 4h`. Rounds up, so that `0:00` shows only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  if (roundedMs < HOUR_MS) return formatDuration(roundedMs);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  if (roundedMs < DAY_MS) return `${hours}h ${Math.floor((roundedMs % HOUR_MS) / MINUTE_MS)}m`;
  return `${Math.floor(roundedMs / DAY_MS)}d ${hours}h`;
}
