import { isInterviewPending, isInterviewUpcoming, type Interview } from '@rolelight/domain';
import type { Tone } from '../../theme';

interface StatusTag {
  label: string;
  tone: Tone;
}

const TAGS_BY_STATUS: Record<Interview['status'], StatusTag> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  live: { label: 'In progress', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  no_show: { label: "Didn't take place", tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getInterviewStatusTag(interview: Interview, now: number): StatusTag {
  // A scheduled function records the outcome some minutes after the join window closes.
  const isOutcomeUnknown = isInterviewPending(interview) && !isInterviewUpcoming(interview, now);
  return isOutcomeUnknown ? { label: 'Ended', tone: 'neutral' } : TAGS_BY_STATUS[interview.status];
}
