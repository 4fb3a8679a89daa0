import { readUser } from "@/database/account";
import { advanceWords, nextForDictionary } from "@/database/enrichment-queue";
import { idsOf } from "@/database/placement";
import { afterLookUp, isWaiting } from "@/domain/enrichment";
import type { MeaningLanguage } from "@/domain/languages";
import type { Word } from "@/domain/records";

import { isOutage, type Api } from "../api";
import { lookUp } from "../dictionary";
import { createLoop, type Worker, type WorkerParts } from "../worker";
import { DELAY_WHILE_UNREACHABLE, type ReportPause } from "./pause";

/** Null in an outage. A term that the server fails on has no entry, so it holds up no other. */
async function ask(api: Api, { id, term, lang }: Word, nativeLang: MeaningLanguage) {
  try {
    return { id, term, entry: await lookUp(api, { term, lang, nativeLang }) };
  } catch (error) {
    return isOutage(error) ? null : { id, term, entry: null };
  }
}

/** The queue's first step. It runs on its own, so that no word's entry waits for an AI batch. */
export function createDictionaryLane(parts: WorkerParts, report: ReportPause): Worker {
  const { notebook, api, clock, isOnline } = parts;

  return createLoop(clock, async () => {
    const words = isOnline() ? await notebook.read(nextForDictionary) : [];
    if (words.length === 0) {
      report(null);
      return null;
    }
    const { nativeLang } = await notebook.read(readUser);
    const answers = await Promise.all(words.map((word) => ask(api, word, nativeLang)));
    const received = answers.filter((answer) => answer !== null);
    await notebook.write((transaction) =>
      advanceWords(transaction, idsOf(received), (word) => {
        const answer = received.find(({ id, term }) => id === word.id && term === word.term);
        return answer && isWaiting(word) && !word.progress ? afterLookUp(word, answer.entry) : null;
      })
    );
    const isReachable = received.length === words.length;
    report(isReachable ? null : "unreachable");
    return isReachable ? 0 : DELAY_WHILE_UNREACHABLE;
  });
}
