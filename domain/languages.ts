export const STUDY_LANGUAGES = ["en", "es", "zh", "ja"] as const;
export type StudyLanguage = (typeof STUDY_LANGUAGES)[number];

export const INTERFACE_LANGUAGES = [...STUDY_LANGUAGES, "ko"] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Each language that meanings can be written in, under the name that its speakers give it. */
export const OWN_LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  zh: "中文",
  ja: "日本語",
  ko: "한국어",
  id: "Bahasa Indonesia",
  de: "Deutsch",
  fr: "Français",
  it: "Italiano",
  nl: "Nederlands",
  pl: "Polski",
  pt: "Português",
  sv: "Svenska",
  vi: "Tiếng Việt",
  tr: "Türkçe",
  ru: "Русский",
  uk: "Українська",
  ar: "العربية",
  hi: "हिन्दी",
  th: "ไทย",
} as const;
export type MeaningLanguage = keyof typeof OWN_LANGUAGE_NAMES;
export const MEANING_LANGUAGES = Object.keys(OWN_LANGUAGE_NAMES) as MeaningLanguage[];

export const SPEECH_LOCALES: Record<StudyLanguage, string> = {
  en: "en-US",
  es: "es-ES",
  zh: "zh-CN",
  ja: "ja-JP",
};

export function usesLatinScript(language: StudyLanguage): language is "en" | "es" {
  return language === "en" || language === "es";
}

/** The first of a device's language tags ("ko-KR") that is on offer, or else English. */
export function firstSupported<Language extends MeaningLanguage>(
  tags: readonly string[],
  supported: readonly Language[]
): Language | "en" {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return codes.flatMap((code) => supported.filter((language) => language === code))[0] ?? "en";
}
