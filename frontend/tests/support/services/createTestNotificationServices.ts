import { FakeBackgroundTask } from '@rolelight/dev/src/services/notifications/FakeBackgroundTask';
import { FakeNotifier } from '@rolelight/dev/src/services/notifications/FakeNotifier';

export function createTestNotificationServices() {
  return { notifier: new FakeNotifier(), backgroundTask: new FakeBackgroundTask() };
}
