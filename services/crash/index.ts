import type { CrashReporter } from './types';

const SILENT: CrashReporter = { report: () => undefined };

export const crashReportsSetUp = (): boolean => Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN);

export const loadCrashReporter = async (allowed: () => boolean): Promise<CrashReporter> => {
  // The bundler folds this condition, so a build without a DSN has none of Sentry's JavaScript.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const { startSentry } = await import('./sentry');
    return startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN, allowed);
  }
  return SILENT;
};
