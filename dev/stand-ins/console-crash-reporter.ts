import type { CrashReporter } from '@/services/crash-reporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: (operation, error) => console.info(`Crash report for ${operation}:`, error),
};
