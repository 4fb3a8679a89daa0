import type { Word } from "./records";

const KANA_ONLY = /^[\u3041-\u30ff\s]+$/;

/** What to hand a speech engine. Kana settles how kanji are read; IPA and pinyin would be spelt out. */
export function spokenText({
  term,
  lang,
  reading,
}: Pick<Word, "term" | "lang" | "reading">): string {
  return lang === "ja" && reading !== null && KANA_ONLY.test(reading) ? reading : term;
}

/** Kana is Japanese text. IPA and pinyin are in no language, and are set in the app's own font. */
export function readingLanguage({ lang }: Pick<Word, "lang">): "ja" | undefined {
  return lang === "ja" ? lang : undefined;
}
