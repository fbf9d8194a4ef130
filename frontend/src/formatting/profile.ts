import { formatEducationPeriod, formatExperiencePeriod, SKILL_LEVEL_LABELS } from '@rolelight/domain';
import type { EducationFields, ExperienceFields, SkillKind, SkillProficiency, WorkMode } from '@rolelight/domain';
import { WORK_MODE_LABELS } from './jobs';
import { formatCount } from './text';

export const SKILL_KIND_LABELS: Record<SkillKind, string> = { primary: 'Primary', secondary: 'Secondary' };

/** Returns "Expert · 5 years". */
export function formatSkillProficiency({ level, years }: SkillProficiency): string {
  return `${SKILL_LEVEL_LABELS[level]} · ${formatCount(years, 'year')}`;
}

export function formatNoticePeriod(dayCount: number): string {
  return dayCount === 0 ? 'None' : formatCount(dayCount, 'day');
}

export function formatWorkModes(workModes: WorkMode[]): string {
  return workModes.map((workMode) => WORK_MODE_LABELS[workMode]).join(', ') || 'Any';
}

export interface RowDescription {
  title: string;
  subtitle: string;
}

export function describeEntry(entry: ExperienceFields | EducationFields): RowDescription {
  return 'role' in entry
    ? { title: entry.role, subtitle: `${entry.company}\n${formatExperiencePeriod(entry)}` }
    : { title: entry.qualification, subtitle: `${entry.institution}\n${formatEducationPeriod(entry)}` };
}
