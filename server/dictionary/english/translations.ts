import { rankBy } from "../lists";
import { openTable } from "../word-tables";
import { baseForms, shareOfUses, timesCounted } from "./base-forms";
import type { Usage } from "./heteronyms";
import { WORD_CLASSES, wordNetSenses, type WordClass } from "./wordnet";

const spanishFor = openTable("en-es");

const capitalised = (word: string) => word.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

function likelyUses(term: string, headword: string, wordClass?: WordClass): number {
  const lemma = headword.toLowerCase();
  if (!wordClass) {
    return 0.5;
  }
  const uses = timesCounted(lemma, wordClass) + 0.2 * (1 + wordNetSenses(lemma, wordClass).length);
  return uses * shareOfUses(term.toLowerCase(), lemma, wordClass);
}

function translationsOfLemma(term: string, lemma: string, readAsName: boolean) {
  const isOwnBase = lemma === term.toLowerCase();
  const headwords = new Set([lemma, capitalised(lemma), isOwnBase ? term : lemma]);
  return [...headwords].flatMap((headword) =>
    spanishFor(headword).flatMap(([partOfSpeech, meanings]) => {
      const wordClass = WORD_CLASSES.find((known) => known === partOfSpeech);
      const fit = readAsName === (headword !== lemma) ? 1 : 0.001;
      const uses = likelyUses(term, headword, wordClass) * fit;
      return meanings.map((es, place) => ({
        partOfSpeech,
        baseForm: isOwnBase ? null : headword,
        meanings: { es },
        weight: uses / (1 + place) ** 2,
      }));
    })
  );
}

/** The Spanish for a term. `readAsName` puts "Turkey" and "March" before "turkey" and "march". */
export function translations(term: string, readAsName: boolean): Usage[] {
  const word = term.toLowerCase();
  const inflected = WORD_CLASSES.flatMap((wordClass) =>
    baseForms(word, wordClass)
      .flatMap((lemma) => translationsOfLemma(term, lemma, readAsName))
      .filter(({ partOfSpeech }) => partOfSpeech === wordClass)
  );
  const all = [...translationsOfLemma(term, word, readAsName), ...inflected];
  return rankBy(all, ({ weight }) => weight);
}
