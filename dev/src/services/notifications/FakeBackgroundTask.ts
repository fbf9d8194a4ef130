import type { BackgroundTask } from '@rolelight/frontend/src/services/notifications/types';

/** A background task that runs on demand. */
export class FakeBackgroundTask implements BackgroundTask {
  isEnabled = false;
  private handler?: () => Promise<void>;

  define(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  async runIfEnabled(): Promise<void> {
    if (this.isEnabled) await this.handler?.();
  }
}
