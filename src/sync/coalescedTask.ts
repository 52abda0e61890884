export interface CoalescedTask {
  /** Runs the task now, or once more after the current run. Resolves when no run is left. */
  request(): Promise<void>;
  isRunning(): boolean;
  waitUntilIdle(): Promise<void>;
}

export function createCoalescedTask(runTask: () => Promise<void>, onError: (error: unknown) => void): CoalescedTask {
  let isRequested = false;
  let activeRuns: Promise<void> | null = null;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await runTask().catch(onError);
    }
    activeRuns = null;
  }

  return {
    request() {
      isRequested = true;
      // The first run starts in a microtask, so that a request from inside it finds `activeRuns` set.
      activeRuns ??= Promise.resolve().then(runWhileRequested);
      return activeRuns;
    },
    isRunning: () => activeRuns !== null,
    waitUntilIdle: async () => void (await activeRuns),
  };
}
