export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Time as the app and the server see it. Tests hand in one that they move themselves. */
export interface Clock {
  now: () => number;
  /** Runs `work` after `delay` milliseconds, unless the returned function is called first. */
  after: (delay: number, work: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delay, work) {
    const timer = setTimeout(work, delay);
    return () => clearTimeout(timer);
  },
};
