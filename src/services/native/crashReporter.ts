import Bugsnag from '@bugsnag/react-native';
import type {CrashReporter} from '../CrashReporter';
import {redactCrashEvent} from './redactCrashEvent';

/** `isEnabled` is true when MainApplication started the native Bugsnag client. */
export function startCrashReporter(isEnabled: boolean): CrashReporter {
  if (!isEnabled) {
    // eslint-disable-next-line no-console -- Without an API key, Logcat is the only destination.
    return {reportError: error => console.warn(error)};
  }
  const client = Bugsnag.start({onError: redactCrashEvent});
  return {
    reportError: error =>
      client.notify(error instanceof Error ? error : String(error)),
  };
}
