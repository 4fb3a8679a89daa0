import type { PartOfSpeech } from "@/domain/parts-of-speech";

import type { FoundSense, Query } from "../entry";
import { openFunctionWords } from "../function-words";
import { preferring, rankBy } from "../lists";
import { openTable } from "../word-tables";
import { baseForms, type BaseForm, type Inflection } from "./base-forms";
import { pronounce } from "./pronunciation";
import { loadSpellingList, type SpellingList } from "./spelling-list";

const englishFor = openTable("es-en");
const functionWord = openFunctionWords(__dirname);

/** Which words inflect in each way, and roughly what share of a word's uses one such form has. */
const INFLECTIONS: Record<Inflection, { of: RegExp; share: number }> = {
  none: { of: /^/, share: 1 },
  plural: { of: /(?<!proper )noun|adjective|numeral|determiner/, share: 0.3 },
  feminine: { of: /adjective|numeral|determiner|^(masculine )?noun/, share: 0.15 },
  degree: { of: /(?<!proper )noun|adjective|adverb/, share: 0.01 },
  conjugated: { of: /^verb/, share: 0.03 },
};

/** A reading this much rarer than the likeliest is not worth offering. */
const NEGLIGIBLE = 0.002;

function readingsOf(list: SpellingList, term: string): BaseForm[] {
  const word = term.toLowerCase();
  const capitalised = word.charAt(0).toUpperCase() + word.slice(1);
  const own = [...new Set([term, word, capitalised])].map((lemma): BaseForm => ({
    lemma,
    inflection: "none",
  }));
  // In a phrase it is the first word that inflects: "echo de menos".
  const [first = "", ...rest] = word.split(" ");
  const infinitive: BaseForm[] = /[aeií]r$/.test(first)
    ? [{ lemma: `${first}se`, inflection: "conjugated" }]
    : [];
  const inflected = [
    ...infinitive,
    ...baseForms(list, first).flatMap((form) =>
      form.inflection === "conjugated" ? [form, { ...form, lemma: `${form.lemma}se` }] : [form]
    ),
  ].map((form) => ({ ...form, lemma: [form.lemma, ...rest].join(" ") }));
  return [...own, ...inflected];
}

function translations(list: SpellingList, term: string) {
  const word = term.toLowerCase();
  const rows = readingsOf(list, term).flatMap(({ lemma, inflection }) =>
    englishFor(lemma)
      .filter(([partOfSpeech]) => INFLECTIONS[inflection].of.test(partOfSpeech ?? ""))
      .map(([partOfSpeech, frequency, meanings]) => ({
        lemma,
        inflection,
        partOfSpeech,
        meanings,
        weight: frequency * INFLECTIONS[inflection].share,
      }))
  );
  // A name for a word in lower case, or a guessed diminutive, is a last resort.
  const direct = preferring(
    preferring(rows, ({ lemma }) => lemma === term || lemma === lemma.toLowerCase()),
    ({ inflection, lemma }) => inflection !== "degree" || lemma === rows[0]?.lemma
  );
  const highest = Math.max(...direct.map(({ weight }) => weight));
  const senses = direct
    .filter(({ lemma, weight }) => lemma === term || weight >= highest * NEGLIGIBLE)
    .flatMap(({ lemma, partOfSpeech, meanings, weight }) =>
      meanings.map((en, place) => ({
        partOfSpeech,
        baseForm: lemma.toLowerCase() === word ? null : lemma,
        meanings: { en },
        weight: weight / (1 + place) ** 2,
      }))
    );
  return rankBy(senses, ({ weight }) => weight);
}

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
    .filter(({ lemma, inflection }) => inflection !== "degree" && list.flagsOf(lemma) !== undefined)
    .map(({ lemma, inflection }) => sense(inflection === "conjugated" ? "verb" : null, lemma));
}

function isKnown(list: SpellingList, word: string): boolean {
  return (
    functionWord(word) !== undefined ||
    untranslated(list, word).length > 0 ||
    translations(list, word).some(({ partOfSpeech }) => partOfSpeech !== "proper noun")
  );
}

export async function findSenses({ term }: Query): Promise<FoundSense[]> {
  const list = await loadSpellingList();
  const { senses = [], hasOtherSenses = true } = functionWord(term) ?? {};
  const found = hasOtherSenses ? [...senses, ...translations(list, term)] : senses;
  const reading = pronounce(term.toLowerCase());
  return (found.length > 0 ? found : untranslated(list, term)).map((sense) => ({
    ...sense,
    reading,
  }));
}

export async function isOrdinary(word: string): Promise<boolean> {
  return isKnown(await loadSpellingList(), word);
}
