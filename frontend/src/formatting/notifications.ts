import type { AlertEvent, AlertKind, Application, Reminder } from '@rolelight/domain';
import type { LocalNotification } from '../services/notifications/types';
import { formatDateTime } from './dates';

const ALERT_TEXTS: Record<AlertKind, Pick<LocalNotification, 'title' | 'body'>> = {
  shortlisted: { title: "You've been shortlisted", body: 'Interview times usually come next.' },
  offered: { title: 'You have an offer', body: 'Congratulations! See what happens next.' },
  rejected: { title: 'Application update', body: 'A decision has been made on your application.' },
  'slot-proposed': { title: 'Choose an interview time', body: 'A new proposal is waiting for your answer.' },
  'slot-cancelled': { title: 'An interview time was cancelled', body: 'The company is rescheduling.' },
  'feedback-published': { title: 'Your feedback is ready', body: 'See how your interview went.' },
};

/** The job title is withheld with the company name, because it can identify the company. */
function formatBody(text: string, { jobTitle, companyName }: Application, showsCompanyNames: boolean): string {
  return showsCompanyNames ? `${companyName} · ${jobTitle}\n${text}` : text;
}

export function formatAlert(alert: AlertEvent, showsCompanyNames: boolean): LocalNotification {
  const { title, body } = ALERT_TEXTS[alert.kind];
  return {
    id: alert.notificationId,
    category: alert.category,
    title,
    body: formatBody(body, alert.application, showsCompanyNames),
    target: alert.target,
  };
}

/** The time is absolute because Android can deliver a reminder late. */
export function formatReminder(
  { id, interview, application }: Reminder,
  showsCompanyNames: boolean,
): LocalNotification {
  return {
    id,
    category: 'interviewReminders',
    title: 'Interview reminder',
    body: formatBody(`Starts ${formatDateTime(interview.startAt, interview.startAt)}.`, application, showsCompanyNames),
    target: { type: 'interview', id: interview.id },
  };
}
