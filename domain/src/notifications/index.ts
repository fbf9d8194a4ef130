export {
  buildAlertEventId,
  planAlerts,
  type AlertEvent,
  type AlertKind,
  type AlertPlan,
  type NotificationState,
} from './alerts';
export { notificationTargetSchema, type NotificationCategory, type NotificationTarget } from './notificationTarget';
export { planReminders, type Reminder } from './reminders';
