import { captureException, init } from '@sentry/react-native';

/** Reports carry the error, its stack and the kind of phone, and nothing about the person. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs would hold the addresses requested, and with them what people searched for.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: ({ user, request, ...event }) => event,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
