let answer: Promise<boolean> | undefined;

/** Asks a browser, once per page, not to clear the app's storage when space runs short. Resolves with its answer. */
export const keepStorage = (): Promise<boolean> =>
  (answer ??= navigator.storage.persist?.().catch(() => false) ?? Promise.resolve(false));
