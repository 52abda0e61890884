import type { CrashReporter } from '@/services/types';

export const standInCrashReporter: CrashReporter = {
  reportError: (error) => console.error('Crash report:', error),
};
