import type { CrashReporter } from '../services/Services';

import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Without a DSN, Sentry is never started and discards every report. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn) {
    // Breadcrumbs record URLs and console output, and native crash reports do not pass through `beforeSend`.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
