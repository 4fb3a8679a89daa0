import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { readSynset } from "@/server/dictionary/english/synsets";
import { asWordClass, WORD_CLASSES, wordNetSenses } from "@/server/dictionary/english/wordnet";
import { groupBy } from "@/server/dictionary/lists";

import type { Apertium } from "./apertium";
import type { WikDictEntry } from "./wikdict";

export function sensesAs(english: string, partOfSpeech: PartOfSpeech | null) {
  const wordClass = asWordClass(partOfSpeech);
  return wordClass ? wordNetSenses(english, wordClass) : [];
}

export function synonymsOf(english: string, partOfSpeech: PartOfSpeech | null): string[] {
  return [...new Set(sensesAs(english, partOfSpeech).flatMap((sense) => readSynset(sense).words))];
}

/** Gives "phone" the teléfono that WikDict has under "telephone" only, where Apertium agrees. */
export function borrowFromSynonyms(entries: WikDictEntry[], apertium: Apertium): WikDictEntry[] {
  const byHeadword = groupBy(entries, ({ headword }) => headword);
  const spanishOf = ({ senses }: WikDictEntry) => senses.flatMap(({ spanish }) => spanish);

  const unlisted = apertium.englishWords.flatMap((headword) =>
    WORD_CLASSES.filter(
      (wordClass) =>
        !byHeadword.get(headword)?.some(({ partOfSpeech }) => partOfSpeech === wordClass)
    ).map((partOfSpeech): WikDictEntry => ({ headword, partOfSpeech, senses: [] }))
  );

  return [...entries, ...unlisted].map((entry) => {
    const { headword: english, partOfSpeech, senses } = entry;
    const borrowed = synonymsOf(english, partOfSpeech)
      .flatMap((synonym) => byHeadword.get(synonym) ?? [])
      .filter((other) => other.partOfSpeech === partOfSpeech)
      .flatMap(spanishOf)
      .find((spanish) => apertium.agreement({ english, spanish, partOfSpeech }, "es") === 1);
    return borrowed && !spanishOf(entry).includes(borrowed)
      ? { ...entry, senses: [...senses, { spanish: [borrowed], definitions: [] }] }
      : entry;
  });
}
