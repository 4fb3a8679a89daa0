import { applyChanges } from "@/database/sync-inbox";
import { listUnsent, markSent, markWanted, readBatch } from "@/database/sync-outbox";
import { LIMITS } from "@/domain/limits";
import { changedIds, type PushAnswer } from "@/domain/sync/wire";

import type { WorkerParts } from "../worker";

async function pushBatch({ notebook, api }: WorkerParts, ids: string[]): Promise<number> {
  const { records, counters } = await notebook.read((reader) => readBatch(reader, ids));
  const answer = await api<PushAnswer>({ method: "POST", url: "/sync/push", data: records });

  const confirmed = new Set<string | null>(changedIds(answer));
  // The server's copy of a rejected record is in the answer if another record's push changed it.
  answer.rejected.forEach(({ id }) => confirmed.delete(id));
  const sent = counters.filter(([id]) => confirmed.has(id));
  await notebook.write(async (transaction) => {
    await markSent(transaction, sent);
    await markWanted(transaction, answer.wanted);
    await applyChanges(transaction, answer);
  });
  return counters.length - sent.length;
}

/** Sends each unsent record once. Returns how many the server rejected. */
export async function pushChanges(parts: WorkerParts): Promise<number> {
  const ids = await parts.notebook.read(listUnsent);
  let rejected = 0;
  for (let start = 0; start < ids.length; start += LIMITS.recordsPerPush) {
    rejected += await pushBatch(parts, ids.slice(start, start + LIMITS.recordsPerPush));
  }
  return rejected;
}
