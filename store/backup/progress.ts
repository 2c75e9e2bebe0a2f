/** Takes a fraction from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Reports one stage's progress as its share of the whole. */
export const stage =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  (fraction) =>
    onProgress(from + (to - from) * fraction);
