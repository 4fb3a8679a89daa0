import { INTERFACE_LANGUAGES, STUDY_LANGUAGES } from "../../languages";
import { splitAtMentions } from "../../mentions";
import type { Word } from "../../records";
import { markDeleted } from "../../stamps";
import { editWord } from "../../words";
import {
  chosenWords,
  defaultTerms,
  fillIn,
  printedWords,
  scanSample,
  wordsToTest,
} from "../lesson";

const NOW = Date.parse("2026-06-01T08:00:00Z");

const SCRIPTS = {
  en: /^[ -~]+$/,
  es: /^[\p{Script=Latin}\p{P} ]+$/u,
  zh: /^[\p{Script=Han}\p{P}]+$/u,
  ja: /^[\p{Script=Han}\u3041-\u30ff\p{P}]+$/u,
  ko: /^[\p{Script=Hangul}\p{P}~ ]+$/u,
};

const termsOf = (words: Word[]) => words.map(({ term }) => term);
const english = scanSample("en", NOW);

describe.each(STUDY_LANGUAGES)("the %s sample", (lang) => {
  const words = scanSample(lang, NOW);

  test("has an entry for each printed word, in page order", () => {
    expect(termsOf(words)).toEqual([...new Set(printedWords(lang).map(({ term }) => term))]);
  });

  test("starts with six words selected and some stop-words left out", () => {
    expect(defaultTerms(lang)).toHaveLength(6);
    expect(words.length).toBeGreaterThan(8);
  });

  test("gives each word a sentence that mentions it", () => {
    expect(words.filter((word) => splitAtMentions(word.sentence ?? "", word).length < 3)).toEqual(
      []
    );
  });

  test.each(INTERFACE_LANGUAGES)("has readings, and meanings written in %s", (nativeLang) => {
    for (const { term, reading, meaning } of words.map((word) => fillIn(word, nativeLang))) {
      expect(reading).toBeTruthy();
      expect(meaning).toMatch(SCRIPTS[nativeLang]);
      expect(nativeLang === lang && meaning === term).toBe(false);
    }
  });
});

test("chosen words keep page order, and no choice brings the defaults", () => {
  expect(termsOf(chosenWords(english, ["rain", "the"]))).toEqual(["the", "rain"]);
  expect(termsOf(chosenWords(english, []))).toEqual(defaultTerms("en"));
  expect(termsOf(chosenWords(english, ["brisa"]))).toEqual(defaultTerms("en"));
});

test("the test leaves out deleted words, unless that leaves none", () => {
  const words = chosenWords(english, ["dusk", "rain"]);
  const without = (...terms: string[]) =>
    words.map((word) => (terms.includes(word.term) ? markDeleted(word, NOW) : word));
  expect(termsOf(wordsToTest(without("dusk")))).toEqual(["rain"]);
  expect(termsOf(wordsToTest(without("dusk", "rain")))).toEqual(["dusk", "rain"]);
});

test("a corrected meaning outlasts a change of language", () => {
  const corrected = chosenWords(english, ["dusk"]).map((word) =>
    fillIn(editWord(word, { meaning: "twilight" }, NOW), "ko")
  );
  expect(corrected).toMatchObject([
    { meaning: "twilight", fieldSources: { meaning: "manual", reading: "dictionary" } },
  ]);
});

test("a language without samples gets the English meanings", () => {
  const words = chosenWords(scanSample("es", NOW), ["brisa"]);
  expect(words.map((word) => fillIn(word, "fr").meaning)).toEqual(["breeze"]);
});
