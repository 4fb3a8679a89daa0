import { dictionary as englishLists } from "@zxcvbn-ts/language-en";
import { dictionary as spanishLists } from "@zxcvbn-ts/language-es-es";

import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { coreWord } from "@/server/dictionary/english/core-words";
import {
  asWordClass,
  timesCounted,
  WORD_CLASSES,
  wordNetSenses,
} from "@/server/dictionary/english/wordnet";
import { sum } from "@/server/dictionary/lists";

const UNLISTED = 0.3;

/** Uses per million words of film subtitles, estimated from the word's rank by Zipf's law. */
function frequenciesOf(ranked: string[]): (word: string) => number {
  const frequencies = new Map(ranked.map((word, rank) => [word, 400_000 / (rank + 10) ** 1.2]));
  return (word) => frequencies.get(word.toLowerCase()) ?? UNLISTED;
}

export const spanishFrequency = frequenciesOf(spanishLists["commonWords-es-es"]);
export const subtitleFrequency = frequenciesOf(englishLists["commonWords-en"]);

/** Roughly how often in a million words an English word is used as this part of speech. */
export function englishFrequency(word: string, partOfSpeech: PartOfSpeech | null): number {
  const wordClass = asWordClass(partOfSpeech);
  const weights = WORD_CLASSES.map(
    (known) => timesCounted(word, known) + 0.3 * wordNetSenses(word, known).length
  );
  const { senses: listed, hasOtherSenses } = coreWord(word) ?? {};
  if (listed && !(hasOtherSenses && wordClass)) {
    const isListedUse = listed.some((sense) => sense.partOfSpeech?.endsWith(partOfSpeech ?? ""));
    if (isListedUse || !wordClass) {
      return isListedUse ? subtitleFrequency(word) : UNLISTED;
    }
    return timesCounted(word, wordClass) + UNLISTED;
  }
  const weight = (wordClass ? weights[WORD_CLASSES.indexOf(wordClass)] : 1) || 0.05;
  const share = weight / Math.max(weight, sum(weights));
  return subtitleFrequency(word) * share + (wordClass ? 2 * timesCounted(word, wordClass) : 0);
}
