import { z } from 'zod';
import { PROFILE_LIMITS, skillSchema } from '../../records';
import type { Skill } from '../../records';
import { createTextSchema } from '../basics';
import { parseDecimal } from '../numbers';
import { canAddSkill, hasSkillNamed, SKILL_COUNT_LIMITS } from '../skills';

export type SkillFields = Omit<Skill, 'id'>;
export type SkillFormValues = Omit<SkillFields, 'years'> & { years: string };

/** A new skill is primary while `skills` has room for one. */
export function buildNewSkill(name: string, skills: Pick<Skill, 'kind'>[]): SkillFields {
  return { name, kind: canAddSkill(skills, 'primary') ? 'primary' : 'secondary', level: 'intermediate', years: 1 };
}

export function buildSkillFormValues({ name, kind, level, years }: SkillFields): SkillFormValues {
  return { name, kind, level, years: String(years) };
}

/** `otherSkills` are the profile's skills without the one being edited. */
export function createSkillFormSchema(
  otherSkills: Pick<Skill, 'name' | 'kind'>[],
): z.ZodType<SkillFields, SkillFormValues> {
  const { skillNameMaxLength, skillMaxYears } = PROFILE_LIMITS;
  return z.object({
    name: createTextSchema(skillNameMaxLength)
      .min(1, 'Enter a skill')
      .refine((name) => !hasSkillNamed(otherSkills, name), 'Skill already added'),
    kind: skillSchema.shape.kind.superRefine((kind, context) => {
      if (canAddSkill(otherSkills, kind)) return;
      context.addIssue(`You can have up to ${SKILL_COUNT_LIMITS[kind]} ${kind} skills. Remove one first.`);
    }),
    level: skillSchema.shape.level,
    years: z
      .string()
      .transform(parseDecimal)
      .refine((years) => years <= skillMaxYears, `Enter a number from 0 to ${skillMaxYears}`),
  });
}
