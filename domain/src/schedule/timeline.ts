import type { ApplicationStatus, Interview } from '../records';
import type { ApplicationProgress, InterviewEntry } from './applicationProgress';

export type TimelineEventKind =
  `application-${ApplicationStatus}` | `interview-${Interview['status']}` | 'feedback-published';

export interface TimelineEvent {
  id: string;
  kind: TimelineEventKind;
  timestamp: number;
}

function getInterviewEventTime({ status, startAt, startedAt, endedAt }: Interview): number | null {
  if (status === 'cancelled') return endedAt;
  return status === 'no_show' ? startAt : (startedAt ?? startAt);
}

function listInterviewEvents({ interview, feedbackList }: InterviewEntry): TimelineEvent[] {
  const timestamp = getInterviewEventTime(interview);
  const feedbackEvents = feedbackList.map(({ id, publishedAt }): TimelineEvent => ({
    id: `feedback:${id}`,
    kind: 'feedback-published',
    timestamp: publishedAt,
  }));
  if (timestamp === null) return feedbackEvents;
  return [{ id: `interview:${interview.id}`, kind: `interview-${interview.status}`, timestamp }, ...feedbackEvents];
}

/** Oldest first. An application records the time of its current status only, so earlier statuses are omitted. */
export function buildTimeline({ application, interviewEntries }: ApplicationProgress): TimelineEvent[] {
  const events: TimelineEvent[] = [
    { id: 'created', kind: 'application-interested', timestamp: application.createdAt },
    ...interviewEntries.flatMap(listInterviewEvents),
  ];
  if (application.status !== 'interested') {
    events.push({ id: 'updated', kind: `application-${application.status}`, timestamp: application.updatedAt });
  }
  return events.sort((first, second) => first.timestamp - second.timestamp);
}
