import type { ProfileFields } from '../records';
import { basicsSchema } from './basics';
import { hasPrimarySkill } from './skills';

const SCORED_SECTIONS = ['basics', 'skills', 'experience', 'education', 'introVideo'] as const;
const SECTION_PERCENTAGE = 100 / SCORED_SECTIONS.length;

export type ScoredSection = (typeof SCORED_SECTIONS)[number];

const SECTION_PREDICATES: Record<ScoredSection, (profile: ProfileFields) => boolean> = {
  basics: (profile) => basicsSchema.safeParse(profile).success,
  skills: hasPrimarySkill,
  experience: (profile) => profile.hasNoExperience || Object.keys(profile.experience).length > 0,
  education: (profile) => Object.keys(profile.education).length > 0,
  introVideo: (profile) => profile.introVideoId !== null,
};

/** Returns the sections in wizard order. */
export function getIncompleteSections(profile: ProfileFields): ScoredSection[] {
  return SCORED_SECTIONS.filter((section) => !SECTION_PREDICATES[section](profile));
}

export function calculateCompleteness(profile: ProfileFields): number {
  return 100 - SECTION_PERCENTAGE * getIncompleteSections(profile).length;
}
