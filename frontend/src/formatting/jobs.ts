import { splitMonthCount } from '@rolelight/domain';
import type { Job, WorkMode } from '@rolelight/domain';
import { formatCount } from './text';

export const WORK_MODE_LABELS: Record<WorkMode, string> = { remote: 'Remote', hybrid: 'Hybrid', onsite: 'On-site' };

/** `8 months`, `3 years` or `1 year 6 months` */
export function formatExperienceMonths(totalMonths: number): string {
  const { years, months } = splitMonthCount(totalMonths);
  if (years === 0) return formatCount(months, 'month');
  return months === 0 ? formatCount(years, 'year') : `${formatCount(years, 'year')} ${formatCount(months, 'month')}`;
}

/** `3–6 years`, or `6–18 months` when a bound is not a whole year. */
export function formatExperienceRange({
  minExpMonths,
  maxExpMonths,
}: Pick<Job, 'minExpMonths' | 'maxExpMonths'>): string {
  if (maxExpMonths === 0) return 'No experience';
  if (minExpMonths === maxExpMonths) return formatExperienceMonths(maxExpMonths);
  const min = splitMonthCount(minExpMonths);
  const max = splitMonthCount(maxExpMonths);
  return min.months === 0 && max.months === 0
    ? `${min.years}–${formatCount(max.years, 'year')}`
    : `${minExpMonths}–${formatCount(maxExpMonths, 'month')}`;
}
