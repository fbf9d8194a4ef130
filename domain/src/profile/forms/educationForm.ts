import { z } from 'zod';
import type { Education } from '../../records';
import { parseDecimal } from '../numbers';
import { addFieldIssues, createEntryNameSchema, getYearError } from './fields';

export type EducationFields = Omit<Education, 'id'>;
export type EducationFormValues = Record<keyof EducationFields, string>;

export function buildEducationFormValues(education?: EducationFields): EducationFormValues {
  const { institution = '', qualification = '', startYear, endYear } = education ?? {};
  return { institution, qualification, startYear: String(startYear ?? ''), endYear: String(endYear ?? '') };
}

function getEndYearError({ startYear, endYear }: EducationFormValues, now: number): string | undefined {
  if (endYear === '') return undefined;
  const isBeforeStart = parseDecimal(endYear) < parseDecimal(startYear);
  const orderError = isBeforeStart ? 'End year must be on or after the start year' : undefined;
  return getYearError(endYear, 'end', now) ?? orderError;
}

export function createEducationFormSchema(now: number): z.ZodType<EducationFields, EducationFormValues> {
  return z
    .object({
      institution: createEntryNameSchema('Enter the school or university'),
      qualification: createEntryNameSchema('Enter the qualification'),
      startYear: z.string(),
      endYear: z.string().trim(),
    })
    .superRefine((values, context) =>
      addFieldIssues(context, {
        startYear: getYearError(values.startYear, 'start', now),
        endYear: getEndYearError(values, now),
      }),
    )
    .transform(({ startYear, endYear, ...names }) => ({
      ...names,
      startYear: parseDecimal(startYear),
      endYear: endYear === '' ? null : parseDecimal(endYear),
    }));
}
