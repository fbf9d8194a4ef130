import type { Education, Experience, ProfileFields, Skill } from '../records';
import { getYearAndMonth, MONTH_NAMES } from './calendarDates';
import type { SkillKind } from './skills';

/** Returns the skills of `kind`, the most years first. */
export function listSkills(profile: Pick<ProfileFields, 'skills'>, kind: SkillKind): Skill[] {
  return Object.values(profile.skills)
    .filter((skill) => skill.kind === kind)
    .sort((first, second) => second.years - first.years || first.name.localeCompare(second.name));
}

/** Returns current roles first, then the most recent. */
export function listExperience(profile: Pick<ProfileFields, 'experience'>): Experience[] {
  return Object.values(profile.experience).sort(
    (first, second) =>
      Number(second.current) - Number(first.current) || second.startDate.localeCompare(first.startDate),
  );
}

/** Returns the most recent entry first. */
export function listEducation(profile: Pick<ProfileFields, 'education'>): Education[] {
  return Object.values(profile.education).sort((first, second) => second.startYear - first.startYear);
}

export function formatMonthAndYear(calendarDate: string): string {
  const { year, month } = getYearAndMonth(calendarDate);
  return `${MONTH_NAMES[month - 1]} ${year}`;
}

export function formatExperiencePeriod({ startDate, endDate }: Pick<Experience, 'startDate' | 'endDate'>): string {
  return `${formatMonthAndYear(startDate)} – ${endDate ? formatMonthAndYear(endDate) : 'Present'}`;
}

export function formatEducationPeriod({ startYear, endYear }: Pick<Education, 'startYear' | 'endYear'>): string {
  return startYear === endYear ? String(startYear) : `${startYear} – ${endYear ?? 'Present'}`;
}
