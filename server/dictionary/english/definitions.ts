import { preferring, rankBy, sum } from "../lists";
import { baseForms, everydaySense, likelyUses, shareOfUses } from "./base-forms";
import type { Usage } from "./heteronyms";
import { americanSpelling } from "./spellings";
import { readSynset } from "./synsets";
import { timesCounted, WORD_CLASSES, wordNetSenses, type WordClass } from "./wordnet";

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
  const senses = wordNetSenses(lemma, wordClass).map((sense) => {
    const synset = readSynset(sense);
    const spellings = synset.words.filter((word) => word.toLowerCase() === lemma);
    const spelling = spellings.includes(lemma) ? lemma : (spellings[0] ?? lemma);
    return { ...sense, ...synset, lemma, spelling };
  });
  const listed = everydaySense(lemma);
  const everyday =
    listed?.kind === wordClass &&
    senses.find(({ definition }) => definition.includes(listed.wording));
  if (everyday) {
    everyday.count = 1 + Math.max(...senses.map(({ count }) => count));
  }
  return rankBy(senses, ({ count }) => count);
}

type Candidate = ReturnType<typeof sensesOfLemma>[number];

const total = (senses: Candidate[]) => sum(senses.map(({ count }) => count + 0.2));

/** How likely each of a lemma's senses is, given the capitals in `term`: "turkey" or "Turkey". */
function weigh(term: string, senses: Candidate[]) {
  return senses.map((sense) => {
    const { lemma, spelling, wordClass, field, count } = sense;
    const rivals = senses.filter((other) => other.spelling === spelling);
    const earlier = rivals.slice(0, rivals.indexOf(sense));
    const sameField = earlier.filter((other) => other.field === field).length;
    // The first sense stands for all those of its word class and spelling.
    const uses =
      earlier.length === 0
        ? (likelyUses(lemma, wordClass) * total(rivals)) / total(senses)
        : (count + 0.15) * SAME_FIELD_DISCOUNT ** sameField;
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

/** Words whose main sense is also that of `term`: "laboratory" for "labs". */
export function closeSynonyms(term: string) {
  const [first] = rankBy(candidates(term), ({ weight }) => weight);
  if (!first || first.isName) {
    return [];
  }
  const { words, wordClass, offset, lemma, spelling } = first;
  return words
    .filter((word) => {
      const senses = wordNetSenses(word, wordClass);
      const count = senses.find((sense) => sense.offset === offset)?.count ?? 0;
      return (
        senses.length === 1 ||
        americanSpelling(word) === lemma ||
        count > 0.8 * (timesCounted(word, wordClass) + 1)
      );
    })
    .map((word) => ({ word, wordClass, baseForm: lemma === term.toLowerCase() ? null : spelling }));
}

/** Whether a term's capitals more likely belong to the word than to the start of a sentence. */
export function readsAsName(term: string): boolean {
  const [first] =
    term === term.toLowerCase() ? [] : rankBy(candidates(term), ({ weight }) => weight);
  return first !== undefined && first.spelling !== first.lemma;
}
