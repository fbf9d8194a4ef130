import type { Experience, ProfileFields } from '../records';
import { getYearAndMonth, MONTHS_PER_YEAR, toCalendarDate } from './calendarDates';

export type ExperiencePeriod = Pick<Experience, 'startDate' | 'endDate' | 'current'>;
export type ExperienceTotalSource = Pick<ProfileFields, 'experience' | 'experienceMonthsOverride'>;

function toMonthIndex(calendarDate: string): number {
  const { year, month } = getYearAndMonth(calendarDate);
  return year * MONTHS_PER_YEAR + month;
}

/** Counts the distinct months that `experiences` cover up to `referenceDate`. Start and end months are inclusive. */
export function calculateExperienceMonths(experiences: ExperiencePeriod[], referenceDate: string): number {
  const referenceIndex = toMonthIndex(referenceDate);
  const monthIndexes = new Set<number>();
  for (const { startDate, endDate, current } of experiences) {
    const endIndex = current || !endDate ? referenceIndex : Math.min(toMonthIndex(endDate), referenceIndex);
    for (let monthIndex = toMonthIndex(startDate); monthIndex <= endIndex; monthIndex += 1) {
      monthIndexes.add(monthIndex);
    }
  }
  return monthIndexes.size;
}

/** Returns the candidate's override, or the total of their roles at `now` (epoch milliseconds). */
export function getTotalExperienceMonths(profile: ExperienceTotalSource, now: number): number {
  return (
    profile.experienceMonthsOverride ??
    calculateExperienceMonths(Object.values(profile.experience), toCalendarDate(now))
  );
}
