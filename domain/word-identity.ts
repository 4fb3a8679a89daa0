import { usesLatinScript, type StudyLanguage } from "./languages";
import { cleanField } from "./text";

export function straightenApostrophes(text: string): string {
  return text.replace(/[‘’ʼ]/g, "'");
}

/** Two words of one note are the same word when their keys are equal. */
export function identityKey({ term, lang }: { term: string; lang: StudyLanguage }): string {
  const cleaned = cleanField("term", term);
  return `${lang}:${usesLatinScript(lang) ? straightenApostrophes(cleaned.toLowerCase()) : cleaned}`;
}
