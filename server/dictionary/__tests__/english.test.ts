import { closeLanguageThreads } from "@/server/language/threads";

import { isOrdinaryWord, lookUp } from "../look-up";

afterAll(closeLanguageThreads);

const sensesOf = async (term: string, nativeLang: "en" | "es" | "ko" = "en") =>
  (await lookUp(term, "en", nativeLang))?.senses ?? [];

test("an inflected word has its base form's entry and its own reading", async () => {
  expect(await lookUp("fled", "en", "en")).toMatchObject({
    baseForm: "flee",
    reading: "/flɛd/",
    partOfSpeech: "verb",
    meaning: "run away quickly",
  });
  expect(await lookUp("flee", "en", "en")).toMatchObject({ baseForm: null, reading: "/fliː/" });
});

test.each([
  ["children", "child"],
  ["hoping", "hope"],
  ["hopping", "hop"],
  ["happiest", "happy"],
  ["gave up", "give up"],
  ["mothers-in-law", "mother-in-law"],
  ["dog’s", "dog"],
  ["Walked", "walk"],
  ["news", null],
  ["boss", null],
  ["owner", null],
])("the base form of %s is %s", async (term, baseForm) => {
  expect(await lookUp(term, "en", "en")).toMatchObject({ baseForm });
});

test.each([
  ["or", "conjunction"],
  ["who", "pronoun"],
  ["WHO", "pronoun"],
  ["it", "pronoun"],
  ["he", "pronoun"],
  ["was", "verb"],
  ["in", "preposition"],
])("%s is a %s and never an abbreviation", async (term, partOfSpeech) => {
  expect(await sensesOf(term)).toMatchObject([{ partOfSpeech, meaning: expect.any(String) }]);
});

test.each([
  ["don’t", /do not/],
  ["We'll", /we will/],
  ["give up", /stop trying/],
  ["ice-cream", /frozen dessert/],
  ["café", /restaurant/],
  ["ﬁnal", /end/],
  ["colour", /visual attribute/],
  ["plant", /living organism/],
  ["turkey", /bird/],
  ["Turkey", /republic/],
  ["Book", /written work/],
  ["constructor", /construction/],
])("%s leads with its everyday sense", async (term, meaning) => {
  expect((await sensesOf(term))[0]?.meaning).toMatch(meaning);
});

test("broth is among the senses of stock, with an example of that sense", async () => {
  const broth = (await sensesOf("stock")).find(({ meaning }) => meaning?.includes("soups"));
  expect(broth?.examples).toEqual([expect.stringContaining("beef stock")]);
  expect((await sensesOf("stock", "es")).map(({ meaning }) => meaning).join()).toContain("caldo");
});

test("examples that only use a synonym are left out", async () => {
  const examples = (await sensesOf("big")).flatMap((sense) => sense.examples);
  expect(examples.length).toBeGreaterThan(3);
  expect(examples.filter((example) => !/big/i.test(example))).toEqual([]);
});

test.each([
  ["train", "tren"],
  ["fled", "huir"],
  ["sister", "hermana"],
  ["phone", "teléfono"],
  ["labs", "laboratorio"],
  ["March", "marzo"],
])("%s into Spanish leads with %s", async (term, meaning) => {
  expect((await sensesOf(term, "es"))[0]?.meaning?.split("; ")[0]).toBe(meaning);
});

test("a Korean speaker gets each reading and part of speech, but no meaning or examples", async () => {
  const bare = { baseForm: null, meaning: null, examples: [] };
  expect(await sensesOf("record", "ko")).toEqual([
    { ...bare, partOfSpeech: "noun", reading: "/ˈrɛkərd/" },
    { ...bare, partOfSpeech: "verb", reading: "/rəˈkɔːrd/" },
  ]);
});

test.each([
  ["understand", /comprehend/, "/ˌʌndərˈstænd/"],
  ["around", /every side/, "/əˈraʊnd/"],
  ["use", /put into service/, "/juːz/"],
  ["use", /act of using/, "/juːs/"],
  ["lead", /metallic/, "/lɛd/"],
  ["lead", /take somebody/, "/liːd/"],
  ["lives", /inhabitant/, "/lɪvz/"],
  ["lives", /being alive/, "/laɪvz/"],
  ["kayaked", /canoe/, "/ˈkaɪækt/"],
])("%s in the sense %s is read %s", async (term, meaning, reading) => {
  const senses = await sensesOf(term);
  expect(senses.find((sense) => meaning.test(sense.meaning ?? ""))?.reading).toBe(reading);
});

test.each([
  ["Road", true],
  ["fled", true],
  ["well-known", true],
  ["Don’t", true],
  ["London", false],
  ["reluc", false],
  ["wellknown", false],
])("%s is an ordinary word: %s", async (word, expected) => {
  expect(await isOrdinaryWord(word, "en")).toBe(expected);
});
