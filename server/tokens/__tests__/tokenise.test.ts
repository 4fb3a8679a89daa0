import fc from "fast-check";
import { STUDY_LANGUAGES, type StudyLanguage } from "@/domain/languages";
import { LIMITS } from "@/domain/limits";
import { isStopWord } from "@/domain/stop-words";
import { cleanText, textProblem } from "@/domain/text";
import { closeLanguageThreads } from "@/server/language/threads";
import { tokenise } from "../tokenise";

afterAll(closeLanguageThreads);

async function wordsOf(text: string, lang: StudyLanguage): Promise<string> {
  const tokens = await tokenise(text, lang);
  return tokens.map((token) => token.text + (token.reading ? `/${token.reading}` : "")).join(" ");
}

async function sentenceOf(word: string, text: string, lang: StudyLanguage): Promise<string> {
  return (await tokenise(text, lang)).find((token) => token.text === word)?.sentence ?? "";
}

test.each([
  ["‘Don’t,’ said my mother-in-law—twice.", "don't said my mother-in-law twice"],
  ["reluc-\ntant, well-\nknown, ﬁnal", "reluctant well-known final"],
  ["table-\r\nspoons, mother-in-\nlaw, reluc\u00ad\ntant", "tablespoons mother-in-law reluctant"],
  ["from Man-\nchester, Anglo-\nSaxon", "from Manchester Anglo-Saxon"],
  ["The road to London. See https://example.com, p. 12", "the road to London see"],
  ["Write to ann@example.org or www.example.net, e.g. by the 12th, pp. 3-4", "write to or by the"],
  ["London is large. I think I’m lost.", "London is large I think I'm lost"],
  ["Rose left. We missed Rose in March.", "Rose left we missed in March"],
  ["Turkey is hot, but turkey is cold.", "turkey is hot but cold"],
  ["He met Mr. Brown and said: “Come in.”", "he met Mr Brown and said come in"],
  ["CHAPTER IV\n\nBOSTON BREAD\n\nBraised Chicken", "chapter Boston bread braised chicken"],
  ["NASA is in the US, NEVER here", "NASA is in the US never here"],
  ["caf\u00e9 cafe\u0301 don’t don't", "café don't"],
  ["constructor __proto__ 学校", "constructor proto"],
  [" \n\n12 … ?", ""],
])("English: %j", async (text, words) => {
  expect(await wordsOf(text, "en")).toBe(words);
});

test.each([
  ["¿Dónde está el niño?", "dónde está el niño"],
  ["—Tuvo sed en Madrid. Él y el papá, la papa.", "tuvo sed en Madrid él y el papá la papa"],
  ["acordar-\nme del curso teórico-\npráctico", "acordarme del curso teórico-práctico"],
  ["Véase https://es.example.org/España, pág. 4", "véase"],
])("Spanish: %j", async (text, words) => {
  expect(await wordsOf(text, "es")).toBe(words);
});

test.each([
  ["学 校", "学校/がっこう"],
  ["学\n校", "学校/がっこう"],
  ["がっこう\n学校", "学校/がっこう"],
  ["学校（がっこう）と学校《がっこう》", "学校/がっこう と"],
  ["きれいな\n学校", "きれい 学校/がっこう"],
  ["パンを食べました。", "パン を 食べる/たべる"],
  ["友達が来ない。寒かった。", "友達/ともだち が 来る/くる 寒い/さむい"],
  ["本を読んでいます", "本/ほん を 読む/よむ で"],
  ["ｶﾒﾗは OK、300", "カメラ は"],
])("Japanese: %j", async (text, words) => {
  expect(await wordsOf(text, "ja")).toBe(words);
});

test.each([
  ["我去银 行买东\n西。OK 12", "我/wǒ 去/qù 银行/yínháng 买/mǎi 东西/dōngxi"],
  ["我們學習", "我們/wǒmen 學習/xuéxí"],
  ["今天天气", "今天/jīntiān 天气/tiānqì"],
  ["王小明来了", "王小明/Wáng Xiǎomíng 来/lái 了/le"],
])("Chinese: %j", async (text, words) => {
  expect(await wordsOf(text, "zh")).toBe(words);
});

test("of a Spanish question, only the article starts deselected", async () => {
  const tokens = await tokenise("¿Dónde está el niño?", "es");
  expect(tokens.filter(({ text }) => isStopWord(text, "es"))).toMatchObject([{ text: "el" }]);
});

test.each([
  ["stock", "Soup\n\nAdd two\ncups of stock. Stir the stock.", "en", "Add two cups of stock."],
  ["left", "It rained. Dr. Watson left. We ate.", "en", "Dr. Watson left."],
  ["niño", "Hola. ¿Dónde está el niño? Aquí.", "es", "¿Dónde está el niño?"],
  ["食べる", "朝です。「パンを食べ\nました。」", "ja", "「パンを食べました。」"],
  ["银行", "你好！我去银行。再见。", "zh", "我去银行。"],
] as const)("%s brings the sentence it first appears in", async (word, text, lang, sentence) => {
  expect(await sentenceOf(word, text, lang)).toBe(sentence);
});

test.each([
  ["needle", `${"straw ".repeat(200)}needle ${"straw ".repeat(200)}`, "en"],
  ["needle", `${"straw ".repeat(200)}needle`, "en"],
  ["学校", `${"𠮟る、".repeat(200)}学校${"、𠮟る".repeat(200)}`, "ja"],
] as const)("an overlong sentence is cut around %s", async (word, text, lang) => {
  const sentence = await sentenceOf(word, text, lang);
  expect(sentence).toContain(word);
  expect(textProblem("sentence", sentence)).toBeNull();
  expect(cleanText(sentence)).toBe(sentence);
});

test("keeps the first thousand distinct words", async () => {
  const words = Array.from({ length: 1_200 }, (_, index) =>
    `w${index}`.replace(/\d/g, (digit) => "abcdefghij".charAt(Number(digit)))
  );
  const tokens = await tokenise([...words, ...words].join(" "), "en");
  expect(tokens.map(({ text }) => text)).toEqual(words.slice(0, LIMITS.tokensPerPage));
});

test.each(STUDY_LANGUAGES)("every token of any %s text can be saved as a word", async (lang) => {
  const piece = fc.oneof(
    fc.constantFrom(
      "The ",
      "niño",
      "-\n",
      "\n\n",
      "。",
      "学校",
      "𠮟る",
      "\0",
      "\ud800",
      "x".repeat(70)
    ),
    fc.string({ unit: "binary", maxLength: 5 })
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 60, size: "max" }), async (pieces) => {
      for (const { text, sentence = "" } of await tokenise(pieces.join(""), lang)) {
        expect(textProblem("term", text) ?? textProblem("sentence", sentence)).toBeNull();
        expect(cleanText(text)).toBe(text);
      }
    }),
    { seed: 1, numRuns: 50 }
  );
});
