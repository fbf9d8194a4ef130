import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';
import type { Application, Interview } from '../records';
import { buildInterviewSchedule, type InterviewEntry } from '../schedule';
import { buildAlertEventId, type NotificationState } from './alerts';

const REMINDER_LEAD_TIMES_MS = [DAY_MS, HOUR_MS, 10 * MINUTE_MS];
// iOS keeps 64 pending notifications per app.
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  id: string;
  /** Server time. */
  triggerAt: number;
  interview: Interview;
  application: Application;
}

/** The background task can handle a cancellation that the app's cached records do not contain yet. */
function isCancellationHandled({ interview, application }: InterviewEntry, handledEventIds: Set<string>): boolean {
  return (
    handledEventIds.has(buildAlertEventId('rejected', application.id)) ||
    (interview.slotId !== null && handledEventIds.has(buildAlertEventId('slot-cancelled', interview.slotId)))
  );
}

/**
 * Returns the nearest reminders of the upcoming interviews, earliest first. Reminders that are already due are
 * included, because Android can deliver them late and they must not be cancelled before it does.
 */
export function planReminders({ progressList, settings, handledEventIds, now }: NotificationState): Reminder[] {
  if (!settings.interviewReminders) return [];
  const handledEventIdSet = new Set(handledEventIds);
  // The variant is part of the id so that turning company names off also cancels an overdue reminder that has one.
  const textVariant = settings.showsCompanyNames ? 'named' : 'anonymous';
  return buildInterviewSchedule(progressList, now)
    .upcomingEntries.filter((entry) => !isCancellationHandled(entry, handledEventIdSet))
    .flatMap(({ interview, application }) =>
      REMINDER_LEAD_TIMES_MS.map((leadTimeMs) => ({
        id: `reminder:${interview.id}:${leadTimeMs}:${textVariant}`,
        triggerAt: interview.startAt - leadTimeMs,
        interview,
        application,
      })),
    )
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
