import type { SkillLevel } from '../../profile';
import { ACCEPTED_FILES_MESSAGE, ImportError } from './importedProfile';
import type { ImportedProfile, ImportedSkill } from './importedProfile';
import { jsonResumeSchema } from './jsonResumeSchema';
import type { JsonResumeSource } from './jsonResumeSchema';
import type { SourceEducation, SourceExperience, SourceProfile } from './sourceProfile';
import { validateProfile } from './validateProfile';

const LEVEL_PATTERNS: [SkillLevel, RegExp][] = [
  ['beginner', /beginner|basic|novice|junior|familiar|elementary/i],
  ['intermediate', /intermediate|proficient|competent/i],
  ['expert', /expert|master|advanced|senior/i],
];

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new ImportError("It isn't valid JSON. Check it for a stray comma, quotation mark or comment.");
  }
}

/** A group with keywords names a category, such as "Web Development", and the keywords are the skills. */
function readSkills({ skills, meta }: JsonResumeSource): ImportedSkill[] {
  const detailsByName = new Map(meta.rolelight.skills.map((details) => [details.name, details]));
  return skills.flatMap((group) => {
    const level = LEVEL_PATTERNS.find(([, pattern]) => pattern.test(group.level))?.[0] ?? null;
    const names = group.keywords.some(Boolean) ? group.keywords : [group.name];
    return names.filter(Boolean).map((name) => ({ name, kind: null, level, years: null, ...detailsByName.get(name) }));
  });
}

function readExperience({ work }: JsonResumeSource): SourceExperience[] {
  return work.map(({ name, company, position, startDate, endDate, summary, highlights }, index) => ({
    location: `work entry ${index + 1}`,
    company: name || company,
    role: position,
    startText: startDate,
    endText: endDate,
    description: [summary, ...highlights.filter(Boolean).map((highlight) => `• ${highlight}`)].join('\n').trim(),
  }));
}

function readEducation({ education }: JsonResumeSource): SourceEducation[] {
  return education.map(({ institution, studyType, area, startDate, endDate }, index) => ({
    location: `education entry ${index + 1}`,
    institution,
    qualification: [studyType, area].filter(Boolean).join(', '),
    startText: startDate,
    endText: endDate,
  }));
}

export function readJsonResume(text: string): SourceProfile {
  const resume = jsonResumeSchema.parse(parseJson(text));
  const { name, label, email, phone, location } = resume.basics;
  const lists = { skills: readSkills(resume), experience: readExperience(resume), education: readEducation(resume) };
  if (name === '' && Object.values(lists).every((list) => list.length === 0)) {
    throw new ImportError(`It has no name, work, education or skills. ${ACCEPTED_FILES_MESSAGE}`);
  }
  const basics = { fullName: name, headline: label, email, phone, ...location };
  return { basics, ...lists, preferences: resume.meta.rolelight.preferences };
}

/** Throws an ImportError when `text` is not a JSON Resume. */
export function parseJsonResume(text: string): ImportedProfile {
  return validateProfile([readJsonResume(text)]);
}
