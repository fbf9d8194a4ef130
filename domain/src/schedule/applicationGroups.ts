import { isApplicationActive, type Application } from '../records';
import type { ApplicationProgress } from './applicationProgress';
import { needsAnswer } from './slotProposals';

export type ApplicationGroup = 'active' | 'offers' | 'closed';
export type ApplicationGroups = Record<ApplicationGroup, ApplicationProgress[]>;

function getApplicationGroup(application: Application): ApplicationGroup {
  if (application.status === 'offered') return 'offers';
  return isApplicationActive(application) ? 'active' : 'closed';
}

function getSortPriority(progress: ApplicationProgress, now: number): number {
  if (needsAnswer(progress, now)) return 2;
  return progress.application.status === 'interview_scheduled' ? 1 : 0;
}

/** Each group lists applications that need an answer, then scheduled ones, then the rest by latest update. */
export function groupApplications(progressList: readonly ApplicationProgress[], now: number): ApplicationGroups {
  const groups: ApplicationGroups = { active: [], offers: [], closed: [] };
  const sortedProgressList = [...progressList].sort(
    (first, second) =>
      getSortPriority(second, now) - getSortPriority(first, now) ||
      second.application.updatedAt - first.application.updatedAt,
  );
  for (const progress of sortedProgressList) {
    groups[getApplicationGroup(progress.application)].push(progress);
  }
  return groups;
}
