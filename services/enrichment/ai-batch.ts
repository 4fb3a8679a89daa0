import { readUser } from "@/database/account";
import { advanceWords } from "@/database/enrichment-queue";
import { idsOf } from "@/database/placement";
import { MINUTE } from "@/domain/clock";
import {
  afterAnswer,
  afterFailure,
  afterSilence,
  isWaiting,
  requestFor,
  type TrackedWord,
} from "@/domain/enrichment";
import { matchReply, type EnrichedItem, type EnrichmentRequest } from "@/domain/enrichment-reply";

import { errorCode, isOutage, type Api } from "../api";
import type { WorkerParts } from "../worker";

/** Long enough for the server to give up on one provider and hear from the other. */
const TIMEOUT = 2 * MINUTE;

/** The valid items of the reply. Throws when the words should wait rather than use up a retry. */
async function askAi(api: Api, items: EnrichmentRequest[]): Promise<EnrichedItem[] | "noAi"> {
  if (items.length === 0) {
    return [];
  }
  try {
    const request = { method: "POST", url: "/enrich", data: { items }, timeout: TIMEOUT };
    const reply = await api<{ items: unknown }>(request);
    return matchReply(items, reply.items).filter((item) => item !== undefined);
  } catch (error) {
    const code = errorCode(error);
    if (code === "ai_not_configured") {
      return "noAi";
    }
    if (isOutage(error) && code !== "ai_unavailable" && code !== "timeout") {
      throw error;
    }
    return [];
  }
}

/** Asks the AI about words with distinct terms, and saves what comes of it. */
export async function enrichBatch({ notebook, api }: WorkerParts, words: TrackedWord[]) {
  const { nativeLang } = await notebook.read(readUser);
  const hasGaps = (word: TrackedWord) => requestFor(word, nativeLang).missing.length > 0;
  const items = await askAi(
    api,
    words.filter(hasGaps).map((word) => requestFor(word, nativeLang))
  );

  // A word whose term or meaning changed in flight stays in the queue and is asked about afresh.
  function isAsAsked(word: TrackedWord) {
    const asked = words.find(({ id }) => id === word.id);
    return asked?.term === word.term && asked.meaning === word.meaning;
  }

  await notebook.write((transaction) =>
    advanceWords(transaction, idsOf(words), (word, now) => {
      if (!isWaiting(word) || !word.progress || !isAsAsked(word)) {
        return null;
      }
      if (items === "noAi" || !hasGaps(word)) {
        return afterSilence(word, items === "noAi" ? "notConfigured" : "nothingToAdd");
      }
      const item = items.find(({ term }) => term === word.term);
      return item ? afterAnswer(word, item) : afterFailure(word, now);
    })
  );
}
