import { analyseJapanese, segmentChinese } from "../analysers";
import { closeLanguageThreads } from "../threads";

afterAll(closeLanguageThreads);

const textsOf = (pieces: { text: string }[]) => pieces.map(({ text }) => text);

test("Japanese comes apart into morphemes with base forms and hiragana readings", async () => {
  expect(await analyseJapanese("パンを食べた")).toMatchObject([
    { text: "パン", reading: "ぱん" },
    { text: "を", tags: ["助詞", "格助詞", "一般"] },
    { text: "食べ", baseForm: "食べる", reading: "たべ", known: true },
    { text: "た", tags: ["助動詞"] },
  ]);
});

test.each([
  ["我们去图书馆学习", ["我们", "去", "图书馆", "学习"]],
  ["我們去圖書館學習", ["我們", "去", "圖書館", "學習"]],
])("Chinese is cut into words as written: %s", async (text, words) => {
  expect(textsOf(await segmentChinese(text))).toEqual(words);
});

test.each(["", "𠮟る 𠮷野家、\n🙂🙂🙂 abc 學習。 12", "𠮷𠮷は学校"])(
  "no character of %j is lost or cut in two",
  async (text) => {
    expect(textsOf(await analyseJapanese(text)).join("")).toBe(text);
    expect(textsOf(await segmentChinese(text)).join("")).toBe(text);
  }
);

test("closing waits for running work, and a later call starts afresh", async () => {
  const running = segmentChinese("你好");
  await closeLanguageThreads();
  expect(await segmentChinese("你好")).toEqual(await running);
});
