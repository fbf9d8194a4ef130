import { z } from 'zod';
import { PROFILE_LIMITS } from '../../records';
import type { Experience } from '../../records';
import { buildCalendarDate, getYearAndMonth } from '../calendarDates';
import type { ExperiencePeriod } from '../experienceMonths';
import { parseDecimal } from '../numbers';
import { getMaxLengthMessage } from '../text';
import { addFieldIssues, createEntryNameSchema, getYearError } from './fields';

export type ExperienceFields = Omit<Experience, 'id'>;

/** A month is `1` to `12`, or empty until it is chosen. */
type PeriodValues = Record<'startMonth' | 'startYear' | 'endMonth' | 'endYear', string> & { current: boolean };
export type ExperienceFormValues = Pick<Experience, 'role' | 'company' | 'description'> & PeriodValues;

export function buildExperienceFormValues(experience?: ExperienceFields): ExperienceFormValues {
  const { role = '', company = '', description = '', current = false, startDate, endDate } = experience ?? {};
  const start = startDate ? getYearAndMonth(startDate) : undefined;
  const end = endDate ? getYearAndMonth(endDate) : undefined;
  return {
    role,
    company,
    startMonth: String(start?.month ?? ''),
    startYear: String(start?.year ?? ''),
    current,
    endMonth: String(end?.month ?? ''),
    endYear: String(end?.year ?? ''),
    description,
  };
}

function buildPeriod({ startMonth, startYear, endMonth, endYear, current }: PeriodValues): ExperiencePeriod {
  return {
    startDate: buildCalendarDate(parseDecimal(startYear), Number(startMonth)),
    endDate: current ? null : buildCalendarDate(parseDecimal(endYear), Number(endMonth)),
    current,
  };
}

function getPeriodErrors(values: PeriodValues, now: number): Record<string, string | undefined> {
  const errors = {
    startMonth: values.startMonth ? undefined : 'Choose a month',
    startYear: getYearError(values.startYear, 'start', now),
    endMonth: values.current || values.endMonth ? undefined : 'Choose a month',
    endYear: values.current ? undefined : getYearError(values.endYear, 'end', now),
  };
  if (Object.values(errors).some(Boolean)) return errors;

  const { startDate, endDate } = buildPeriod(values);
  return endDate && endDate < startDate ? { endYear: 'End date must be on or after the start date' } : {};
}

export function createExperienceFormSchema(now: number): z.ZodType<ExperienceFields, ExperienceFormValues> {
  const { descriptionMaxLength } = PROFILE_LIMITS;
  return z
    .object({
      role: createEntryNameSchema('Enter your job title'),
      company: createEntryNameSchema('Enter the company'),
      startMonth: z.string(),
      startYear: z.string(),
      current: z.boolean(),
      endMonth: z.string(),
      endYear: z.string(),
      description: z.string().trim().max(descriptionMaxLength, getMaxLengthMessage(descriptionMaxLength)),
    })
    .superRefine((values, context) => addFieldIssues(context, getPeriodErrors(values, now)))
    .transform(({ role, company, description, ...period }) => ({ role, company, description, ...buildPeriod(period) }));
}
