import type { NotificationServices } from '@rolelight/frontend/src/services/notifications/types';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeNotifier } from './FakeNotifier';

/** Alerts are written to the console, and also appear as browser notifications where the site may show them. */
export function createPreviewNotificationServices(): NotificationServices {
  const notifier = new FakeNotifier();
  notifier.onPresent = ({ id, title, body, target }) => {
    console.info(`notification ${id}: ${title}`);
    if (!('Notification' in window) || Notification.permission !== 'granted') return;
    new Notification(title, { body, tag: id }).addEventListener('click', () => notifier.emitTap(target));
  };
  return { notifier, backgroundTask: new FakeBackgroundTask() };
}
