import type { StudyLanguage } from "@/domain/languages";

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
const HAN = /\p{Script=Han}/gu;
const LATIN_WORD = /[¿¡]?\p{Script=Latin}+/gu;

// Common words and spellings that one of the two languages has and the other lacks.
const ENGLISH =
  /^(of|to|in|on|at|an|as|and|or|but|for|from|is|it|are|be|you|not|his|her|i)$|th|sh|w|k|gh|ph|oo|ss|tt|pp|ff|(ing|tion|[^aeiou]y|[cfgpt])$/;
const SPANISH =
  /^(el|la|lo|los|las|un|una|al|del|de|en|con|por|para|y|que|pero|es|se|su|mi|muy|hola)$|[¿¡ñáéíóú]|(dad|ado|ada|ando|endo|mente|iento|[^aeiou]os|ias)$/;

/** Which of the study languages most of a text is in; English when nothing tells. */
export function detectLanguage(text: string): StudyLanguage {
  const plain = text.normalize("NFKC").toLowerCase();
  const kana = plain.match(KANA)?.length ?? 0;
  const characters = kana + (plain.match(HAN)?.length ?? 0);
  const words = plain.match(LATIN_WORD) ?? [];
  if (characters > words.length) {
    return kana >= characters / 4 ? "ja" : "zh";
  }
  const count = (pattern: RegExp) => words.filter((word) => pattern.test(word)).length;
  return count(SPANISH) > count(ENGLISH) ? "es" : "en";
}
