import type { DictionaryEntry } from "@/domain/dictionary";
import type { MeaningLanguage, StudyLanguage } from "@/domain/languages";
import { cleanField } from "@/domain/text";
import { straightenApostrophes } from "@/domain/word-identity";
import { runInThread } from "@/server/language/threads";

import { toEntry, type FindSenses } from "./entry";

const MODULES: Record<StudyLanguage, string> = {
  en: require.resolve("./english/senses"),
  es: require.resolve("./spanish/senses"),
  zh: require.resolve("./chinese/senses"),
  ja: require.resolve("./japanese/senses"),
};

// The last full stop of "U.S." is part of the word.
const SURROUNDING_PUNCTUATION = /^[ ¿¡"“«「『]+|(?<!\.\w)[ .,;:?!"”»」』。、]+$/g;

/** A term as the data spells it: no ligatures, half-width kana, curly apostrophes or "¿…?". */
function plainSpelling(term: string): string {
  const cleaned = cleanField("term", term.normalize("NFKC"));
  return straightenApostrophes(cleaned).replace(SURROUNDING_PUNCTUATION, "");
}

export async function lookUp(
  term: string,
  lang: StudyLanguage,
  nativeLang: MeaningLanguage
): Promise<DictionaryEntry | null> {
  const query = { term: plainSpelling(term), nativeLang };
  const task = { filename: MODULES[lang], name: "findSenses" };
  return query.term ? toEntry(await runInThread<FindSenses>(lang, task, query), nativeLang) : null;
}

/** Whether `word`, in whatever case, is a form of a word that is written in lower case. */
export function isOrdinaryWord(word: string, lang: "en" | "es"): Promise<boolean> {
  const task = { filename: MODULES[lang], name: "isOrdinary" };
  return runInThread<(word: string) => boolean>(lang, task, plainSpelling(word).toLowerCase());
}
