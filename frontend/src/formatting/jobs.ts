import type { Job, WorkMode } from '@rolelight/domain';
import { formatCount } from './text';

const MONTHS_PER_YEAR = 12;

export const WORK_MODE_LABELS: Record<WorkMode, string> = { remote: 'Remote', hybrid: 'Hybrid', onsite: 'On-site' };

/** `8 months`, `3 years` or `1 year 6 months` */
export function formatExperienceMonths(totalMonths: number): string {
  const years = formatCount(Math.floor(totalMonths / MONTHS_PER_YEAR), 'year');
  const months = formatCount(totalMonths % MONTHS_PER_YEAR, 'month');
  if (totalMonths < MONTHS_PER_YEAR) return months;
  return totalMonths % MONTHS_PER_YEAR === 0 ? years : `${years} ${months}`;
}

/** `3–6 years`, or `6–18 months` when a bound is not a whole year. */
export function formatExperienceRange({
  minExpMonths,
  maxExpMonths,
}: Pick<Job, 'minExpMonths' | 'maxExpMonths'>): string {
  if (maxExpMonths === 0) return 'No experience';
  if (minExpMonths === maxExpMonths) return formatExperienceMonths(maxExpMonths);
  const hasWholeYears = minExpMonths % MONTHS_PER_YEAR === 0 && maxExpMonths % MONTHS_PER_YEAR === 0;
  return hasWholeYears
    ? `${minExpMonths / MONTHS_PER_YEAR}–${formatCount(maxExpMonths / MONTHS_PER_YEAR, 'year')}`
    : `${minExpMonths}–${formatCount(maxExpMonths, 'month')}`;
}
