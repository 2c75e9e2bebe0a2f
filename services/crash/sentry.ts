import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { allowedEvent } from './event';
import type { CrashReporter } from './types';

/** Only what notices an uncaught error, on a phone and in a browser. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe'];

/** `allowed` is asked for each event, because the handlers cannot be removed once the user withdraws. */
export const startSentry = (dsn: string, allowed: () => boolean): CrashReporter => {
  init({
    dsn,
    release: `tend@${Constants.expoConfig?.version ?? 'unknown'}`,
    // The native SDK would bypass `beforeSend`, keep events on disk and retry them.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: (event) => (allowed() ? allowedEvent(event) : null),
  });
  return { report: (error) => void captureException(error) };
};
