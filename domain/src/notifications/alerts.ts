import { isApplicationActive, type Application, type NotificationSettings } from '../records';
import {
  getLatestInterviewEntry,
  listAcceptableSlots,
  listFeedbackEntries,
  type ApplicationProgress,
} from '../schedule';
import type { NotificationCategory, NotificationTarget } from './notificationTarget';

const CATEGORIES_BY_ALERT_KIND = {
  shortlisted: 'applicationUpdates',
  offered: 'applicationUpdates',
  rejected: 'applicationUpdates',
  'slot-proposed': 'slotUpdates',
  'slot-cancelled': 'slotUpdates',
  'feedback-published': 'feedbackUpdates',
} satisfies Record<string, NotificationCategory>;

export type AlertKind = keyof typeof CATEGORIES_BY_ALERT_KIND;

export interface AlertEvent {
  /** Derived from the records alone, so every reader of one event computes the same id. */
  id: string;
  /** Shared by events that make up one notification, such as the slots of one proposal. */
  notificationId: string;
  kind: AlertKind;
  category: NotificationCategory;
  application: Application;
  target: NotificationTarget;
}

export interface NotificationState {
  progressList: readonly ApplicationProgress[];
  settings: NotificationSettings;
  /** Null until this device has read the account's records once. */
  handledEventIds: readonly string[] | null;
  now: number;
}

export interface AlertPlan {
  alerts: AlertEvent[];
  handledEventIds: string[];
}

export function buildAlertEventId(kind: AlertKind, recordId: string): string {
  return `${kind}:${recordId}`;
}

function createEvent(kind: AlertKind, recordId: string, application: Application): AlertEvent {
  const target: NotificationTarget =
    kind === 'feedback-published' ? { type: 'feedback', id: recordId } : { type: 'application', id: application.id };
  return {
    id: buildAlertEventId(kind, recordId),
    notificationId: buildAlertEventId(kind, target.id),
    kind,
    category: CATEGORIES_BY_ALERT_KIND[kind],
    application,
    target,
  };
}

function listStatusEvents(progress: ApplicationProgress): AlertEvent[] {
  const { application } = progress;
  if (application.status === 'offered' || application.status === 'rejected') {
    return [createEvent(application.status, application.id, application)];
  }
  if (application.status !== 'shortlisted') return [];
  const latestInterview = getLatestInterviewEntry(progress)?.interview;
  if (!latestInterview) return [createEvent('shortlisted', application.id, application)];
  // After a completed interview the status means a further round; after a cancelled or missed one it is a rollback.
  return latestInterview.status === 'completed' ? [createEvent('shortlisted', latestInterview.id, application)] : [];
}

function listEvents(progress: ApplicationProgress, now: number): AlertEvent[] {
  const { application, slots } = progress;
  // A rejection also cancels the slots, and has its own alert.
  const cancelledSlots = slots.filter(({ status }) => status === 'cancelled' && isApplicationActive(application));
  return [
    ...listStatusEvents(progress),
    ...cancelledSlots.map(({ id }) => createEvent('slot-cancelled', id, application)),
    ...listAcceptableSlots(progress, now).map(({ id }) => createEvent('slot-proposed', id, application)),
    ...listFeedbackEntries([progress]).map(({ feedback }) =>
      createEvent('feedback-published', feedback.id, application),
    ),
  ];
}

/**
 * `handledEventIds` only grows, so outdated records cannot repeat an alert. Events that precede the first read, or
 * whose category is turned off, are marked as handled without an alert.
 */
export function planAlerts({ progressList, settings, handledEventIds, now }: NotificationState): AlertPlan {
  const events = progressList.flatMap((progress) => listEvents(progress, now));
  const eventIds = events.map(({ id }) => id);
  const previousEventIds = new Set(handledEventIds ?? eventIds);
  const newEvents = events.filter(({ id, category }) => !previousEventIds.has(id) && settings[category]);
  const alertsByNotificationId = new Map(newEvents.map((event) => [event.notificationId, event]));
  return {
    alerts: [...alertsByNotificationId.values()],
    handledEventIds: [...new Set([...previousEventIds, ...eventIds])],
  };
}
