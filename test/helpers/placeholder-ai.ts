import { setTimeout as sleep } from "node:timers/promises";
import { createControlledAi, type ControlledAi } from "@/dev/ai/controlled";
import type { EnrichedItem, EnrichmentRequest } from "@/domain/enrichment-reply";

export interface PlaceholderAi extends ControlledAi {
  /** How many milliseconds each call takes. */
  delay: number;
  /** Replace it to give a malformed, partial or reordered reply. */
  reply: (requests: readonly EnrichmentRequest[]) => unknown;
  /** The batch of every call so far, failed and stalled ones included. */
  requests: EnrichmentRequest[][];
  /** The most calls that were ever in flight together. */
  mostAtOnce: number;
}

export function placeholderItem({ term }: { term: string }): EnrichedItem {
  return {
    term,
    reading: `reading of ${term}`,
    partOfSpeech: "noun",
    meaning: `meaning of ${term}`,
    examples: [`First example of ${term}.`, `Second example of ${term}.`],
  };
}

/** A model that fills every field of any term, asked for or not. */
export function createPlaceholderAi(): PlaceholderAi {
  let inFlight = 0;
  const controlled = createControlledAi("placeholder", async (requests, signal) => {
    await sleep(model.delay, undefined, { signal });
    return model.reply(requests);
  });
  const model: PlaceholderAi = {
    ...controlled,
    delay: 0,
    reply: (requests) => requests.map(placeholderItem),
    requests: [],
    mostAtOnce: 0,
    async enrich(requests, signal) {
      model.requests.push([...requests]);
      inFlight += 1;
      model.mostAtOnce = Math.max(model.mostAtOnce, inFlight);
      try {
        return await controlled.enrich(requests, signal);
      } finally {
        inFlight -= 1;
      }
    },
  };
  return model;
}
