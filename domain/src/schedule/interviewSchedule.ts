import { getJoinWindow, getJoinWindowState } from '../common';
import { isInterviewPending, type Interview } from '../records';
import {
  compareStartTimes,
  listInterviewEntries,
  type ApplicationProgress,
  type InterviewEntry,
} from './applicationProgress';

export interface InterviewSchedule {
  /** Earliest first. */
  upcomingEntries: InterviewEntry[];
  /** Latest first. */
  pastEntries: InterviewEntry[];
}

/** An interview stays upcoming for as long as it can be joined. */
export function isInterviewUpcoming(interview: Interview, now: number): boolean {
  return isInterviewPending(interview) && getJoinWindowState(interview, now) !== 'closed';
}

export function buildInterviewSchedule(progressList: readonly ApplicationProgress[], now: number): InterviewSchedule {
  const entries = listInterviewEntries(progressList).sort((first, second) =>
    compareStartTimes(first.interview, second.interview),
  );
  return {
    upcomingEntries: entries.filter(({ interview }) => isInterviewUpcoming(interview, now)),
    pastEntries: entries.filter(({ interview }) => !isInterviewUpcoming(interview, now)).reverse(),
  };
}

/** Returns the first time after `now` at which a proposed slot expires or a join window closes, or Infinity. */
export function getNextScheduleChangeTime(progressList: readonly ApplicationProgress[], now: number): number {
  const deadlines = progressList.flatMap(({ slots, interviewEntries }) => [
    ...slots.filter(({ status }) => status === 'proposed').map(({ startAt }) => startAt),
    ...interviewEntries
      .filter(({ interview }) => isInterviewPending(interview))
      .map(({ interview }) => getJoinWindow(interview).closesAt),
  ]);
  // Deadlines are inclusive, so the change happens 1 ms later.
  return Math.min(...deadlines.filter((deadline) => deadline >= now)) + 1;
}
