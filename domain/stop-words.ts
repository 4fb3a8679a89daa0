import type { StudyLanguage } from "./languages";

// Articles and particles only. The usual search-engine lists also drop real vocabulary (make, 说).
const STOP_WORDS: Record<StudyLanguage, ReadonlySet<string>> = {
  en: wordSet("a an the of to in on at by for with from as and or but"),
  es: wordSet("el la lo los las un una unos unas al del a de en con por para y e o u que pero"),
  zh: wordSet("的 地 得 之 了 着 著 过 過 们 們 吗 嗎 呢 吧 啊 呀 啦 嘛"),
  ja: wordSet(
    "は が を に へ と で の も や か ね よ な わ さ ぞ し て ば から まで より だけ しか など たり って けど ので のに"
  ),
};

function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(" "));
}

/** Whether a scanned word starts deselected. Accents count: `el` is one, `él` is not. */
export function isStopWord(text: string, lang: StudyLanguage): boolean {
  return STOP_WORDS[lang].has(text.toLowerCase());
}
