import type { Zone } from '@/types/time';

const offsetAt = (at: number): number => 0 - new Date(at).getTimezoneOffset();

let zone: Zone | null = null;
let knownOffset = NaN;

/** A browser's `Date` follows the system's zone. The name is slow to get, so it is read only on request, and again when the offset moves. */
export const deviceZone = (): Zone => {
  const offset = offsetAt(Date.now());
  if (!zone || offset !== knownOffset) {
    let name: string | undefined;
    zone = {
      offsetAt,
      get name() {
        return (name ??= new Intl.DateTimeFormat().resolvedOptions().timeZone);
      },
    };
    knownOffset = offset;
  }
  return zone;
};
