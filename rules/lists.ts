/** `Array.prototype.findLast` with null for no match. */
export const lastWhere = <T>(items: readonly T[], matches: (item: T) => boolean): T | null =>
  items.findLast(matches) ?? null;

/** The item with the lowest score; the first of equals. */
export const lowestBy = <T>(items: readonly T[], score: (item: T) => number): T | null =>
  items.reduce<T | null>((best, item) => (best === null || score(item) < score(best) ? item : best), null);
