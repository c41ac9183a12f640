import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { type CrashReporter, redactError } from '@/services/crash-reporter';

/** Creates a reporter that is inactive in a build without the Firebase project files. */
export function createCrashlyticsReporter(): CrashReporter {
  // `getCrashlytics` also installs the handlers for uncaught errors and promise rejections.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    reportError(operation, error) {
      if (crashlytics) recordError(crashlytics, redactError(operation, error), operation);
    },
  };
}
