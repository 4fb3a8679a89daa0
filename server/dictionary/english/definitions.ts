import { groupBy, preferring, rankBy, sum } from "../lists";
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
/** The weight of a sense that is offered only when there is no other. */
const POOR_FIT = 0.01;

/** Whether `example` has enough words and contains `lemma` or an inflection of it. */
function isUsableExample(example: string, lemma: string, wordClass: WordClass): boolean {
  const words = example.toLowerCase().match(/[\w'-]+/g) ?? [];
  const lemmaWordCount = lemma.split(" ").length;
  const forms = words
    .map((_, index) => words.slice(index, index + lemmaWordCount).join(" "))
    .filter((form) => form[0] === lemma[0]);
  return (
    words.length >= FEWEST_EXAMPLE_WORDS &&
    (forms.includes(lemma) || forms.some((form) => baseForms(form, wordClass).includes(lemma)))
  );
}

function sensesOfLemma(lemma: string, wordClass: WordClass) {
  const senses = wordNetSenses(lemma, wordClass).map((sense) => {
    const synset = readSynset(sense);
    const spellings = synset.words.filter((word) => word.toLowerCase() === lemma);
    const spelling = spellings.includes(lemma) ? lemma : (spellings[0] ?? lemma);
    const { offset, count, field } = sense;
    return { lemma, spelling, wordClass, offset, count, field, synset };
  });
  const listed = everydaySense(lemma);
  const everyday =
    listed?.kind === wordClass &&
    senses.find(({ synset }) => synset.definition.includes(listed.wording));
  if (everyday) {
    everyday.count = 1 + Math.max(...senses.map(({ count }) => count));
  }
  return rankBy(senses, ({ count }) => count);
}

type Candidate = ReturnType<typeof sensesOfLemma>[number];

const total = (senses: Candidate[]) => sum(senses.map(({ count }) => count + 0.2));

/** Weights the `senses` of one lemma by likelihood, given the casing of `term` ("Turkey"). */
function weightSenses(term: string, senses: Candidate[]) {
  const sensesBySpelling = groupBy(senses, ({ spelling }) => spelling);
  return [...sensesBySpelling.values()].flatMap((group) => {
    const [{ lemma, wordClass }] = group;
    const share = shareOfUses(term.toLowerCase(), lemma, wordClass);
    const discountByField = new Map<number, number>();
    return group.map((sense, index) => {
      const discount = discountByField.get(sense.field) ?? 1;
      discountByField.set(sense.field, discount * SAME_FIELD_DISCOUNT);
      // The sense at index 0 takes the combined frequency of its group.
      const frequency =
        index === 0
          ? (likelyUses(lemma, wordClass) * total(group)) / total(senses)
          : (sense.count + 0.15) * discount;
      return { sense, weight: frequency * share * fitOfCapitals(term, sense) };
    });
  });
}

function fitOfCapitals(term: string, { lemma, spelling, synset, field, count }: Candidate): number {
  if (spelling === lemma) {
    return 1;
  }
  if (synset.isName && field === PERSON_FIELD) {
    return POOR_FIT;
  }
  if (term.startsWith(spelling)) {
    return 5;
  }
  return count > 0 ? 0.1 : POOR_FIT;
}

/** Returns the candidate senses of `term`, sorted by descending weight. */
function rankCandidates(term: string): Candidate[] {
  const word = term.toLowerCase();
  const weightedSenses = WORD_CLASSES.flatMap((wordClass) =>
    [word, ...baseForms(word, wordClass)].flatMap((lemma) =>
      weightSenses(term, sensesOfLemma(lemma, wordClass))
    )
  );
  return rankBy(weightedSenses, ({ weight }) => weight).map(({ sense }) => sense);
}

/** WordNet's senses of a term and of the words that it may be a form of, the likeliest first. */
export function definitions(term: string): Usage[] {
  const fitting = preferring(
    rankCandidates(term),
    (sense) => fitOfCapitals(term, sense) > POOR_FIT
  );
  return fitting
    .slice(0, MOST_CONSIDERED)
    .map(({ lemma, spelling, wordClass, synset: { isName, definition, examples } }) => ({
      partOfSpeech: isName && spelling !== lemma ? "proper noun" : wordClass,
      baseForm: lemma === term.toLowerCase() ? null : spelling,
      meanings: { en: definition },
      examples: examples
        .filter((text) => isUsableExample(text, lemma, wordClass))
        .slice(0, MOST_EXAMPLES),
    }));
}

export function isDefinedInLowerCase(word: string): boolean {
  return rankCandidates(word).some(({ lemma, spelling }) => spelling === lemma);
}

/** Words whose main sense is also that of `term`: "laboratory" for "labs". */
export function closeSynonyms(term: string) {
  const [first] = rankCandidates(term);
  if (!first || first.synset.isName) {
    return [];
  }
  const { synset, wordClass, offset, lemma, spelling } = first;
  return synset.words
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
  const [first] = term === term.toLowerCase() ? [] : rankCandidates(term);
  return first !== undefined && first.spelling !== first.lemma;
}
