import type { BackgroundTaskService } from '@/services/backgroundTask';

export interface FakeBackgroundTask extends BackgroundTaskService {
  isRegistered(): boolean;
  /** Runs the defined task, as the system does in the background. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let task: (() => Promise<void>) | null = null;
  let isRegistered = false;

  function getDefinedTask(): () => Promise<void> {
    if (!task) {
      throw new Error('The background task is not defined; call define first');
    }
    return task;
  }

  return {
    define: (run) => {
      task = run;
    },
    register: async () => {
      getDefinedTask();
      isRegistered = true;
    },
    isRegistered: () => isRegistered,
    runTask: async () => getDefinedTask()(),
  };
}
