import { z } from 'zod';
import { PROFILE_LIMITS, skillSchema } from '../../records';
import type { Skill } from '../../records';
import { parseDecimal } from '../numbers';
import { canAddSkill, hasSkillNamed, SKILL_COUNT_LIMITS } from '../skills';
import type { SkillLevel, SkillProficiency } from '../skills';
import { createLineSchema } from '../text';

export type SkillFields = Omit<Skill, 'id'>;
export type ProficiencyFormValues = { level: SkillLevel; years: string };
export type SkillFormValues = Pick<Skill, 'name' | 'kind'> & ProficiencyFormValues;

export const DEFAULT_PROFICIENCY: SkillProficiency = { level: 'intermediate', years: 1 };

export const proficiencyFormSchema = z.object({
  level: skillSchema.shape.level,
  years: z
    .string()
    .transform(parseDecimal)
    .refine(
      (years) => years <= PROFILE_LIMITS.skillMaxYears,
      `Enter a number from 0 to ${PROFILE_LIMITS.skillMaxYears}`,
    ),
});

/** A new skill is primary while `skills` has room for one. */
export function buildNewSkill(name: string, skills: Pick<Skill, 'kind'>[]): SkillFields {
  return { name, kind: canAddSkill(skills, 'primary') ? 'primary' : 'secondary', ...DEFAULT_PROFICIENCY };
}

export function buildSkillFormValues({ name, kind, level, years }: SkillFields): SkillFormValues {
  return { name, kind, level, years: String(years) };
}

/** `otherSkills` are the profile's skills without the one being edited. */
export function createSkillFormSchema(
  otherSkills: Pick<Skill, 'name' | 'kind'>[],
): z.ZodType<SkillFields, SkillFormValues> {
  return proficiencyFormSchema.extend({
    name: createLineSchema(PROFILE_LIMITS.skillNameMaxLength)
      .min(1, 'Enter a skill')
      .refine((name) => !hasSkillNamed(otherSkills, name), 'Skill already added'),
    kind: skillSchema.shape.kind.superRefine((kind, context) => {
      if (canAddSkill(otherSkills, kind)) return;
      context.addIssue(`You can have up to ${SKILL_COUNT_LIMITS[kind]} ${kind} skills. Remove one first.`);
    }),
  });
}
