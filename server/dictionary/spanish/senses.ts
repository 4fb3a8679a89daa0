import type { PartOfSpeech } from "@/domain/parts-of-speech";

import type { FoundSense, Query } from "../entry";
import { baseForms } from "./base-forms";
import { pronounce } from "./pronunciation";
import { loadSpellingList, type SpellingList } from "./spelling-list";
import { coreWord, translations } from "./translations";

/** What the spelling list alone can tell of a word that has no translation. */
function untranslated(list: SpellingList, term: string): Omit<FoundSense, "reading">[] {
  const word = term.toLowerCase();
  const sense = (partOfSpeech: PartOfSpeech | null, baseForm: string | null) => ({
    partOfSpeech,
    baseForm,
    meanings: {},
  });
  if (/.{4}mente$/.test(word)) {
    return [sense("adverb", null)];
  }
  if ([term, word].some((spelling) => list.flagsOf(spelling) !== undefined)) {
    return [sense(null, null)];
  }
  if (word.includes(" ")) {
    return word.split(" ").every((part) => isKnown(list, part)) ? [sense("phrase", null)] : [];
  }
  return baseForms(list, word)
    .filter(
      ({ lemma, inflection }) =>
        !/guessed|agreement/.test(inflection) && list.flagsOf(lemma) !== undefined
    )
    .map(({ lemma, inflection }) =>
      sense(/conjugated|command/.test(inflection) ? "verb" : null, lemma)
    );
}

function isKnown(list: SpellingList, word: string): boolean {
  return (
    coreWord(word) !== undefined ||
    untranslated(list, word).length > 0 ||
    translations(list, word).some(({ partOfSpeech }) => partOfSpeech !== "proper noun")
  );
}

function sensesAsSpelled(list: SpellingList, term: string): FoundSense[] {
  const { senses = [], hasOtherSenses = true } = coreWord(term) ?? {};
  const found = hasOtherSenses ? [...senses, ...translations(list, term)] : senses;
  const reading = pronounce(term.toLowerCase());
  return (found.length > 0 ? found : untranslated(list, term)).map((sense) => ({
    ...sense,
    reading,
  }));
}

/** What a learner without a Spanish keyboard may have meant: "árbol" by "arbol". */
function withOneAccent(term: string): string[] {
  return Array.from(term.matchAll(/[aeioun]/g), ({ 0: letter, index }) => {
    const accent = letter === "n" ? "\u0303" : "\u0301";
    return (term.slice(0, index + 1) + accent + term.slice(index + 1)).normalize("NFC");
  });
}

export async function findSenses({ term }: Query): Promise<FoundSense[]> {
  const list = await loadSpellingList();
  const senses = sensesAsSpelled(list, term);
  if (senses.length > 0) {
    return senses;
  }
  return withOneAccent(term).flatMap((spelling) =>
    sensesAsSpelled(list, spelling)
      .filter(({ meanings }) => meanings.en)
      .map((sense) => ({ ...sense, baseForm: sense.baseForm ?? spelling }))
  );
}

export async function isOrdinary(word: string): Promise<boolean> {
  return isKnown(await loadSpellingList(), word);
}
