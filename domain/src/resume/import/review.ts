import { normalizeName } from '../../common';
import { BASICS_FIELD_NAMES, canAddSkill, countSkills, formatMonthAndYear } from '../../profile';
import type { Basics, EducationFields, ExperienceFields, SkillKind } from '../../profile';
import { BLANK_PROFILE_FIELDS, PROFILE_LIMITS } from '../../records';
import type { ProfileFields, Skill } from '../../records';
import { importedPreferencesSchema } from './importedProfile';
import type { ImportedPreferences, ImportedProfile, ImportedSkill, ImportNotice } from './importedProfile';

/** Fewer than the limit, so that the candidate can promote a skill without first demoting another. */
const SUGGESTED_PRIMARY_SKILL_COUNT = 5;

export type Selectable<Value> = { value: Value; isSelected: boolean };

export interface BasicsChange {
  name: keyof Basics;
  text: string;
  replacedText: string;
}

/** What an import would add to a profile, and which of it the candidate has chosen. */
export interface ImportReview {
  basics: Selectable<BasicsChange>[];
  /** A skill whose `kind` is null is left out. */
  skills: ImportedSkill[];
  experience: Selectable<ExperienceFields>[];
  education: Selectable<EducationFields>[];
  /** Has at most one item. */
  preferences: Selectable<ImportedPreferences>[];
  notices: ImportNotice[];
}

function reviewBasics(imported: Basics, profile: Basics): Selectable<BasicsChange>[] {
  return BASICS_FIELD_NAMES.filter((name) => imported[name] !== '' && imported[name] !== profile[name]).map((name) => ({
    value: { name, text: imported[name], replacedText: profile[name] },
    isSelected: profile[name] === '',
  }));
}

function hasEqualPreferences(first: ImportedPreferences, second: ImportedPreferences): boolean {
  return importedPreferencesSchema.keyof().options.every((name) => String(first[name]) === String(second[name]));
}

function reviewPreferences({ preferences }: ImportedProfile, profile: ProfileFields): ImportReview['preferences'] {
  if (!preferences || hasEqualPreferences(preferences, profile)) return [];
  return [{ value: preferences, isSelected: hasEqualPreferences(profile, BLANK_PROFILE_FIELDS) }];
}

/** Keeps a kind that the file states, suggests one for the others, and leaves out what exceeds a limit. */
function suggestSkillKinds(skills: ImportedSkill[], savedSkills: Skill[]): ImportedSkill[] {
  const countedSkills: { kind: SkillKind }[] = [...savedSkills];
  return skills.map((skill) => {
    const needsPrimarySkill = countSkills(countedSkills, 'primary') < SUGGESTED_PRIMARY_SKILL_COUNT;
    const kind = skill.kind ?? (needsPrimarySkill ? 'primary' : 'secondary');
    if (!canAddSkill(countedSkills, kind)) return { ...skill, kind: null };
    countedSkills.push({ kind });
    return { ...skill, kind };
  });
}

function getExperienceTitle({ role, company, startDate }: ExperienceFields): string {
  return `${role} at ${company} (${formatMonthAndYear(startDate)})`;
}

function getEducationTitle({ qualification, institution, startYear }: EducationFields): string {
  return `${qualification} at ${institution} (${startYear})`;
}

function selectFirst<Value>(values: Value[], count: number): Selectable<Value>[] {
  return values.map((value, index) => ({ value, isSelected: index < count }));
}

/** Leaves out what `profile` already has, and preselects only what overwrites nothing and fits the limits. */
export function buildImportReview(imported: ImportedProfile, profile: ProfileFields): ImportReview {
  const notices = [...imported.notices];

  function removeSavedEntries<Entry>(
    entries: Entry[],
    savedEntries: Entry[],
    getTitle: (entry: Entry) => string,
  ): Entry[] {
    const savedTitles = new Set(savedEntries.map(getTitle).map(normalizeName));
    const isSaved = (entry: Entry): boolean => savedTitles.has(normalizeName(getTitle(entry)));
    const subject = entries.filter(isSaved).map(getTitle).join(', ');
    if (subject !== '') notices.push({ outcome: 'skipped', subject, reason: 'Already in your profile.' });
    return entries.filter((entry) => !isSaved(entry));
  }

  const savedSkills = Object.values(profile.skills);
  const savedExperience = Object.values(profile.experience);
  const savedEducation = Object.values(profile.education);
  const skills = removeSavedEntries(imported.skills, savedSkills, ({ name }) => name);
  const experience = removeSavedEntries(imported.experience, savedExperience, getExperienceTitle);
  const education = removeSavedEntries(imported.education, savedEducation, getEducationTitle);
  return {
    basics: reviewBasics(imported, profile),
    skills: suggestSkillKinds(skills, savedSkills),
    experience: selectFirst(experience, PROFILE_LIMITS.experienceMaxCount - savedExperience.length),
    education: selectFirst(education, PROFILE_LIMITS.educationMaxCount - savedEducation.length),
    preferences: reviewPreferences(imported, profile),
    notices,
  };
}

export function isReviewEmpty({ basics, skills, experience, education, preferences }: ImportReview): boolean {
  return [basics, skills, experience, education, preferences].every((items) => items.length === 0);
}
