import { applyChanges, pullPosition } from "@/database/sync-inbox";
import type { Stamp } from "@/domain/records";
import { changedIds, type PullAnswer } from "@/domain/sync/wire";

import type { WorkerParts } from "../worker";
import type { PullProgress } from "./status";

/** A page and its cursor are saved together, so a pull that breaks off resumes where it was. */
export async function pullChanges(
  { notebook, api }: WorkerParts,
  report: (progress: PullProgress) => void
): Promise<void> {
  const start = await notebook.read(pullPosition.read);
  const fetchPage = (since?: Stamp) => api<PullAnswer>({ url: "/sync/pull", params: { since } });
  let done = 0;

  async function savePage(page: PullAnswer) {
    const hasPulled = Boolean(start?.hasPulled) || !page.hasMore;
    await notebook.write(async (transaction) => {
      await applyChanges(transaction, page);
      await pullPosition.write(transaction, { cursor: page.cursor, hasPulled });
    });
  }

  let page = await fetchPage(start?.cursor);
  while (page.hasMore) {
    done += changedIds(page).length;
    report({ done, total: done + page.remaining });
    [page] = await Promise.all([fetchPage(page.cursor), savePage(page)]);
  }
  if (page.cursor !== start?.cursor || !start.hasPulled) {
    await savePage(page);
  }
}
