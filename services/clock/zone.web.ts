import type { Zone } from '@/types/time';

const offsetAt = (at: number): number => 0 - new Date(at).getTimezoneOffset();

let zone: Zone | null = null;
let knownOffset = NaN;

/** A browser's `Date` follows the system's zone. The name is slow to get, so it is read when the offset moves. */
export const deviceZone = (): Zone => {
  const offset = offsetAt(Date.now());
  if (!zone || offset !== knownOffset) {
    zone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, offsetAt };
    knownOffset = offset;
  }
  return zone;
};
