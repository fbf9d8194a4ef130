import { groupItems, type TimeSpan } from '../common';
import { isApplicationActive, isInterviewPending } from '../records';
import type { Application, Interview, ScoredFeedback, Slot } from '../records';

export interface ApplicationRecords {
  applications: readonly Application[];
  slots: readonly Slot[];
  interviews: readonly Interview[];
  feedbackList: readonly ScoredFeedback[];
}

export interface InterviewEntry {
  interview: Interview;
  application: Application;
  feedbackList: ScoredFeedback[];
}

export interface FeedbackEntry {
  feedback: ScoredFeedback;
  interview: Interview;
  application: Application;
}

/** One application with its slots and interviews, each sorted by start time. */
export interface ApplicationProgress {
  application: Application;
  slots: Slot[];
  interviewEntries: InterviewEntry[];
}

export function compareStartTimes(first: TimeSpan, second: TimeSpan): number {
  return first.startAt - second.startAt;
}

/** A trigger cancels the interview some time after its slot is cancelled or its application is rejected. */
function applyPendingCancellation(interview: Interview, application: Application, slots: Slot[]): Interview {
  const isSlotCancelled = slots.some(({ id, status }) => id === interview.slotId && status === 'cancelled');
  const isCancelled = isInterviewPending(interview) && (isSlotCancelled || !isApplicationActive(application));
  return isCancelled ? { ...interview, status: 'cancelled' } : interview;
}

export function joinApplicationRecords(records: ApplicationRecords): ApplicationProgress[] {
  const slotGroups = groupItems([...records.slots].sort(compareStartTimes), (slot) => slot.applicationId);
  const interviewGroups = groupItems([...records.interviews].sort(compareStartTimes), (item) => item.applicationId);
  const feedbackGroups = groupItems(records.feedbackList, (feedback) => feedback.interviewId);

  return records.applications.map((application) => {
    const slots = slotGroups.get(application.id) ?? [];
    const interviewEntries = (interviewGroups.get(application.id) ?? []).map((interview) => ({
      interview: applyPendingCancellation(interview, application, slots),
      application,
      feedbackList: feedbackGroups.get(interview.id) ?? [],
    }));
    return { application, slots, interviewEntries };
  });
}

export function listInterviewEntries(progressList: readonly ApplicationProgress[]): InterviewEntry[] {
  return progressList.flatMap(({ interviewEntries }) => interviewEntries);
}

/** Newest first. */
export function listFeedbackEntries(progressList: readonly ApplicationProgress[]): FeedbackEntry[] {
  return listInterviewEntries(progressList)
    .flatMap(({ feedbackList, ...entry }) => feedbackList.map((feedback) => ({ ...entry, feedback })))
    .sort((first, second) => second.feedback.publishedAt - first.feedback.publishedAt);
}

/** Returns the pending interview, or else the one that ended last. */
export function getLatestInterviewEntry({ interviewEntries }: ApplicationProgress): InterviewEntry | undefined {
  const getOutcomeTime = ({ interview }: InterviewEntry): number => interview.endedAt ?? interview.startAt;
  return (
    interviewEntries.find(({ interview }) => isInterviewPending(interview)) ??
    [...interviewEntries].sort((first, second) => getOutcomeTime(second) - getOutcomeTime(first))[0]
  );
}
