import { SKILL_COUNT_LIMITS, SKILL_KINDS } from '../../profile';
import type { SkillFields, SkillKind, SkillProficiency } from '../../profile';
import { PROFILE_LIMITS } from '../../records';
import type { ProfileFields } from '../../records';
import type { ImportReview, Selectable } from './review';

function listSelected<Value>(items: Selectable<Value>[]): Value[] {
  return items.filter((item) => item.isSelected).map((item) => item.value);
}

export function countSelectedItems({ basics, skills, experience, education, preferences }: ImportReview): number {
  const items = [...basics, ...experience, ...education, ...preferences];
  return items.filter((item) => item.isSelected).length + skills.filter((skill) => skill.kind !== null).length;
}

/** Counts the skills of `kind` that `profile` would have after the import. */
export function countSkillsAfterImport(review: ImportReview, profile: ProfileFields, kind: SkillKind): number {
  return [...Object.values(profile.skills), ...review.skills].filter((skill) => skill.kind === kind).length;
}

/** Returns the message for the first limit that the selection exceeds. */
export function getImportLimitError(review: ImportReview, profile: ProfileFields): string | undefined {
  const totals = [
    ...SKILL_KINDS.map((kind) => ({
      label: `${kind} skills`,
      count: countSkillsAfterImport(review, profile, kind),
      limit: SKILL_COUNT_LIMITS[kind],
    })),
    {
      label: 'roles',
      count: Object.keys(profile.experience).length + listSelected(review.experience).length,
      limit: PROFILE_LIMITS.experienceMaxCount,
    },
    {
      label: 'education entries',
      count: Object.keys(profile.education).length + listSelected(review.education).length,
      limit: PROFILE_LIMITS.educationMaxCount,
    },
  ];
  const total = totals.find(({ count, limit }) => count > limit);
  return total && `You can have up to ${total.limit} ${total.label}. Choose ${total.count - total.limit} fewer.`;
}

/** Returns the fields to merge into the profile. `proficiency` applies where the file states no level or years. */
export function buildImportChanges(
  review: ImportReview,
  proficiency: SkillProficiency,
  generateId: () => string,
): Partial<ProfileFields> {
  function buildEntryMap<Fields>(entries: Fields[]): Record<string, Fields & { id: string }> {
    const identifiedEntries = entries.map((entry) => ({ ...entry, id: generateId() }));
    return Object.fromEntries(identifiedEntries.map((entry) => [entry.id, entry]));
  }

  const skills = review.skills.flatMap<SkillFields>(({ name, kind, level, years }) =>
    kind ? { name, kind, level: level ?? proficiency.level, years: years ?? proficiency.years } : [],
  );
  const experience = listSelected(review.experience);
  const education = listSelected(review.education);
  const changes: Partial<ProfileFields> = { ...listSelected(review.preferences)[0] };
  for (const { name, text } of listSelected(review.basics)) changes[name] = text;
  // An empty map is left out because a Firestore merge would replace the stored entries with it.
  if (skills.length > 0) changes.skills = buildEntryMap(skills);
  if (education.length > 0) changes.education = buildEntryMap(education);
  if (experience.length > 0) {
    changes.experience = buildEntryMap(experience);
    changes.hasNoExperience = false;
  }
  return changes;
}
