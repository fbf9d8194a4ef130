import type { MatchCandidate } from '../jobs';
import type { ProfileFields } from '../records';
import { getTotalExperienceMonths, type ExperienceTotalSource } from './experienceMonths';

/** Skills of both kinds count as held. `now` is in epoch milliseconds. */
export function buildMatchCandidate(
  profile: ExperienceTotalSource & Pick<ProfileFields, 'skills'>,
  now: number,
): MatchCandidate {
  return {
    skillNames: Object.values(profile.skills).map((skill) => skill.name),
    totalExperienceMonths: getTotalExperienceMonths(profile, now),
  };
}
