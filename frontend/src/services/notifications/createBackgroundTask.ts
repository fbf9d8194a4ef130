import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { CrashReporter } from '../core/types';
import type { BackgroundTask } from './types';

const TASK_NAME = 'sync-notifications';
const MINIMUM_INTERVAL_MINUTES = 30;

export function createBackgroundTask(crashReporter: CrashReporter): BackgroundTask {
  return {
    define(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          crashReporter.reportError(error);
          return BackgroundTaskResult.Failed;
        }
      });
    },
    setEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
