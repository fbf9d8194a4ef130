import type { NotificationTarget } from '@rolelight/domain';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '@rolelight/frontend/src/services/notifications/types';

/** An in-memory notification centre. Scheduled notifications are recorded and never fire. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'requestable';
  /** The candidate's answer to the next permission prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  deliveredNotifications: LocalNotification[] = [];
  scheduledNotifications: (LocalNotification & { triggerAt: number })[] = [];
  onPresent?: (notification: LocalNotification) => void;

  private tapListener?: (target: NotificationTarget) => void;
  private launchTarget?: NotificationTarget;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async present(notification: LocalNotification): Promise<void> {
    this.deliveredNotifications.push(notification);
    this.onPresent?.(notification);
  }

  async schedule(notification: LocalNotification, triggerAt: number): Promise<void> {
    await this.cancelScheduled(notification.id);
    this.scheduledNotifications.push({ ...notification, triggerAt });
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduledNotifications.map(({ id }) => id);
  }

  async cancelScheduled(cancelledId: string): Promise<void> {
    this.scheduledNotifications = this.scheduledNotifications.filter(({ id }) => id !== cancelledId);
  }

  async clearAll(): Promise<void> {
    this.scheduledNotifications = [];
    this.deliveredNotifications = [];
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = undefined;
    return () => {
      this.tapListener = undefined;
    };
  }

  /** Without a subscriber, the tap is the one that launches the app. */
  emitTap(target: NotificationTarget): void {
    if (this.tapListener) {
      this.tapListener(target);
    } else {
      this.launchTarget = target;
    }
  }
}
