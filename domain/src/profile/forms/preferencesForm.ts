import { z } from 'zod';
import { PROFILE_LIMITS, workModeSchema } from '../../records';
import type { ProfileFields, Salary, WorkMode } from '../../records';
import { parseSalaryAmount } from '../salaryAmounts';
import { createCountSchema } from './fields';

type WorkPreferences = Pick<ProfileFields, 'noticePeriodDays' | 'preferredWorkModes'>;
export type Preferences = Omit<Salary, 'id'> & WorkPreferences;

export type PreferencesFormValues = Record<Exclude<keyof Preferences, 'preferredWorkModes'>, string> & {
  preferredWorkModes: WorkMode[];
};

export function buildPreferencesFormValues(
  { noticePeriodDays, preferredWorkModes }: WorkPreferences,
  salary: Salary | null,
  defaultCurrency: string,
): PreferencesFormValues {
  return {
    salaryCurrency: salary?.salaryCurrency ?? defaultCurrency,
    currentSalary: String(salary?.currentSalary ?? ''),
    expectedSalary: String(salary?.expectedSalary ?? ''),
    noticePeriodDays: noticePeriodDays === 0 ? '' : String(noticePeriodDays),
    preferredWorkModes,
  };
}

function getSalaryError(text: string): string | undefined {
  if (text === '') return undefined;
  if (/^\D*[-−]\s*\d/.test(text)) return 'Salary must be 0 or more';
  const amount = parseSalaryAmount(text);
  if (amount === null) return 'Enter one yearly amount, such as 85,000 or 85k';
  return amount > PROFILE_LIMITS.salaryMaxAmount ? 'This amount is too large' : undefined;
}

export function createPreferencesFormSchema(): z.ZodType<Preferences, PreferencesFormValues> {
  const salaryAmountSchema = z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getSalaryError(text);
      if (message) context.addIssue(message);
    })
    .transform(parseSalaryAmount);
  return z.object({
    salaryCurrency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency'),
    currentSalary: salaryAmountSchema,
    expectedSalary: salaryAmountSchema,
    noticePeriodDays: createCountSchema(PROFILE_LIMITS.noticePeriodMaxDays),
    preferredWorkModes: z.array(workModeSchema),
  });
}
