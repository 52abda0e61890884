import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { restorePreferences } from './preferences';
import type { BackgroundTask, CrashReporter } from './types';

const TASK_NAME = 'sync';
// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTask(crashReporter: CrashReporter): BackgroundTask {
  return {
    register(runTask) {
      defineTask(TASK_NAME, async () => {
        try {
          // The task can run without any screen, and a sync can name a file of recovered photos.
          await restorePreferences(crashReporter);
          await runTask();
          return BackgroundTaskResult.Success;
        } catch (error) {
          crashReporter.reportError(error);
          return BackgroundTaskResult.Failed;
        }
      });
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(crashReporter.reportError);
    },
  };
}
