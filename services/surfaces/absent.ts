import type { Surfaces } from './types';

/** For where there are no widgets, and so no inbox. */
export const absentSurfaces: Surfaces = {
  available: () => false,
  publish: async () => undefined,
  inboxFiles: () => [],
  readInbox: () => [],
  post: () => false,
  removeFromInbox: () => undefined,
  countSetAside: () => 0,
  discardSetAside: () => undefined,
  clear: () => undefined,
  exactAlarmsAllowed: () => true,
  onPress: () => () => undefined,
};
