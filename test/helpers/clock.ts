import type { Clock } from "@/domain/clock";

export interface FakeClock extends Clock {
  /** Moves time on and runs what falls due. */
  advance: (milliseconds: number) => void;
  /** How long until the next timer, or null when none is set. */
  untilNextTimer: () => number | null;
}

export function createFakeClock(start = Date.parse("2027-01-01T09:00:00Z")): FakeClock {
  let now = start;
  const timers = new Set<{ dueAt: number; work: () => void }>();
  return {
    now: () => now,
    after(delay, work) {
      const timer = { dueAt: now + delay, work };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(milliseconds) {
      now += milliseconds;
      for (const timer of [...timers].filter(({ dueAt }) => dueAt <= now)) {
        if (timers.delete(timer)) {
          timer.work();
        }
      }
    },
    untilNextTimer: () =>
      timers.size === 0 ? null : Math.min(...[...timers].map(({ dueAt }) => dueAt)) - now,
  };
}
