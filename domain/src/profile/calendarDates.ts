export const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
export const MONTHS_PER_YEAR = 12;
export const EARLIEST_YEAR = 1940;

/** Returns the UTC date of `epochMs`, so that the phone and the server derive the same experience total. */
export function toCalendarDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** `month` is 1–12. */
export function buildCalendarDate(year: number, month: number, day = 1): string {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Reads the digits of a `YYYY-MM-DD` string. A `Date` would shift the month in zones west of UTC. */
export function getYearAndMonth(calendarDate: string): { year: number; month: number } {
  return { year: Number(calendarDate.slice(0, 4)), month: Number(calendarDate.slice(5, 7)) };
}

export function splitMonthCount(monthCount: number): { years: number; months: number } {
  return { years: Math.floor(monthCount / MONTHS_PER_YEAR), months: monthCount % MONTHS_PER_YEAR };
}
