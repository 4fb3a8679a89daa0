import type { MeaningLanguage, StudyLanguage } from "./languages";
import type { Word } from "./records";

type Term = Pick<Word, "term" | "lang">;

const WORD_REFERENCE_PATHS: Record<
  StudyLanguage,
  { en: string } & Partial<Record<MeaningLanguage, string>>
> = {
  en: { en: "definition", es: "enes", zh: "enzh", ja: "enja", ko: "enko" },
  es: { en: "esen", es: "definicion" },
  zh: { en: "zhen" },
  ja: { en: "jaen" },
};

/** A pair of languages that has no dictionary of its own gets the English one. */
export function wordReferenceLink({ term, lang }: Term, nativeLang: MeaningLanguage): string {
  const paths = WORD_REFERENCE_PATHS[lang];
  return `https://www.wordreference.com/${paths[nativeLang] ?? paths.en}/${encodeURIComponent(term)}`;
}

export function googleTranslateLink({ term, lang }: Term, nativeLang: MeaningLanguage): string {
  const [from, to] = [lang, nativeLang].map((language) => (language === "zh" ? "zh-CN" : language));
  return `https://translate.google.com/?sl=${from}&tl=${to}&text=${encodeURIComponent(term)}&op=translate`;
}
