import { z } from 'zod';
import { PROFILE_LIMITS } from '../../records';
import { EARLIEST_YEAR } from '../calendarDates';
import { isIntegerInRange, parseDecimal } from '../numbers';
import { createLineSchema } from '../text';

// A signed contract can start next year, and a degree or a fixed-term role can end years from now.
const MAX_YEARS_AHEAD = { start: 1, end: 10 };

export function createEntryNameSchema(requiredMessage: string): z.ZodString {
  return createLineSchema(PROFILE_LIMITS.entryNameMaxLength).min(1, requiredMessage);
}

/** Parses a whole number from 0 to `max`. Empty text is 0. */
export function createCountSchema(max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? 0 : parseDecimal(text)))
    .refine((count) => isIntegerInRange(count, 0, max), `Enter a whole number from 0 to ${max}`);
}

/** Returns the message for a start or end year that is not plausible at `now` (epoch milliseconds). */
export function getYearError(text: string, boundary: 'start' | 'end', now: number): string | undefined {
  const latestYear = new Date(now).getUTCFullYear() + MAX_YEARS_AHEAD[boundary];
  const isValid = isIntegerInRange(parseDecimal(text), EARLIEST_YEAR, latestYear);
  return isValid ? undefined : `Enter a year from ${EARLIEST_YEAR} to ${latestYear}`;
}

/** Adds an issue for each field of `messages` whose message is defined. */
export function addFieldIssues(context: z.RefinementCtx, messages: Record<string, string | undefined>): void {
  for (const [fieldName, message] of Object.entries(messages)) {
    if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}
