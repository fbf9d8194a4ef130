import { z } from 'zod';
import { PROFILE_LIMITS } from '../../records';
import { MONTHS_PER_YEAR, splitMonthCount } from '../calendarDates';
import { createCountSchema } from './fields';

export type ExperienceTotalFormValues = Record<'years' | 'months', string>;

export function buildExperienceTotalFormValues(monthCount: number): ExperienceTotalFormValues {
  const { years, months } = splitMonthCount(monthCount);
  return { years: String(years), months: String(months) };
}

export function createExperienceTotalFormSchema(): z.ZodType<
  { experienceMonthsOverride: number },
  ExperienceTotalFormValues
> {
  const maxYears = PROFILE_LIMITS.totalExperienceMaxMonths / MONTHS_PER_YEAR - 1;
  return z
    .object({ years: createCountSchema(maxYears), months: createCountSchema(MONTHS_PER_YEAR - 1) })
    .transform(({ years, months }) => ({ experienceMonthsOverride: years * MONTHS_PER_YEAR + months }));
}
