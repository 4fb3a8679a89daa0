import { STUDY_LANGUAGES, usesLatinScript, type StudyLanguage } from "../languages";
import { languageNamed, type ColumnRole } from "./column-names";
import type { Column } from "./columns";
import { HAS_HAN_OR_KANA, HAS_KANA, SURELY_PINYIN } from "./scripts";
import { mostOf } from "./table";

// English borrows é (café), and the odd jalapeño: one such word in ten marks a Spanish list.
const LOOKS_SPANISH = /[áíóúñ¿¡]|^(?:el|la|los|las) /i;
const LOOKS_ENGLISH = /th|sh|ck|gh|w|ing$|^to /i;
const TELLING_SHARE = 0.1;

export function studyLanguageNamed(label: string): StudyLanguage | undefined {
  const named = languageNamed(label);
  return STUDY_LANGUAGES.find((language) => language === named);
}

/** The language of a list's terms. Where their spelling does not tell, it is the learner's usual one. */
export function guessLanguage(columns: Column[], usual: StudyLanguage): StudyLanguage {
  const columnOf = (role: ColumnRole) => columns.find((column) => column.role === role);
  const terms = columnOf("term")?.values ?? [];
  const named = studyLanguageNamed(columnOf("term")?.label ?? "");
  if (named || terms.length === 0) {
    return named ?? usual;
  }
  if (mostOf(terms, (term) => HAS_HAN_OR_KANA.test(term))) {
    const written = terms.concat(columnOf("reading")?.values ?? []).join(" ");
    return HAS_KANA.test(written) || (usual === "ja" && !SURELY_PINYIN.test(written)) ? "ja" : "zh";
  }
  const shareOf = (pattern: RegExp) =>
    terms.filter((term) => pattern.test(term)).length / terms.length;
  const leadOfSpanish = shareOf(LOOKS_SPANISH) - shareOf(LOOKS_ENGLISH);
  if (Math.abs(leadOfSpanish) >= TELLING_SHARE) {
    return leadOfSpanish > 0 ? "es" : "en";
  }
  return usesLatinScript(usual) ? usual : "en";
}
