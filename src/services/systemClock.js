export const systemClock = {
  /** Returns epoch milliseconds. */
  getNow: () => Date.now(),
};
