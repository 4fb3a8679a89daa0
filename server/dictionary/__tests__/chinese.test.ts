import { closeLanguageThreads } from "@/server/language/threads";

import { toneMarked } from "../chinese/pinyin";
import { lookUp } from "../look-up";

afterAll(closeLanguageThreads);

test.each([
  ["银行", "yínháng", /^bank/],
  ["銀行", "yínháng", /^bank/],
  ["东西", "dōngxi", /^thing/],
  ["都", "dōu", /^all/],
  ["长", "cháng", /^long/],
  ["了", "le", /completed action/],
  ["不是", "bùshì", /is not/],
  ["苹果", "píngguǒ", /^apple/],
  ["中国", "Zhōngguó", /^China/],
  ["一点儿", "yīdiǎnr", /^a bit/],
  ["穿", "chuān", /^to wear/],
  ["画蛇添足", "huàshétiānzú", /superfluous/],
])("%s leads with %s", async (term, reading, meaning) => {
  expect(await lookUp(term, "zh", "en")).toMatchObject({
    reading,
    meaning: expect.stringMatching(meaning),
    baseForm: null,
  });
});

test.each(["en", "ko"] as const)("行 offers both its readings (%s)", async (nativeLang) => {
  const entry = await lookUp("行", "zh", nativeLang);
  expect([...new Set(entry?.senses.map(({ reading }) => reading))]).toEqual(["xíng", "háng"]);
});

test.each([
  ["朋友", "noun"],
  ["喜欢", "verb"],
  ["漂亮", "adjective"],
  ["个", "measure word"],
])("%s is a %s", async (term, partOfSpeech) => {
  expect(await lookUp(term, "zh", "es")).toMatchObject({ partOfSpeech, meaning: null });
});

test("an ending or a doubling leads to the plain word", async () => {
  expect(await lookUp("老师们", "zh", "en")).toMatchObject({
    baseForm: "老师",
    meaning: "teacher",
  });
  expect(await lookUp("休息休息", "zh", "en")).toMatchObject({ baseForm: "休息" });
});

test.each([
  ["李小明", "Lǐ Xiǎomíng"],
  ["我喜欢猫", "wǒ xǐhuan māo"],
])("%s has no entry but is read %s", async (term, reading) => {
  expect(await lookUp(term, "zh", "en")).toMatchObject({ reading, meaning: null });
});

test.each(["地方", "会", "要", "里", "打", "北大"])(
  "the meanings of %s have no markup",
  async (term) => {
    const meanings = (await lookUp(term, "zh", "en"))?.senses.map(({ meaning }) => meaning);
    expect(meanings?.join()).not.toMatch(/[[\]|]|CL:|\bpr\.|bound form|variant of|\bsb\b/);
  }
);

test.each([
  ["nu:3 er2", "nǚ'ér"],
  ["liu2 xue2", "liúxué"],
  ["gui4 zhou1", "guìzhōu"],
  ["Mao2 Ze2 dong1", "Máo Zédōng"],
  ["ka3 la1 O K", "kǎlā OK"],
])("%s is written %s", (numbered, marked) => {
  expect(toneMarked(numbered)).toBe(marked);
});
