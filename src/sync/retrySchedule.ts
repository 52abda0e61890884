const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const LONGEST_RETRY_DELAY_MS = 600_000;

/** Backoff for each failing piece of work, by key. */
export interface RetrySchedule {
  isDeferred(key: string): boolean;
  recordFailure(key: string): void;
  recordSuccess(key: string): void;
  /** Makes everything due now, and restarts every backoff. */
  reset(): void;
}

export function createRetrySchedule(onRetryDue: () => void): RetrySchedule {
  const failureCounts = new Map<string, number>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function clearTimer(key: string): void {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  return {
    isDeferred: (key) => timers.has(key),
    recordFailure(key) {
      const failureCount = failureCounts.get(key) ?? 0;
      failureCounts.set(key, failureCount + 1);
      clearTimer(key);
      const timer = setTimeout(() => {
        timers.delete(key);
        onRetryDue();
      }, RETRY_DELAYS_MS[failureCount] ?? LONGEST_RETRY_DELAY_MS);
      timers.set(key, timer);
    },
    recordSuccess(key) {
      clearTimer(key);
      failureCounts.delete(key);
    },
    reset() {
      for (const key of [...timers.keys()]) clearTimer(key);
      failureCounts.clear();
    },
  };
}
