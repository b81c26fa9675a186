import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';

/** Without `dsn`, Sentry is not initialised and its functions have no effect. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  // Breadcrumbs contain request URLs, and those can contain badge tokens.
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return {
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    reportError: (error) => void Sentry.captureException(error),
  };
}
