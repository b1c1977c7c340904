import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './BackgroundTask';

const TASK_NAME = 'track-day-refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

export function createDeviceBackgroundTask(): BackgroundTask {
  return {
    defineHandler(handler) {
      defineTask(TASK_NAME, () =>
        handler().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
    },
    setRegistered: (isRegistered) =>
      isRegistered
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
