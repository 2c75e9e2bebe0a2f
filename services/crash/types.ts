export type CrashReporter = {
  /** Returns at once. A report that cannot be delivered is dropped. */
  report: (error: unknown) => void;
};
