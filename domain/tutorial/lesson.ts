import type { TrackedWord } from "../enrichment";
import { pickFields, uneditedFields, writeEntry } from "../entry";
import {
  firstSupported,
  INTERFACE_LANGUAGES,
  usesLatinScript,
  type MeaningLanguage,
  type StudyLanguage,
} from "../languages";
import type { Word } from "../records";
import { isStopWord } from "../stop-words";
import { createWord } from "../words";
import { en } from "./samples/en";
import { es } from "./samples/es";
import { ja } from "./samples/ja";
import { zh } from "./samples/zh";

export const TUTORIAL_CARDS = ["scan", "notes", "hide", "test"] as const;
export type TutorialCard = (typeof TUTORIAL_CARDS)[number];

export const SAMPLES = { en, es, zh, ja };

/** Each word of the opening as it is printed, with the term that a scan makes of it. */
export function printedWords(lang: StudyLanguage) {
  return SAMPLES[lang].opening
    .split(" ")
    .map((printed) => ({ printed, term: printed.replace(/\p{P}/gu, "").toLowerCase() }));
}

/** Every word of the opening, as a scan leaves it: pending, and with its sentence. */
export function scanSample(lang: StudyLanguage, now: number): Word[] {
  const { opening, entries } = SAMPLES[lang];
  const sentence = usesLatinScript(lang) ? opening : opening.replaceAll(" ", "");
  return Object.keys(entries).map((term) =>
    createWord(term, "sample", { term, lang, scanned: { sentence, source: "dictionary" } }, now)
  );
}

export function defaultTerms(lang: StudyLanguage): string[] {
  return Object.keys(SAMPLES[lang].entries).filter((term) => !isStopWord(term, lang));
}

/** The words that land in the note: those chosen, or all but the stop-words if none were. */
export function chosenWords(words: Word[], selected: string[]): Word[] {
  const chosen = words.filter(({ term }) => selected.includes(term));
  return chosen.length > 0 ? chosen : words.filter(({ term, lang }) => !isStopWord(term, lang));
}

/** Deleting every word must not leave the test with nothing to ask. */
export function wordsToTest(chosen: Word[]): Word[] {
  const kept = chosen.filter((word) => !word.deleted);
  return kept.length > 0 ? kept : chosen;
}

/** Samples have meanings in the interface languages. Other learners see the English ones. */
export function sampleLanguage(nativeLang: MeaningLanguage) {
  return firstSupported([nativeLang], INTERFACE_LANGUAGES);
}

/** Gives a word its sample entry, around whatever the learner has typed. */
export function fillIn(word: Word, nativeLang: MeaningLanguage): TrackedWord {
  const [reading, partOfSpeech, ...meanings] = SAMPLES[word.lang].entries[word.term] ?? [];
  const meaning = meanings[INTERFACE_LANGUAGES.indexOf(sampleLanguage(nativeLang))];
  const entry = pickFields({ reading, partOfSpeech, meaning, examples: [] }, uneditedFields(word));
  return { ...writeEntry(word, entry, "dictionary"), enrichState: "done", progress: null };
}
