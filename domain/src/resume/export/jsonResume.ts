import { listEducation, listExperience, listSkills, SKILL_KINDS, SKILL_LEVEL_LABELS } from '../../profile';
import type { ProfileFields } from '../../records';

export interface JsonResume {
  basics: object;
  work: object[];
  education: object[];
  skills: object[];
  meta: { version: string; lastModified: string; rolelight: object };
}

/** The standard allows no null or empty date or e-mail address, so those are undefined, which JSON leaves out. */
export function buildJsonResume(profile: ProfileFields, now: number): JsonResume {
  const { fullName, headline, email, phone, city } = profile;
  const { noticePeriodDays, preferredWorkModes, experienceMonthsOverride, hasNoExperience } = profile;
  const skills = SKILL_KINDS.flatMap((kind) => listSkills(profile, kind));
  return {
    basics: { name: fullName, label: headline, email: email || undefined, phone, location: { city } },
    work: listExperience(profile).map(({ company, role, startDate, endDate, description }) => ({
      name: company,
      position: role,
      startDate,
      endDate: endDate ?? undefined,
      summary: description,
    })),
    education: listEducation(profile).map(({ institution, qualification, startYear, endYear }) => ({
      institution,
      studyType: qualification,
      startDate: String(startYear),
      endDate: endYear?.toString(),
    })),
    skills: skills.map(({ name, level }) => ({ name, level: SKILL_LEVEL_LABELS[level] })),
    meta: {
      version: 'v1.0.0',
      lastModified: new Date(now).toISOString(),
      rolelight: {
        skills: skills.map(({ name, kind, years }) => ({ name, kind, years })),
        preferences: { noticePeriodDays, preferredWorkModes, experienceMonthsOverride, hasNoExperience },
      },
    },
  };
}
