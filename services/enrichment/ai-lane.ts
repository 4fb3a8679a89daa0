import { nextForAi, nextRetryAt } from "@/database/enrichment-queue";
import { idsOf } from "@/database/placement";
import { HOUR } from "@/domain/clock";
import type { TrackedWord } from "@/domain/enrichment";
import { identityKey } from "@/domain/word-identity";

import { RequestError } from "../api";
import { createLoop, type Worker, type WorkerParts } from "../worker";
import { enrichBatch } from "./ai-batch";
import { DELAY_WHILE_UNREACHABLE, type EnrichmentPause, type ReportPause } from "./pause";

const BATCHES_IN_FLIGHT = 2;

/** Replies are matched by term, so a term that two notes have goes in two batches. */
function withDistinctTerms(words: TrackedWord[]): TrackedWord[] {
  const keys = words.map(({ term }) => identityKey({ term, lang: "en" }));
  return words.filter((_word, index) => keys.indexOf(keys[index] ?? "") === index);
}

/** The queue's second step: the AI fills what the dictionary left empty. */
export function createAiLane(parts: WorkerParts, report: ReportPause): Worker {
  const { notebook, clock, isOnline } = parts;
  const inFlight = new Set<TrackedWord[]>();
  let pause: { reason: EnrichmentPause; until: number } | null = null;

  async function send(batch: TrackedWord[]) {
    inFlight.add(batch);
    try {
      await enrichBatch(parts, batch);
      pause = pause && pause.until > clock.now() ? pause : null;
    } catch (error) {
      pause =
        error instanceof RequestError && error.code === "enrich_limit"
          ? { reason: "dailyLimit", until: clock.now() + (error.retryAfter ?? HOUR) }
          : { reason: "unreachable", until: clock.now() + DELAY_WHILE_UNREACHABLE };
    }
    report(pause?.reason ?? null);
    inFlight.delete(batch);
    void loop.wake();
  }

  const loop = createLoop(clock, async () => {
    if (!isOnline() || inFlight.size >= BATCHES_IN_FLIGHT) {
      return null;
    }
    if (pause && pause.until > clock.now()) {
      return pause.until - clock.now();
    }
    const busyIds = idsOf([...inFlight].flat());
    const due = await notebook.read((reader) => nextForAi(reader, busyIds, clock.now()));
    if (due.length > 0) {
      void send(withDistinctTerms(due));
      return 0;
    }
    const retryAt = await notebook.read((reader) => nextRetryAt(reader, busyIds));
    return retryAt === null ? null : Math.max(0, retryAt - clock.now());
  });

  return loop;
}
