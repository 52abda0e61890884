import { nativeBackgroundTask, runRegisteredTask } from '../../tests/support/native/backgroundTask';

import { BackgroundTaskResult } from 'expo-background-task';

import { getAppLanguage } from '@/lang';

import { createBackgroundTask } from './backgroundTask';
import { writePreferences } from './preferences';

const reportError = jest.fn();

async function registerTask(runTask: () => Promise<void>): Promise<void> {
  createBackgroundTask({ reportError }).register(runTask);
  await new Promise(setImmediate);
}

beforeEach(() => jest.clearAllMocks());

it('runs the task when the system starts it', async () => {
  const runTask = jest.fn(async () => undefined);
  await registerTask(runTask);

  await runRegisteredTask();

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('tells the system that a run succeeded', async () => {
  await registerTask(async () => undefined);

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
});

it('runs the task in the stored language', async () => {
  const languages: string[] = [];
  await writePreferences({ appearance: 'system', language: 'de' });
  await registerTask(async () => void languages.push(getAppLanguage()));

  await runRegisteredTask();

  expect(languages).toEqual(['de']);
});

it('tells the system that a run failed', async () => {
  await registerTask(() => Promise.reject(new Error('The keychain is locked.')));

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});

it('reports a failed registration instead of throwing', async () => {
  const error = new Error('Could not schedule the task.');
  nativeBackgroundTask.registerTaskAsync.mockRejectedValueOnce(error);

  await registerTask(async () => undefined);

  expect(reportError).toHaveBeenCalledWith(error);
});
