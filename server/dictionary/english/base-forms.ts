import lemmatise from "wink-lemmatizer";

import { openEverydaySenses } from "../everyday-senses";
import { sum } from "../lists";
import { timesCounted, WORD_CLASSES, wordNetSenses, type WordClass } from "./wordnet";

export const everydaySense = openEverydaySenses(__dirname);

const SHORT_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** The count, where many senses are also a sign of use and the everyday word class leads. */
export function likelyUses(lemma: string, wordClass: WordClass): number {
  const usesAs = (known: WordClass) =>
    timesCounted(lemma, known) + 0.2 * (1 + wordNetSenses(lemma, known).length);
  return everydaySense(lemma)?.kind === wordClass
    ? 2 * sum(WORD_CLASSES.map(usesAs))
    : usesAs(wordClass);
}

function baseOfWord(word: string, wordClass: WordClass): string {
  if (wordClass === "adverb") {
    return word;
  }
  if (wordClass === "noun") {
    const owner = word.replace(/'s?$/, "");
    return owner.endsWith("ss") ? owner : lemmatise.noun(owner);
  }
  const base = lemmatise[wordClass](word);
  const withE = `${base}e`;
  const mayHaveLostE =
    ["ed", "ing", "er", "est"].some((ending) => word === base + ending) &&
    wordNetSenses(withE, wordClass).length > 0;
  // The lemmatiser takes "hoping" for "hop", which would have doubled its last letter.
  const lostE =
    mayHaveLostE &&
    (SHORT_STEM.test(base) || timesCounted(withE, wordClass) > timesCounted(base, wordClass));
  return lostE ? withE : base;
}

/**
 * What a lower-case term may be an inflection of, in one word class. In a phrase it is the first
 * or the last word that inflects: "gave up", "mothers-in-law", "ice creams".
 */
export function baseForms(term: string, wordClass: WordClass): string[] {
  const bases = [/^[^ -]+/, /[^ -]+$/].map((word) =>
    term.replace(word, (found) => baseOfWord(found, wordClass))
  );
  return [...new Set(bases)].filter((base) => base !== term);
}

/** Roughly what share of a word's uses have this form: "building" is an eighth of "build". */
export function shareOfUses(term: string, lemma: string, wordClass: WordClass): number {
  if (term === lemma) {
    return wordClass === "verb" ? 0.6 : 1;
  }
  if (wordClass === "verb") {
    return /(s|ing)\b/.test(term) ? 0.12 : 0.25;
  }
  return wordClass === "noun" ? 0.3 : 0.03;
}
