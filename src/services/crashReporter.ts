import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import type { CrashReporter } from './types';

/** Keeps an allowlist of fields. Error messages are dropped, because they can quote SQL parameters and URLs. */
function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism,
    // The stack parser can mistake a line of a multiline message for a frame.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.lineno && frame.colno) },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta },
    exception: { values },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  Sentry.init({
    dsn,
    release: `handseal@${Constants.expoConfig?.version}`,
    // The native SDKs queue events while offline, and their own events bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    async beforeSend(event) {
      const { isConnected } = await getNetworkStateAsync();
      return isConnected ? removeUserContent(event) : null;
    },
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
