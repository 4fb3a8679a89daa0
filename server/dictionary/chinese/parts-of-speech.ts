import type { PartOfSpeech } from "@/domain/parts-of-speech";

import { coreWord } from "../english/core-words";
import { timesCounted, WORD_CLASSES, wordNetSenses } from "../english/wordnet";
import { splitGlosses, withoutAsides } from "../glosses";
import { preferring } from "../lists";

// jieba's verbs show in the wording anyway, and its names (nr, ns) include many ordinary words.
// prettier-ignore
const TAG_LABELS: Record<string, PartOfSpeech> = {
  n: "noun", vn: "noun", nz: "noun", t: "noun", s: "noun", a: "adjective", ad: "adjective",
  z: "adjective", d: "adverb", r: "pronoun", p: "preposition", c: "conjunction", m: "numeral",
  e: "interjection", y: "particle", i: "phrase", l: "phrase",
};

/** What an English gloss can be. It is no verb, or it would start with "to". */
function labelsOf(gloss: string): (PartOfSpeech | null)[] {
  const { senses = [], hasOtherSenses = true } = coreWord(gloss) ?? {};
  const classes = WORD_CLASSES.filter(
    (wordClass) =>
      hasOtherSenses && wordClass !== "verb" && wordNetSenses(gloss, wordClass).length > 0
  );
  return [
    ...senses.map(({ partOfSpeech }) => partOfSpeech).filter((label) => label !== "verb"),
    ...preferring(classes, (wordClass) => timesCounted(gloss, wordClass) > 0),
  ];
}

/** CC-CEDICT has no parts of speech. Its English glosses narrow them down, and jieba's tag picks. */
export function likelyPartOfSpeech(meaning: string, tag: string): PartOfSpeech | null {
  const [first, ...others] = splitGlosses(withoutAsides(meaning, () => true))
    .map(labelsOf)
    .filter((labels) => labels.length > 0);
  const tagged = TAG_LABELS[tag] ?? null;
  const possible = new Set(
    first?.filter((label) => others.every((labels) => labels.includes(label)))
  );
  if (
    tagged &&
    (first ? possible.has(tagged) || (possible.size === 0 && first.includes(tagged)) : tag !== "m")
  ) {
    return tagged;
  }
  const [only = null, another] = possible;
  return another ? null : only;
}
