import type { StudyLanguage } from "@/domain/languages";

interface CitationRule {
  marker: RegExp;
  /** Matches the parts of speech that `marker` implies. */
  partOfSpeech?: RegExp;
}

const NOUN = /\bnoun$/;

/** The markers that textbooks and class lists add to a headword. */
const CITATION_RULES: Record<StudyLanguage, CitationRule[]> = {
  en: [
    { marker: /^to /i, partOfSpeech: /\bverb$/ },
    { marker: /^(an?|the) /i, partOfSpeech: NOUN },
    // "give sth up"
    { marker: / (sb|sth)\b\.?/g },
  ],
  es: [
    { marker: /^(el\/la|el|la|los|las|un|una) /i, partOfSpeech: NOUN },
    // "bonito/a", "profesor(a)", "alto, -a"
    { marker: /(\/-?a| ?\(-?a\)|, -a)$/ },
  ],
  zh: [],
  ja: [
    { marker: / ?[([]な[)\]]$/, partOfSpeech: /^adjective$/ },
    { marker: /^[~〜]|[~〜]$/, partOfSpeech: /^(affix|measure word|particle)$/ },
  ],
};

export interface CitationForm {
  headword: string;
  partOfSpeech?: RegExp;
}

/** Strips the citation markers from `term`. Returns null if it has none. */
export function parseCitationForm(term: string, lang: StudyLanguage): CitationForm | null {
  const rules = CITATION_RULES[lang].filter(({ marker }) => term.match(marker));
  const headword = rules.reduce((text, { marker }) => text.replace(marker, ""), term);
  return rules.length > 0 && headword !== ""
    ? { headword, partOfSpeech: rules[0]?.partOfSpeech }
    : null;
}
