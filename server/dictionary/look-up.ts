import type { DictionaryEntry } from "@/domain/dictionary";
import type { MeaningLanguage, StudyLanguage } from "@/domain/languages";
import { cleanField } from "@/domain/text";
import { straightenApostrophes } from "@/domain/word-identity";
import { runInThread } from "@/server/language/threads";

import { parseCitationForm } from "./citation-forms";
import { toEntry, type FindSenses, type FoundSense, type Query } from "./entry";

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

function findSenses(lang: StudyLanguage, query: Query): Promise<FoundSense[]> {
  return runInThread<FindSenses>(lang, { filename: MODULES[lang], name: "findSenses" }, query);
}

/** Returns the headword's senses if `query.term` is a citation form, such as "la mano". */
async function findCitationSenses(lang: StudyLanguage, query: Query): Promise<FoundSense[]> {
  const citation = parseCitationForm(query.term, lang);
  if (!citation) {
    return [];
  }
  const senses = await findSenses(lang, { ...query, term: citation.headword });
  return senses.filter(
    ({ partOfSpeech }) => citation.partOfSpeech?.test(partOfSpeech ?? "") ?? true
  );
}

export async function lookUp(
  term: string,
  lang: StudyLanguage,
  nativeLang: MeaningLanguage
): Promise<DictionaryEntry | null> {
  const query = { term: plainSpelling(term), nativeLang };
  if (query.term === "") {
    return null;
  }
  const senses = await findSenses(lang, query);
  const hasMeaning = senses.some(({ meanings }) => Object.values(meanings).some(Boolean));
  const citationSenses = hasMeaning ? [] : await findCitationSenses(lang, query);
  if (citationSenses.length === 0) {
    return toEntry(senses, nativeLang);
  }
  const termReading = senses[0]?.reading;
  return toEntry(
    citationSenses.map((sense) => ({ ...sense, reading: termReading ?? sense.reading })),
    nativeLang
  );
}

/** Whether `word`, in whatever case, is a form of a word that is written in lower case. */
export function isOrdinaryWord(word: string, lang: "en" | "es"): Promise<boolean> {
  const task = { filename: MODULES[lang], name: "isOrdinary" };
  return runInThread<(word: string) => boolean>(lang, task, plainSpelling(word).toLowerCase());
}
