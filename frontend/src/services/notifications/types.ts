import type { NotificationCategory, NotificationTarget } from '@rolelight/domain';

/** `blocked` can be changed only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  present(notification: LocalNotification): Promise<void>;
  /** `triggerAt` is a future device time. */
  schedule(notification: LocalNotification, triggerAt: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

/** Work that the operating system runs periodically while the app is closed. */
export interface BackgroundTask {
  /** Must be called while the entry module loads, because a background launch mounts no component. */
  define(handler: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface NotificationServices {
  notifier: Notifier;
  backgroundTask: BackgroundTask;
}
