/** A browser has no such setting. The app's own cover is all there is. */
export const hideFromSwitcher = async (): Promise<void> => undefined;
