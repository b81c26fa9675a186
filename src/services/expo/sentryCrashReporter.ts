import * as Sentry from '@sentry/react-native';

import { redactSecrets } from '@/helpers/crashReporting/redactSecrets';

import type { CrashReporter } from '../crashReporter';

/**
 * The iOS SDK sends a native crash without calling `beforeSend`, so it must record no request URLs or
 * control titles. These options reach it unchanged, but have no typings. The Android SDK records no requests.
 */
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false };

/** Without `dsn`, Sentry is not initialised and its functions have no effect. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      ...IOS_OPTIONS,
      dsn,
      sendDefaultPii: false,
      beforeBreadcrumb: scrubBreadcrumb,
      beforeSend: scrubEvent,
    });
  }
  return {
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    reportError: (error) => void Sentry.captureException(error),
  };
}

/** Runs before a breadcrumb is copied to the native SDK. Console output can hold any value, so it is dropped. */
function scrubBreadcrumb(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  return breadcrumb.category === 'console' ? null : redactSecrets(breadcrumb);
}

/** Also covers the breadcrumbs that the native SDK has added. `sdkProcessingMetadata` is not sent. */
function scrubEvent({ user, sdkProcessingMetadata, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return { ...redactSecrets(event), user: user && { id: user.id }, sdkProcessingMetadata };
}
