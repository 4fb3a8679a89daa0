import { openCoreWords } from "../core-words";
import type { FoundSense } from "../entry";
import { preferring, rankBy } from "../lists";
import { openTable } from "../word-tables";
import { baseForms, type BaseForm, type Inflection } from "./base-forms";
import type { SpellingList } from "./spelling-list";

const englishFor = openTable("es-en");
export const coreWord = openCoreWords(__dirname);

/** The least that a core word is used, per million words. */
const CORE_FREQUENCY = 100;

/** Which words inflect in each way, and roughly what share of a word's uses one such form has. */
const INFLECTIONS: Record<Inflection, { of: RegExp; share: number }> = {
  none: { of: /^/, share: 1 },
  plural: { of: /(?<!proper )noun|adjective|numeral|determiner/, share: 0.3 },
  agreement: { of: /adjective|determiner|pronoun/, share: 0.2 },
  feminine: { of: /^(masculine )?noun/, share: 0.02 },
  guessed: { of: /(?<!proper )noun|adjective|adverb|determiner/, share: 0.01 },
  conjugated: { of: /^verb/, share: 0.03 },
  command: { of: /^verb/, share: 0.0005 },
};
/** The forms of "quedar" are also those of "quedarse", but less often. */
const REFLEXIVE_SHARE = 0.1;
/** A reading this much rarer than the likeliest is not worth offering. */
const NEGLIGIBLE = 0.003;

function readingsOf(list: SpellingList, term: string) {
  const word = term.toLowerCase();
  const capitalised = word.charAt(0).toUpperCase() + word.slice(1);
  const own = [...new Set([term, word, capitalised])].map((lemma) => ({
    lemma,
    inflection: "none" as const,
    share: 1,
  }));

  // In a phrase it is the first word that inflects: "echo de menos".
  const [first = ""] = word.split(" ");
  const rest = word.slice(first.length);
  const forms: BaseForm[] = [{ lemma: first, inflection: "conjugated" }, ...baseForms(list, first)];
  const inflected = forms.flatMap(({ lemma, inflection }) => {
    const { of, share } = INFLECTIONS[inflection];
    const isToOneself = inflection === "command" && /[ts]e$/.test(first);
    const reflexive = {
      lemma: `${lemma}se${rest}`,
      inflection,
      share: isToOneself ? share / REFLEXIVE_SHARE : share * REFLEXIVE_SHARE,
    };
    return [{ lemma: lemma + rest, inflection, share }, ...(of.test("verb") ? [reflexive] : [])];
  });
  return [...own, ...inflected.filter(({ lemma }) => lemma !== word)];
}

/** A lemma's rows. Its core senses stand in for the table's, so that its forms get them too. */
function rowsOf(lemma: string) {
  const rows = englishFor(lemma).map(([partOfSpeech, frequency, meanings]) => ({
    partOfSpeech,
    frequency,
    meanings,
  }));
  const core = lemma === lemma.toLowerCase() ? coreWord(lemma) : undefined;
  const frequency = Math.max(CORE_FREQUENCY, ...rows.map((row) => row.frequency));
  const coreRows = (core?.senses ?? [])
    .filter(({ baseForm }) => baseForm === null)
    .map(({ partOfSpeech, meanings }, place) => ({
      partOfSpeech,
      frequency: frequency / (1 + place),
      meanings: [meanings.en],
    }));
  return core?.hasOtherSenses === false ? coreRows : [...coreRows, ...rows];
}

/** The English for a term and for the words that it may be a form of, the likeliest first. */
export function translations(list: SpellingList, term: string): Omit<FoundSense, "reading">[] {
  const rows = readingsOf(list, term).flatMap(({ lemma, inflection, share }) =>
    rowsOf(lemma)
      .filter(({ partOfSpeech }) => INFLECTIONS[inflection].of.test(partOfSpeech ?? ""))
      .map((row) => ({ ...row, lemma, inflection, weight: row.frequency * share }))
  );
  // Last resorts: a name for a word in lower case, a guessed diminutive, "brother" for hermana.
  const hasOwnNoun = rows.some(
    (row) => /\bnoun/.test(row.partOfSpeech ?? "") && /none|plural/.test(row.inflection)
  );
  const direct = preferring(
    rows,
    (row) =>
      (row.lemma === term || row.lemma === row.lemma.toLowerCase()) &&
      row.inflection !== "guessed" &&
      !(row.inflection === "feminine" && hasOwnNoun)
  );

  const ranked = rankBy(direct, ({ weight }) => weight);
  const asWritten = ranked.find(({ lemma }) => lemma === term);
  const senses = ranked
    .filter((row) => row === asWritten || row.weight >= (ranked[0]?.weight ?? 0) * NEGLIGIBLE)
    .flatMap(({ lemma, inflection, partOfSpeech, meanings, weight }) =>
      meanings.map((en, place) => ({
        partOfSpeech: inflection === "feminine" ? ("feminine noun" as const) : partOfSpeech,
        baseForm: inflection === "none" ? null : lemma,
        meanings: { en },
        weight: weight / (1 + place) ** 2,
      }))
    );
  return rankBy(senses, ({ weight }) => weight);
}
