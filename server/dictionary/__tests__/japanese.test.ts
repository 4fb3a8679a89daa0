import { closeLanguageThreads } from "@/server/language/threads";

import { lookUp } from "../look-up";

afterAll(closeLanguageThreads);

test.each([
  ["上手", "じょうず", /^skillful/],
  ["する", "する", /^to do/],
  ["できる", "できる", /^to be able/],
  ["人", "ひと", /^person/],
  ["ねこ", "ねこ", /^cat$/],
  ["ネコ", "ネコ", /^cat$/],
  ["ｶﾒﾗ", "カメラ", /^camera/],
  ["コーヒー", "コーヒー", /^coffee$/],
  ["は", "は", /topic/],
  ["𠮟る", "しかる", /^to scold/],
])("%s leads with its everyday sense, read %s", async (term, reading, meaning) => {
  expect(await lookUp(term, "ja", "en")).toMatchObject({
    reading,
    meaning: expect.stringMatching(meaning),
    baseForm: null,
  });
});

test.each([
  ["食べました", "食べる", "たべました", /^to eat/],
  ["たべました", "たべる", "たべました", /^to eat/],
  ["食べさせられなかった", "食べる", "たべさせられなかった", /^to eat/],
  ["読んでいます", "読む", "よんでいます", /^to read/],
  ["来ない", "来る", "こない", /^to come/],
  ["来ました", "来る", "きました", /^to come/],
  ["勉強しました", "勉強", "べんきょうしました", /^study/],
  ["高くなかった", "高い", "たかくなかった", /^high/],
  ["静かな", "静か", "しずかな", /^quiet/],
])("%s is a form of %s, read %s", async (term, baseForm, reading, meaning) => {
  expect(await lookUp(term, "ja", "en")).toMatchObject({
    baseForm,
    reading,
    meaning: expect.stringMatching(meaning),
  });
});

test.each([
  ["辛い", ["からい", "つらい"]],
  ["辛かった", ["からかった", "つらかった"]],
  ["行った", ["いった", "おこなった"]],
])("%s offers each of its readings, whatever the native language", async (term, readings) => {
  const entry = await lookUp(term, "ja", "ko");
  expect(entry?.senses.map(({ reading }) => reading)).toEqual(expect.arrayContaining(readings));
});

test("a name with no entry still gets a reading", async () => {
  expect(await lookUp("田中", "ja", "en")).toMatchObject({ reading: "たなか", meaning: null });
});
