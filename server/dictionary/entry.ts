import type { DictionaryEntry, Sense } from "@/domain/dictionary";
import type { MeaningLanguage } from "@/domain/languages";
import { TEXT_LIMITS } from "@/domain/limits";
import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { cutText, textLength } from "@/domain/text";

import { splitGlosses } from "./glosses";
import { distinctBy } from "./lists";

const MOST_SENSES = 12;

export interface Query {
  term: string;
  nativeLang: MeaningLanguage;
}

/** A sense as one language's data gives it, before it is fitted to a learner. */
export interface FoundSense {
  reading: string | null;
  partOfSpeech: PartOfSpeech | null;
  baseForm: string | null;
  meanings: Partial<Record<MeaningLanguage, string>>;
  examples?: string[];
}

/** What each language's `senses.ts` exports. The most likely sense comes first. */
export type FindSenses = (query: Query) => FoundSense[] | Promise<FoundSense[]>;

function forLearner(found: FoundSense, nativeLang: MeaningLanguage): Sense {
  const { reading, partOfSpeech, baseForm, meanings, examples = [] } = found;
  const meaning = meanings[nativeLang];
  return {
    baseForm,
    reading: reading && textLength(reading) <= TEXT_LIMITS.reading ? reading : null,
    partOfSpeech,
    meaning: meaning ? cutText(meaning, TEXT_LIMITS.meaning) : null,
    // Where the AI writes the meaning, the examples of a sense picked here might not match it.
    examples: meaning ? examples.filter((text) => textLength(text) <= TEXT_LIMITS.examples) : [],
  };
}

function formOf({ reading, partOfSpeech, baseForm }: Sense): string {
  return [reading, partOfSpeech, baseForm].join();
}

/** A sense whose leading gloss is already on offer adds nothing. */
function isRepeat(sense: Sense, earlier: Sense[]): boolean {
  const glossesOf = ({ meaning }: Sense) => splitGlosses(meaning ?? "");
  const [leading = ""] = glossesOf(sense);
  return earlier.some(
    (other) => other.reading === sense.reading && glossesOf(other).includes(leading)
  );
}

export function toEntry(found: FoundSense[], nativeLang: MeaningLanguage): DictionaryEntry | null {
  const all = found.map((sense) => forLearner(sense, nativeLang));
  const explained = all.filter((sense) => sense.meaning);
  const distinct =
    explained.length > 0
      ? explained.filter((sense, index) => !isRepeat(sense, explained.slice(0, index)))
      : distinctBy(all, formOf);
  // The many senses of one reading or part of speech must not crowd out another.
  const byPriority = new Set([...distinctBy(distinct, formOf), ...distinct]);
  const kept = [...byPriority].slice(0, MOST_SENSES);
  const senses = distinct.filter((sense) => kept.includes(sense));
  return senses[0] ? { ...senses[0], senses } : null;
}
