import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTaskService } from './backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

const backgroundTask = createBackgroundTaskService();

function runDefinedTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => jest.clearAllMocks());

it('reports success when the task resolves', async () => {
  backgroundTask.define(() => Promise.resolve());

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the task rejects', async () => {
  backgroundTask.define(() => Promise.reject(new Error('The keychain is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});

it('registers the task with a 15-minute interval', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);

  await backgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});

it('skips registration where background tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await backgroundTask.register();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});
