import type { MeaningLanguage, StudyLanguage } from "./languages";

export interface Credit {
  name: string;
  authors: string;
  licence: string;
  link: string;
}

const WORDNET: Credit = {
  name: "WordNet",
  authors: "Princeton University",
  licence: "WordNet licence",
  link: "https://wordnet.princeton.edu/",
};

const CMUDICT: Credit = {
  name: "CMUdict",
  authors: "Carnegie Mellon University",
  licence: "BSD 2-Clause",
  link: "https://github.com/cmusphinx/cmudict",
};

const WIKDICT: Credit = {
  name: "WikDict",
  authors: "Karl Bartel, Wiktionary",
  licence: "CC BY-SA 3.0",
  link: "https://www.wikdict.com/",
};

const RLA_ES: Credit = {
  name: "RLA-ES",
  authors: "Santiago Bosio et al.",
  licence: "MPL 1.1",
  link: "https://github.com/sbosio/rla-es",
};

const CC_CEDICT: Credit = {
  name: "CC-CEDICT",
  authors: "MDBG et al.",
  licence: "CC BY-SA 4.0",
  link: "https://cc-cedict.org/wiki/",
};

const EDICT: Credit = {
  name: "JMdict/EDICT",
  authors: "Electronic Dictionary Research and Development Group",
  licence: "CC BY-SA 4.0",
  link: "https://www.edrdg.org/edrdg/licence.html",
};

/** Every source whose words the app can show. */
export const CREDITS = [WORDNET, CMUDICT, WIKDICT, RLA_ES, CC_CEDICT, EDICT];

const CREDITS_BY_LANGUAGE: Record<StudyLanguage, Credit[]> = {
  en: [WORDNET, CMUDICT],
  es: [WIKDICT, RLA_ES],
  zh: [CC_CEDICT],
  ja: [EDICT],
};

/** The sources behind the dictionary's fields of a word, that of its meaning first. */
export function creditsFor(lang: StudyLanguage, nativeLang: MeaningLanguage): Credit[] {
  const credits = CREDITS_BY_LANGUAGE[lang];
  return lang === "en" && nativeLang === "es" ? [WIKDICT, ...credits] : credits;
}
