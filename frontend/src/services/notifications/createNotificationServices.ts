import { backgroundTask } from './backgroundTask';
import { createNotifier } from './createNotifier';
import type { NotificationServices } from './types';

export function createNotificationServices(): NotificationServices {
  return { notifier: createNotifier(), backgroundTask };
}
