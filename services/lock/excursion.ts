/** The app's own pickers, share sheets and prompts send it to the background on Android, which must not lock it. */
let open = 0;

export const onExcursion = (): boolean => open > 0;

export const duringExcursion = async <T>(task: () => Promise<T>): Promise<T> => {
  open += 1;
  try {
    return await task();
  } finally {
    open -= 1;
  }
};
