import { openCoreWords, type CoreWord } from "../core-words";

const listedWord = openCoreWords(__dirname);

const LONG_FORMS = Object.entries({
  "n't": ["not"],
  "'m": ["am"],
  "'re": ["are"],
  "'s": ["is", "has"],
  "'ve": ["have"],
  "'d": ["would", "had"],
  "'ll": ["will"],
});

function contraction(word: string): CoreWord | undefined {
  const [ending, longForms = []] = LONG_FORMS.find(([short]) => word.endsWith(short)) ?? [];
  const host = ending && word.slice(0, -ending.length);
  const { senses: ofHost = [], hasOtherSenses = true } = (host && listedWord(host)) || {};
  if (hasOtherSenses && !ofHost.some(({ partOfSpeech }) => partOfSpeech === "auxiliary verb")) {
    return undefined;
  }
  const senses = longForms
    .map((longForm) => `${host === "i" ? "I" : host} ${longForm}`)
    .map((words) => ({
      partOfSpeech: ending === "n't" ? ("auxiliary verb" as const) : ("phrase" as const),
      baseForm: null,
      meanings: { en: `short for “${words}”`, es: `contracción de «${words}»` },
    }));
  return { senses, hasOtherSenses: false };
}

/** A listed word, or a contraction of one. */
export function coreWord(term: string): CoreWord | undefined {
  return listedWord(term) ?? contraction(term.toLowerCase());
}
