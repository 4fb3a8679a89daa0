import { toHiragana } from "@/domain/search";
import { analyse } from "@/server/language/japanese-analyser";
import { isKana } from "@/server/language/kana";

import type { FoundSense, Query } from "../entry";
import { leadWith, openEverydaySenses } from "../everyday-senses";
import { preferring, rankBy } from "../lists";
import { openTable } from "../word-tables";
import { baseForms, conjugatesAs, readingOfForm } from "./base-forms";

const rowsOf = openTable("ja-en");
const headwordsRead = openTable("ja-kana");
const everydaySense = openEverydaySenses(__dirname);

// On the scale of the tables' commonness, where EDICT's mark of a common word is worth 40.
const INFLECTION_PENALTY = 15;
const LATER_SENSE_PENALTY = 22;
const NEGLIGIBLE = 45;

// The four everyday kanji whose official shapes EDICT's character set lacks.
const EDICT_SHAPES: Record<string, string> = { 𠮟: "叱", 剝: "剥", 塡: "填", 頰: "頬" };

function entriesOf(headword: string) {
  return rowsOf(headword).map(([reading, commonness, conjugations, ...senses]) => ({
    reading: reading || headword,
    commonness,
    conjugations: conjugations.split(" "),
    senses,
  }));
}

/** The entries of a word as it is written, which may be a kana spelling of one that has kanji. */
function entriesSpelled(word: string) {
  if (!isKana(word)) {
    return entriesOf(word);
  }
  const sound = toHiragana(word);
  const sameSound = headwordsRead(sound).flatMap(([headword, commonness]) =>
    entriesOf(headword)
      .filter(({ reading }) => toHiragana(reading) === sound)
      .map((entry) => ({ ...entry, commonness }))
  );
  const all = [...[...new Set([word, sound])].flatMap(entriesOf), ...sameSound];
  const asSpelled = preferring(all, ({ reading }) => reading === word);
  // Rare words are written with their kanji, so beside a common one they are not meant.
  return preferring(asSpelled, ({ commonness }) => commonness > 0).map((entry) => ({
    ...entry,
    reading: word,
  }));
}

function inflectedEntries(term: string) {
  return baseForms(term).flatMap((base) =>
    entriesSpelled(base.word)
      .filter((entry) => conjugatesAs(entry, base, term))
      .map((entry) => {
        const label = base.conjugation.startsWith("adj") ? "adjective" : "verb";
        return {
          isBare: base.isBare,
          baseForm: base.word,
          reading: readingOfForm(term, base, entry.reading),
          commonness: entry.commonness - INFLECTION_PENALTY,
          senses: preferring(entry.senses, ([partOfSpeech]) => partOfSpeech === label).map(
            ([, meaning]) => [label, meaning] as const
          ),
        };
      })
  );
}

/** A name or a compound that has no entry can still be read. */
async function readingOnly(term: string): Promise<FoundSense[]> {
  const morphemes = /\p{Script=Han}/u.test(term) ? await analyse(term) : [];
  const sounds = morphemes.map(({ text, reading }) => (isKana(text) ? text : reading));
  return sounds.length > 0 && sounds.every(Boolean)
    ? [{ reading: sounds.join(""), partOfSpeech: null, baseForm: null, meanings: {} }]
    : [];
}

export async function findSenses(query: Query): Promise<FoundSense[]> {
  const term = query.term
    .replaceAll(" ", "")
    .replace(/./gu, (kanji) => EDICT_SHAPES[kanji] ?? kanji);
  const own = entriesSpelled(term).map((entry) => ({ ...entry, baseForm: null }));
  const inflected = inflectedEntries(term);
  const highest = Math.max(...[...own, ...inflected].map(({ commonness }) => commonness));
  const likely = inflected.filter(({ isBare, commonness }) =>
    isBare
      ? own.every((entry) => entry.commonness + INFLECTION_PENALTY < commonness)
      : commonness > highest - NEGLIGIBLE
  );

  const senses = [...own, ...likely].flatMap((entry) =>
    entry.senses.map(([partOfSpeech, en], place) => ({
      reading: entry.reading,
      baseForm: entry.baseForm,
      partOfSpeech,
      meanings: { en },
      weight: entry.commonness - LATER_SENSE_PENALTY * Math.sqrt(place),
    }))
  );
  return senses.length > 0
    ? leadWith(
        everydaySense(term),
        rankBy(senses, ({ weight }) => weight)
      )
    : readingOnly(term);
}
