import { installNativeModule } from './installNativeModule';

const AVAILABLE_STATUS = 2;

// jest-expo's default mock of this module makes the app look like Expo Go, which has no background tasks.
jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), isRunningInExpoGo: () => false }));

export const nativeBackgroundTask = installNativeModule('ExpoBackgroundTask', {
  getStatusAsync: async () => AVAILABLE_STATUS,
  registerTaskAsync: jest.fn<Promise<void>, [taskName: string, options: object]>(),
});

const nativeTaskManager = installNativeModule('ExpoTaskManager', {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn<undefined, [taskName: string, response: { result: number }]>(),
});

/** Runs the task that was registered last, as the system would, and returns its `BackgroundTaskResult`. */
export async function runRegisteredTask(): Promise<number | undefined> {
  const taskName = nativeBackgroundTask.registerTaskAsync.mock.lastCall?.[0];
  nativeTaskManager.emit(nativeTaskManager.EVENT_NAME, { executionInfo: { eventId: '1', taskName } });
  await new Promise(setImmediate);
  return nativeTaskManager.notifyTaskFinishedAsync.mock.lastCall?.[1].result;
}
