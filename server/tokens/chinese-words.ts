import { lookUp } from "@/server/dictionary/look-up";
import { segmentChinese } from "@/server/language/analysers";
import { locate, type Occurrence } from "./sentences";

const CHINESE_WORD = /^\p{Script=Han}+$/u;
const NUMBER = /^(?!千[万萬]$|[万萬]一$)[〇零一二三四五六七八九十百千万萬亿億]{2,}$/;
/** jieba's classes for people and places. */
const NAME = /^n[rs]/;
const LONGEST_WORD = 8;

type Word = Pick<Occurrence, "text" | "reading">;

/** The words of a sentence, with their pinyin. */
export async function chineseWords(sentence: string): Promise<Occurrence[]> {
  const segments = locate(await segmentChinese(sentence)).filter(isWord);
  const words = await Promise.all(
    segments.map(async ({ text, tag, index }) =>
      (await asDictionaryWords(text, NAME.test(tag))).map((word) => ({ ...word, sentence, index }))
    )
  );
  return words.flat().filter(isWord);
}

function isWord({ text }: Word): boolean {
  return CHINESE_WORD.test(text) && !NUMBER.test(text);
}

/** jieba also gives phrases that no dictionary lists (今天天气), so those are divided further. */
async function asDictionaryWords(segment: string, isName: boolean): Promise<Word[]> {
  const characters = Array.from(segment).slice(0, LONGEST_WORD);
  for (let length = characters.length; length > 0; length--) {
    const text = characters.slice(0, length).join("");
    const entry = await lookUp(text, "zh", "en");
    if (entry?.meaning || isName || length === 1) {
      const rest = await asDictionaryWords(segment.slice(text.length), false);
      return [{ text, reading: entry?.reading ?? undefined }, ...rest];
    }
  }
  return [];
}
