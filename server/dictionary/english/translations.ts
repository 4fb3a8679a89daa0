import { rankBy } from "../lists";
import { openTable } from "../word-tables";
import { baseForms, likelyUses, shareOfUses } from "./base-forms";
import { closeSynonyms, readsAsName } from "./definitions";
import type { Usage } from "./heteronyms";
import { asWordClass, WORD_CLASSES } from "./wordnet";

const spanishFor = openTable("en-es");

const capitalised = (word: string) => word.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

function translationsOfLemma(term: string, lemma: string, readAsName: boolean) {
  const isOwnBase = lemma === term.toLowerCase();
  const headwords = new Set([lemma, capitalised(lemma), isOwnBase ? term : lemma]);
  return [...headwords].flatMap((headword) =>
    spanishFor(headword).flatMap(([partOfSpeech, meanings]) => {
      // WordNet counts proper nouns as nouns, so "March" would otherwise lose to "march".
      const isProperNoun = readAsName && partOfSpeech === "proper noun";
      const wordClass = isProperNoun ? "noun" : asWordClass(partOfSpeech);
      const fit = readAsName === (headword !== lemma) ? 1 : 0.001;
      const uses = wordClass
        ? likelyUses(lemma, wordClass) * shareOfUses(term.toLowerCase(), lemma, wordClass)
        : 0.5;
      return meanings.map((es, index) => ({
        partOfSpeech,
        baseForm: isOwnBase ? null : headword,
        meanings: { es },
        weight: (uses * fit) / (1 + index) ** 2,
      }));
    })
  );
}

/** The Spanish for a term and for the words that it may be a form of, the likeliest first. */
export function translations(term: string): Usage[] {
  const word = term.toLowerCase();
  const readAsName = readsAsName(term);
  const inflected = WORD_CLASSES.flatMap((wordClass) =>
    baseForms(word, wordClass)
      .flatMap((lemma) => translationsOfLemma(term, lemma, readAsName))
      .filter(
        ({ partOfSpeech }) => (partOfSpeech === "numeral" ? "noun" : partOfSpeech) === wordClass
      )
  );
  const all = [...translationsOfLemma(term, word, readAsName), ...inflected];
  return rankBy(all, ({ weight }) => weight);
}

export function translationsOfSynonyms(term: string): Usage[] {
  return closeSynonyms(term).flatMap(({ word, wordClass, baseForm }) =>
    spanishFor(word)
      .filter(([partOfSpeech]) => partOfSpeech === wordClass)
      .map(([partOfSpeech, [es]]) => ({ partOfSpeech, baseForm, meanings: { es } }))
  );
}
