import { pullPosition } from "@/database/sync-inbox";
import { MINUTE, SECOND } from "@/domain/clock";

import { RequestError, type Api } from "../api";
import { createLoop, type Worker, type WorkerParts } from "../worker";
import { pullChanges } from "./pull";
import { pushChanges } from "./push";
import { syncSettings } from "./settings";
import { INITIAL_SYNC_STATUS, type SyncStatus } from "./status";

/** Counted from the first change, so that a stream of changes cannot put sync off for ever. */
const DELAY_AFTER_CHANGE = SECOND;
const LONGEST_RETRY_DELAY = MINUTE;
/** Time for 500 full words to go there and back over a poor connection. */
const TIMEOUT = 2 * MINUTE;

/** Keeps the notebook and the account's settings in step with the server. */
export function createSyncWorker(parts: WorkerParts, report: (status: SyncStatus) => void): Worker {
  const { notebook, clock, isOnline } = parts;
  const stopping = new AbortController();
  const api: Api = (request) =>
    parts.api({ ...request, timeout: TIMEOUT, signal: stopping.signal });
  const stoppableParts = { ...parts, api };

  let status = INITIAL_SYNC_STATUS;
  let failures = 0;
  let isRunning = false;
  let hasNewChanges = false;
  let cancelDelay = () => {};

  function update(changes: Partial<SyncStatus>) {
    status = { ...status, progress: null, ...changes };
    if (!stopping.signal.aborted) {
      report(status);
    }
  }

  async function attempt(): Promise<number | null> {
    const hasPulled = Boolean((await notebook.read(pullPosition.read))?.hasPulled);
    if (!isOnline()) {
      update({ state: status.state === "signedOut" ? "signedOut" : "waiting", hasPulled });
      return null;
    }
    update({ state: "syncing", hasPulled });
    const rejected = await pushChanges(stoppableParts);
    await pullChanges(stoppableParts, (progress) => update({ progress }));
    await syncSettings(stoppableParts);

    failures = 0;
    const restingState = hasNewChanges ? "waiting" : "synced";
    update({ state: rejected > 0 ? "failed" : restingState, rejected, hasPulled: true });
    return null;
  }

  function recover(error: unknown): number | null {
    const refusal = error instanceof RequestError ? error : null;
    if (refusal?.status === 401) {
      update({ state: "signedOut" });
      return null;
    }
    if (!refusal && !stopping.signal.aborted) {
      console.error(error);
    }
    failures += 1;
    update({ state: "failed", rejected: 0 });
    const backoff = Math.min(2 ** failures * SECOND, LONGEST_RETRY_DELAY);
    return Math.max(backoff, refusal?.retryAfter ?? 0);
  }

  // Never during an attempt, or whoever awaits `wake` would wait for as long as changes keep coming.
  function sendChangesSoon() {
    if (hasNewChanges && !isRunning && status.state !== "signedOut") {
      cancelDelay = clock.after(DELAY_AFTER_CHANGE, () => void loop.wake());
    }
  }

  const loop = createLoop(clock, async () => {
    cancelDelay();
    hasNewChanges = false;
    isRunning = true;
    const delay = await attempt().catch(recover);
    isRunning = false;
    sendChangesSoon();
    return delay;
  });

  const unsubscribe = notebook.subscribe((topics) => {
    if (topics.includes("unsent") && !hasNewChanges) {
      hasNewChanges = true;
      sendChangesSoon();
      if (status.state === "synced") {
        update({ state: "waiting" });
      }
    }
  });

  function stop() {
    unsubscribe();
    hasNewChanges = false;
    cancelDelay();
    loop.stop();
    stopping.abort();
  }

  return { wake: loop.wake, stop };
}
