import {
  getLatestInterviewEntry,
  isInterviewUpcoming,
  listAcceptableSlots,
  listSlotCancellations,
  needsAnswer,
} from '@rolelight/domain';
import type { ApplicationProgress } from '@rolelight/domain';
import { formatDate, formatRelativeDay, formatTime } from '../../formatting/dates';
import { formatCount } from '../../formatting/text';

function formatShortlistDetail(progress: ApplicationProgress, now: number): string {
  const slotCount = listAcceptableSlots(progress, now).length;
  if (slotCount > 0) return `${formatCount(slotCount, 'time')} proposed`;
  return listSlotCancellations(progress).length > 0 ? 'Rescheduling by company' : 'Waiting for times';
}

/** The short fact beside the status tag. */
export function formatStatusDetail(progress: ApplicationProgress, now: number): string {
  const { status, createdAt, updatedAt } = progress.application;
  const { interview, feedbackList = [] } = getLatestInterviewEntry(progress) ?? {};
  switch (status) {
    case 'interested':
      return `Sent ${formatDate(createdAt, now)}`;
    case 'shortlisted':
      return formatShortlistDetail(progress, now);
    case 'interview_scheduled':
      if (!interview || !isInterviewUpcoming(interview, now)) return 'Waiting for an update';
      return `${formatRelativeDay(interview.startAt, now)}, ${formatTime(interview.startAt)}`;
    case 'interviewed':
      return feedbackList.length > 0 ? 'Feedback is ready' : 'Waiting for feedback';
    default:
      return formatDate(updatedAt, now);
  }
}

export function formatNextStep(progress: ApplicationProgress, now: number): string {
  const { status, companyName } = progress.application;
  switch (status) {
    case 'interested':
      return `${companyName} reviews your profile. If you're shortlisted, they propose interview times here.`;
    case 'shortlisted':
      return needsAnswer(progress, now)
        ? 'Accept a time that suits you. Any others are declined for you.'
        : `${companyName} can propose interview times. They will appear here.`;
    case 'interview_scheduled':
      return 'The interview is a video call in this app. You can join from 10 minutes before the start.';
    case 'interviewed':
      return `${companyName} decides whether to make an offer, hold another round or close the application.`;
    case 'offered':
      return `Congratulations! ${companyName} will contact you about the terms, so check that your e-mail and phone number are up to date.`;
    case 'rejected':
      return `${companyName} isn't moving forward. This application no longer gives them access to your profile.`;
    case 'withdrawn':
      return `You withdrew, so this application no longer gives ${companyName} access to your profile.`;
  }
}
