import { isStopWord } from "@/domain/stop-words";
import { analyseJapanese, type Morpheme } from "@/server/language/analysers";
import { isKana } from "@/server/language/kana";
import { locate, type Occurrence } from "./sentences";

const JAPANESE_WORD = /^(?![ー々])[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]+$/u;

/** The words of a sentence in dictionary form. Those written in kana need no reading. */
export async function japaneseWords(sentence: string): Promise<Occurrence[]> {
  return locate(await analyseJapanese(sentence))
    .filter(isWord)
    .map((morpheme) => ({
      text: morpheme.baseForm,
      reading: isKana(morpheme.baseForm) ? undefined : readingOfBaseForm(morpheme),
      sentence,
      index: morpheme.index,
    }));
}

function isWord({ baseForm, tags: [wordClass, kind] }: Morpheme): boolean {
  const isInflected = wordClass === "動詞" || wordClass === "形容詞";
  // ます and た, the られる of 食べられる, the いる of 食べている.
  const isEnding =
    wordClass === "助動詞" ||
    (isInflected && (kind === "接尾" || (kind === "非自立" && isKana(baseForm))));
  if (isEnding || wordClass === "記号" || kind === "数" || !JAPANESE_WORD.test(baseForm)) {
    return false;
  }
  const isScrap = isKana(baseForm) && baseForm.length <= (wordClass === "助詞" ? 2 : 1);
  return !isScrap || isStopWord(baseForm, "ja");
}

/** Swaps the ending of the reading in context, which alone tells あく from ひらく in 開いた. */
function readingOfBaseForm({ text, baseForm, reading }: Morpheme): string | undefined {
  if (reading === null) {
    return undefined;
  }
  let shared = 0;
  while (shared < text.length && text[shared] === baseForm[shared]) {
    shared++;
  }
  const swapped =
    reading.slice(0, reading.length - (text.length - shared)) + baseForm.slice(shared);
  // The one verb whose kanji changes its sound as it inflects.
  return /(?:^|て)来る$/.test(baseForm) ? swapped.replace(/[きこ]る$/, "くる") : swapped;
}
