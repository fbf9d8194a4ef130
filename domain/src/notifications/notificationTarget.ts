import { z } from 'zod';
import type { NotificationSettings } from '../records';

/** Each category has a toggle in Settings and an Android channel. */
export type NotificationCategory = Exclude<keyof NotificationSettings, 'showsCompanyNames'>;

/** The record that a tap on a notification opens. It is stored in the notification's payload. */
export const notificationTargetSchema = z.object({
  type: z.enum(['application', 'interview', 'feedback']),
  id: z.string(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
