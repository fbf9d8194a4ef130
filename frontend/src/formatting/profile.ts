import { SKILL_LEVEL_LABELS, splitMonthCount } from '@rolelight/domain';
import type { Skill, SkillKind } from '@rolelight/domain';
import { formatCount } from './text';

export const SKILL_KIND_LABELS: Record<SkillKind, string> = { primary: 'Primary', secondary: 'Secondary' };

/** Returns "Expert · 5 years". */
export function formatSkillProficiency({ level, years }: Pick<Skill, 'level' | 'years'>): string {
  return `${SKILL_LEVEL_LABELS[level]} · ${formatCount(years, 'year')}`;
}

/** Returns "5 years 3 months", without a part that is 0. */
export function formatMonthCount(monthCount: number): string {
  const { years, months } = splitMonthCount(monthCount);
  if (years === 0) return formatCount(months, 'month');
  return months === 0 ? formatCount(years, 'year') : `${formatCount(years, 'year')} ${formatCount(months, 'month')}`;
}
