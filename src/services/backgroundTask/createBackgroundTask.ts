import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './BackgroundTask';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundTask(): BackgroundTask {
  return {
    register(task) {
      defineTask(TASK_NAME, async () => {
        await task();
        return BackgroundTaskResult.Success;
      });
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
