import { lookUp } from "@/server/dictionary/look-up";
import { segmentChinese } from "@/server/language/analysers";
import { locate, type Occurrence } from "./sentences";

const CHINESE_WORD = /^\p{Script=Han}+$/u;
const NUMBER = /^(?!千[万萬]$|[万萬]一$)[〇零一二三四五六七八九十百千万萬亿億]{2,}$/;
/** jieba's classes for people and places. */
const NAME = /^n[rs]/;
const LONGEST_WORD = 8;

type Word = Pick<Occurrence, "text" | "reading">;

/** The words of a page, with their pinyin. */
export async function chineseWords(sentences: string[]): Promise<Occurrence[]> {
  const seen = new Set<string>();
  const words: Occurrence[] = [];
  // One look-up at a time, so that other learners' look-ups do not queue behind a whole page.
  for (const sentence of sentences) {
    for (const { text, tag, index } of locate(await segmentChinese(sentence)).filter(isWord)) {
      if (!seen.has(text)) {
        seen.add(text);
        words.push(...(await divide(text, tag)).map((word) => ({ ...word, sentence, index })));
      }
    }
  }
  return words.filter(isWord);
}

function isWord({ text }: Word): boolean {
  return CHINESE_WORD.test(text) && !NUMBER.test(text);
}

/** jieba also gives phrases that no dictionary lists (今天天气), so those are divided further. */
async function divide(segment: string, tag: string): Promise<Word[]> {
  const words = await dictionaryWords(segment);
  // It takes many a phrase for a name, but a real one seldom starts with a longer word.
  const isName = NAME.test(tag) && segment.length <= LONGEST_WORD && words[0]?.text.length === 1;
  return isName ? [await find(segment)] : words;
}

async function dictionaryWords(segment: string): Promise<Word[]> {
  const characters = Array.from(segment).slice(0, LONGEST_WORD);
  for (let length = characters.length; length > 0; length--) {
    const word = await find(characters.slice(0, length).join(""));
    if (word.isListed || length === 1) {
      return [word, ...(await dictionaryWords(segment.slice(word.text.length)))];
    }
  }
  return [];
}

async function find(text: string): Promise<Word & { isListed: boolean }> {
  const entry = await lookUp(text, "zh", "en");
  return { text, reading: entry?.reading ?? undefined, isListed: Boolean(entry?.meaning) };
}
