import { preferring, rankBy, sum } from "../lists";
import { openTable } from "../word-tables";
import { baseForms, shareOfUses } from "./base-forms";
import type { Usage } from "./heteronyms";
import { readSynset, WORD_CLASSES, wordNetSenses, type WordClass } from "./wordnet";

const everydaySense = openTable("en-everyday");

const MOST_CONSIDERED = 24;
const MOST_EXAMPLES = 2;
const FEWEST_EXAMPLE_WORDS = 3;
/** Each further sense in one field counts this much less, so that the senses on offer differ. */
const SAME_FIELD_DISCOUNT = 0.5;
const PERSON_FIELD = 18;

function isUsedIn(example: string, lemma: string, wordClass: WordClass): boolean {
  const words = example.toLowerCase().match(/[\w'-]+/g) ?? [];
  const length = lemma.split(" ").length;
  return (
    words.length >= FEWEST_EXAMPLE_WORDS &&
    words
      .map((_, start) => words.slice(start, start + length).join(" "))
      .some((form) => form === lemma || baseForms(form, wordClass).includes(lemma))
  );
}

function sensesOfLemma(lemma: string, wordClass: WordClass) {
  const [[everyday] = []] = wordClass === "noun" ? everydaySense(lemma) : [];
  const senses = wordNetSenses(lemma, wordClass).map((sense) => {
    const synset = readSynset(sense);
    const spellings = synset.words.filter((word) => word.toLowerCase() === lemma);
    const spelling = spellings.includes(lemma) ? lemma : (spellings[0] ?? lemma);
    return { ...sense, ...synset, lemma, spelling };
  });
  const highest = Math.max(...senses.map(({ count }) => count));
  const counted = senses.map((sense) =>
    sense.senseNumber === everyday ? { ...sense, count: highest + 0.1 } : sense
  );
  return rankBy(counted, ({ count }) => count);
}

type Candidate = ReturnType<typeof sensesOfLemma>[number];

/** How likely each of a lemma's senses is, given the capitals in `term`: "turkey" or "Turkey". */
function weigh(term: string, senses: Candidate[]) {
  return senses.map((sense) => {
    const { lemma, spelling, wordClass, field, count } = sense;
    const rivals = senses.filter((other) => other.spelling === spelling);
    const earlier = rivals.slice(0, rivals.indexOf(sense));
    const sameField = earlier.filter((other) => other.field === field).length;
    // The first sense stands for its whole word class, and many senses are a sign of much use.
    const uses =
      earlier.length === 0
        ? sum(rivals.map((other) => other.count + 0.1)) + 0.5
        : (count + 0.4) * SAME_FIELD_DISCOUNT ** sameField;
    const share = shareOfUses(term.toLowerCase(), lemma, wordClass);
    return { ...sense, weight: uses * share * fitOfCapitals(term, sense) };
  });
}

const POOR_FIT = 0.01;

function fitOfCapitals(term: string, { lemma, spelling, isName, field, count }: Candidate): number {
  if (spelling === lemma) {
    return 1;
  }
  if (isName && field === PERSON_FIELD) {
    return POOR_FIT;
  }
  if (term.startsWith(spelling)) {
    return 5;
  }
  return count > 0 ? 0.1 : POOR_FIT;
}

function candidates(term: string) {
  const word = term.toLowerCase();
  return WORD_CLASSES.flatMap((wordClass) =>
    [word, ...baseForms(word, wordClass)].flatMap((lemma) =>
      weigh(term, sensesOfLemma(lemma, wordClass))
    )
  );
}

/** WordNet's senses of a term and of the words that it may be a form of, the likeliest first. */
export function definitions(term: string): Usage[] {
  const fitting = preferring(candidates(term), (sense) => fitOfCapitals(term, sense) > POOR_FIT);
  return rankBy(fitting, ({ weight }) => weight)
    .slice(0, MOST_CONSIDERED)
    .map(({ lemma, spelling, wordClass, isName, definition, examples }) => ({
      partOfSpeech: isName && spelling !== lemma ? "proper noun" : wordClass,
      baseForm: lemma === term.toLowerCase() ? null : spelling,
      meanings: { en: definition },
      examples: examples.filter((text) => isUsedIn(text, lemma, wordClass)).slice(0, MOST_EXAMPLES),
    }));
}

export function isDefinedInLowerCase(word: string): boolean {
  return candidates(word).some(({ lemma, spelling }) => spelling === lemma);
}

/** Whether a term's capitals more likely belong to the word than to the start of a sentence. */
export function readsAsName(term: string): boolean {
  const [first] =
    term === term.toLowerCase() ? [] : rankBy(candidates(term), ({ weight }) => weight);
  return first !== undefined && first.spelling !== first.lemma;
}
