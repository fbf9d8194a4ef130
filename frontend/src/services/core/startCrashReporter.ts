import { captureException, init } from '@sentry/react-native';
import { crashReportPrivacyOptions } from './crashReportPrivacy';
import type { CrashReporter } from './types';

/** Starts Sentry, which queues reports on the device and sends them in the background. An empty `dsn` disables it. */
export function startCrashReporter(dsn: string): CrashReporter {
  init({ dsn, ...crashReportPrivacyOptions });
  return {
    reportError: (error) => {
      captureException(error);
    },
  };
}
