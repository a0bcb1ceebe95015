import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../services/CrashReporter';

/** With an empty `dsn`, nothing is reported. */
export function createCrashReporter(dsn: string): CrashReporter {
  if (dsn !== '') {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      enableAutoSessionTracking: false,
      enableMemoryIntrospection: false,
      beforeSend: removePersonalData,
    });
  }
  return {reportError: error => Sentry.captureException(error)};
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
    // The full app and device contexts hold installation identifiers and the device's name.
    contexts: {
      os: event.contexts?.os,
      device: {model: event.contexts?.device?.model},
    },
    exception: {
      // An error message can quote user text. The type and stack trace locate the fault.
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: undefined,
      })),
    },
  };
}
