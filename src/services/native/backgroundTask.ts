import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskService } from '../backgroundTask';

const TASK_NAME = 'sync';
// The lowest value the system accepts. A registered task keeps its interval until it is unregistered.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTaskService(): BackgroundTaskService {
  return {
    define: (run) =>
      defineTask(TASK_NAME, async () => {
        try {
          await run();
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        }
      }),
    register: async () => {
      if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
        await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
      }
    },
  };
}
