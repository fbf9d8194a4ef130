import type { CoreServices } from '../core/types';
import { createBackgroundTask } from './createBackgroundTask';
import { createNotifier } from './createNotifier';
import type { NotificationServices } from './types';

export function createNotificationServices({ crashReporter }: CoreServices): NotificationServices {
  return { notifier: createNotifier(), backgroundTask: createBackgroundTask(crashReporter) };
}
