import type { Notebook } from "@/database/notebook";

import type { Api } from "./api";
import type { EnrichmentPause } from "./enrichment/pause";
import { createEnrichmentWorker } from "./enrichment/worker";
import type { PhotoStore } from "./scan/photo";
import { createScanner, type Scanner } from "./scan/scanner";
import { INITIAL_SYNC_STATUS, type SyncStatus } from "./sync/status";
import { createSyncWorker } from "./sync/worker";
import type { Worker, WorkerParts } from "./worker";

/** What the background workers are up to. */
export interface WorkerStatus {
  enrichmentPause: EnrichmentPause | null;
  sync: SyncStatus;
}

export const INITIAL_WORKER_STATUS: WorkerStatus = {
  enrichmentPause: null,
  sync: INITIAL_SYNC_STATUS,
};

/** A signed-in account at work: its database, its API client, and all its workers as one. */
export interface Workspace extends Worker {
  notebook: Notebook;
  api: Api;
  scanner: Scanner;
}

export function createWorkspace(
  parts: WorkerParts & { photos: PhotoStore },
  report: (status: Partial<WorkerStatus>) => void
): Workspace {
  const scanner = createScanner(parts, parts.photos);
  const workers = [
    scanner,
    createEnrichmentWorker(parts, (enrichmentPause) => report({ enrichmentPause })),
    createSyncWorker(parts, (sync) => report({ sync })),
  ];
  return {
    notebook: parts.notebook,
    api: parts.api,
    scanner,
    async wake() {
      await Promise.all(workers.map((worker) => worker.wake()));
    },
    stop: () => workers.forEach((worker) => worker.stop()),
  };
}
