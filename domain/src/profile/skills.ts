import { normalizeName } from '../common';
import { PROFILE_LIMITS, skillSchema } from '../records';
import type { ProfileFields, Skill } from '../records';

export type SkillKind = Skill['kind'];
export type SkillLevel = Skill['level'];
export type SkillProficiency = Pick<Skill, 'level' | 'years'>;

export const SKILL_KINDS = skillSchema.shape.kind.options;

export const SKILL_COUNT_LIMITS: Record<SkillKind, number> = {
  primary: PROFILE_LIMITS.primarySkillMaxCount,
  secondary: PROFILE_LIMITS.secondarySkillMaxCount,
};

export const SKILL_LEVEL_LABELS: Record<SkillLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  expert: 'Expert',
};

/** Matches show, and the Skills section is complete, from the first primary skill. */
export function hasPrimarySkill(profile: Pick<ProfileFields, 'skills'>): boolean {
  return Object.values(profile.skills).some((skill) => skill.kind === 'primary');
}

export function hasSkillNamed(skills: Pick<Skill, 'name'>[], name: string): boolean {
  return skills.some((skill) => normalizeName(skill.name) === normalizeName(name));
}

export function countSkills(skills: Pick<Skill, 'kind'>[], kind: SkillKind): number {
  return skills.filter((skill) => skill.kind === kind).length;
}

export function canAddSkill(skills: Pick<Skill, 'kind'>[], kind: SkillKind): boolean {
  return countSkills(skills, kind) < SKILL_COUNT_LIMITS[kind];
}
