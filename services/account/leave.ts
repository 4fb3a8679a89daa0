import { readScans } from "@/database/scans";
import { countUnsent } from "@/database/sync-outbox";
import { SECOND, type Clock } from "@/domain/clock";

import type { Api } from "../api";
import type { Workspace } from "../workspace";

const SYNC_PATIENCE = 5 * SECOND;

/** What only this device has. */
export interface UnsentWork {
  changes: number;
  scans: number;
}

/** Gives sync a moment to send the last changes, and counts what is left. */
export async function sendLastWork(
  { notebook, wake }: Pick<Workspace, "notebook" | "wake">,
  clock: Clock
): Promise<UnsentWork> {
  if ((await notebook.read(countUnsent)) > 0) {
    const deadline = new Promise<void>((resolve) => clock.after(SYNC_PATIENCE, resolve));
    // The second round sends what enrichment wrote during the first.
    await Promise.race([wake().then(wake), deadline]);
  }
  return notebook.read(async (reader) => ({
    changes: await countUnsent(reader),
    scans: (await readScans(reader)).length,
  }));
}

/** Nobody waits for this: the device forgets its token whether or not the server hears of it. */
export function endSession(api: Api): void {
  api({ method: "POST", url: "/auth/sign-out" }).catch(() => {});
}

export function eraseAccount(api: Api): Promise<void> {
  return api({ method: "DELETE", url: "/account" });
}
