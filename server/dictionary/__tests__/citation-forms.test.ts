import { closeLanguageThreads } from "@/server/language/threads";

import { lookUp } from "../look-up";

afterAll(closeLanguageThreads);

test.each([
  ["en", "an apple", "fruit"],
  ["en", "to borrow sth", "get temporarily"],
  ["es", "los zapatos", "shoe"],
  ["es", "el/la estudiante", "student"],
  ["es", "alto/a", "tall"],
  ["es", "profesor(a)", "teacher"],
  ["ja", "静か（な）", "quiet"],
  ["ja", "〜さん", "Mr"],
] as const)("the %s citation form %s resolves to its headword", async (lang, term, expected) => {
  expect((await lookUp(term, lang, "en"))?.meaning).toContain(expected);
});

test("an article selects the noun", async () => {
  expect((await lookUp("el recibo", "es", "en"))?.meaning).toContain("receipt");
});

test("the infinitive marker selects the verb", async () => {
  expect((await lookUp("to book", "en", "en"))?.partOfSpeech).toBe("verb");
});

test("the reading includes the article", async () => {
  expect((await lookUp("la mano", "es", "en"))?.reading).toBe("/la ˈmano/");
});

test("an object pronoun is not parsed as an article", async () => {
  expect((await lookUp("la veo", "es", "en"))?.meaning).toBeNull();
});

test("a phrase with its own entry keeps it", async () => {
  expect((await lookUp("un poco", "es", "en"))?.meaning).toContain("a little");
});
