import { loadCrashReporter } from '@/services/crash';
import type { CrashReporter } from '@/services/crash/types';
import { usePreferences } from './preferences';

let reporter: Promise<CrashReporter | null> | undefined;

const allowed = (): boolean => usePreferences.getState().crashReportsAllowed;

/** Nothing is loaded before the user agrees. */
const loadIfAllowed = (): void => {
  if (allowed()) reporter ??= loadCrashReporter(allowed).catch(() => null);
};

/** For an error that was caught. Uncaught ones are reported without it. */
export const reportCrash = (error: unknown): void => {
  if (allowed()) void reporter?.then((loaded) => loaded?.report(error));
};

/** Returns how to stop. */
export const watchCrashConsent = (): (() => void) => {
  loadIfAllowed();
  return usePreferences.subscribe(loadIfAllowed);
};
