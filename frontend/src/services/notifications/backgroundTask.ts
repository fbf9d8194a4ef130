import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './types';

const TASK_NAME = 'sync-notifications';
const MINIMUM_INTERVAL_MINUTES = 30;

export const backgroundTask: BackgroundTask = {
  define(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
