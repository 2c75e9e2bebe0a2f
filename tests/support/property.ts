import fc from 'fast-check';

/** The same cases on every run. SEED and RUNS in the environment try others, and more. */
export const holds = (arbitrary, check, runs = 25) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {
    seed: Number(process.env.SEED ?? 20270301),
    numRuns: Number(process.env.RUNS ?? runs),
  });
