import type { Worker, WorkerParts } from "../worker";
import { createAiLane } from "./ai-lane";
import { createDictionaryLane } from "./dictionary-lane";
import type { EnrichmentPause, ReportPause } from "./pause";

/** Fills in waiting words whenever there are any. */
export function createEnrichmentWorker(parts: WorkerParts, report: ReportPause): Worker {
  const pauses: (EnrichmentPause | null)[] = [];
  const lanes = [createDictionaryLane, createAiLane].map((createLane, index) =>
    createLane(parts, (pause) => {
      pauses[index] = pause;
      report(pauses.find(Boolean) ?? null);
    })
  );

  async function wake() {
    await Promise.all(lanes.map((lane) => lane.wake()));
  }

  const unsubscribe = parts.notebook.subscribe((topics) => {
    // Restoring a note or folder brings its waiting words back too.
    if (topics.includes("queue") || topics.includes("library")) {
      void wake();
    }
  });

  function stop() {
    unsubscribe();
    lanes.forEach((lane) => lane.stop());
  }

  return { wake, stop };
}
