import type { Notebook } from "@/database/notebook";
import { SECOND, type Clock } from "@/domain/clock";

import type { Api } from "./api";

/** All that a background worker knows of the world, so that tests can hand in their own. */
export interface WorkerParts {
  notebook: Notebook;
  api: Api;
  clock: Clock;
  isOnline: () => boolean;
}

export interface Worker {
  /** Looks for work now. Resolves once there is none left to start. */
  wake: () => Promise<void>;
  stop: () => void;
}

const DELAY_AFTER_ERROR = 30 * SECOND;

/**
 * Runs `pass` on each wake, never two at once; a wake during a pass brings one more. `pass` returns
 * how many milliseconds to sleep before the next, or null to sleep until woken.
 */
export function createLoop(clock: Clock, pass: () => Promise<number | null>): Worker {
  let running: Promise<void> | null = null;
  let isWanted = false;
  let isStopped = false;
  let cancelSleep = () => {};

  async function run() {
    let delay: number | null;
    do {
      isWanted = false;
      delay = await pass().catch((error: unknown) => {
        if (!isStopped) {
          console.error(error);
        }
        return DELAY_AFTER_ERROR;
      });
    } while (!isStopped && (isWanted || delay === 0));
    running = null;
    if (!isStopped && delay !== null) {
      cancelSleep = clock.after(delay, () => void wake());
    }
  }

  async function wake() {
    if (!isStopped) {
      cancelSleep();
      isWanted = true;
      running ??= Promise.resolve().then(run);
      await running;
    }
  }

  function stop() {
    isStopped = true;
    cancelSleep();
  }

  return { wake, stop };
}
