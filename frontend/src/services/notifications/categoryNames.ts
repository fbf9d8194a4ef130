import type { NotificationCategory } from '@rolelight/domain';

/** Shown in the app's Settings and as Android's channel names. */
export const NOTIFICATION_CATEGORY_NAMES: Record<NotificationCategory, string> = {
  interviewReminders: 'Interview reminders',
  slotUpdates: 'Interview times',
  applicationUpdates: 'Application updates',
  feedbackUpdates: 'New feedback',
};
