import { needsAnswer } from '@rolelight/domain';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useScheduleTime } from '../../data/useScheduleTime';
import type { TabBadges } from '../../navigation/types';

/** Counts the applications whose proposed slots await an answer. A tab with nothing to answer has no entry. */
export function useTabBadges(): TabBadges {
  const { data: progressList } = useApplicationProgress();
  const now = useScheduleTime(progressList);
  const unansweredCount = progressList?.filter((progress) => needsAnswer(progress, now)).length;
  return unansweredCount ? { Applications: unansweredCount, Interviews: unansweredCount } : {};
}
