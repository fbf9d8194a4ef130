import { getEndTime, type Application, type Interview } from '@rolelight/domain';
import { buildInterviewLink } from '../navigation/linking';
import type { CalendarEvent } from '../services/calendar/types';

export interface InterviewBooking {
  interview: Pick<Interview, 'id' | 'startAt' | 'durationMin'>;
  application: Application;
}

/** Calendar alerts appear on the lock screen and calendars are often shared, so `showsCompanyNames` applies. */
export function formatCalendarEvent(
  { interview, application }: InterviewBooking,
  showsCompanyNames: boolean,
): CalendarEvent {
  return {
    title: showsCompanyNames ? `Interview: ${application.jobTitle} at ${application.companyName}` : 'Video call',
    notes: 'Join from 10 minutes before the start:',
    startAt: interview.startAt,
    endAt: getEndTime(interview),
    url: buildInterviewLink(interview.id),
  };
}
