import { usesLatinScript, type StudyLanguage } from "./languages";
import { searchWords, toHiragana } from "./search";
import type { WordSummary } from "./word-summary";

export const HIDE_MODES = ["off", "meanings", "terms"] as const;
export type HideMode = (typeof HIDE_MODES)[number];

export const WORD_FILTERS = ["all", "highlighted", "mistakes", "unenriched"] as const;
export type WordFilter = (typeof WORD_FILTERS)[number];

export const WORD_SORTS = ["added", "alphabetical"] as const;
export type WordSort = (typeof WORD_SORTS)[number];

export interface NoteView {
  filter: WordFilter;
  sort: WordSort;
  query: string;
}

export const WHOLE_NOTE: NoteView = { filter: "all", sort: "added", query: "" };

const FILTER_RULES: Record<WordFilter, (word: WordSummary) => boolean> = {
  all: () => true,
  highlighted: (word) => word.highlighted,
  mistakes: (word) => word.mistakeCount > 0,
  unenriched: (word) => word.enrichState !== "done",
};

export function filterWords<Item extends WordSummary>(words: Item[], filter: WordFilter): Item[] {
  return words.filter(FILTER_RULES[filter]);
}

/** Japanese is ordered by its kana and Chinese by its pinyin, as their dictionaries are. */
function getSortKey({ term, reading, lang }: WordSummary): string {
  return usesLatinScript(lang) ? term : toHiragana(reading ?? term);
}

function sortAlphabetically<Item extends WordSummary>(
  words: Item[],
  language: StudyLanguage
): Item[] {
  const collator = new Intl.Collator(language, { ignorePunctuation: true });
  return words
    .map((word) => ({ word, text: getSortKey(word) }))
    .sort((first, second) => collator.compare(first.text, second.text))
    .map(({ word }) => word);
}

/** The rows of a note as the learner sees them. `words` come in the order they were added. */
export function arrangeWords<Item extends WordSummary>(
  words: Item[],
  language: StudyLanguage,
  { filter, sort, query }: NoteView
): Item[] {
  const shown = searchWords(filterWords(words, filter), query);
  return sort === "alphabetical" ? sortAlphabetically(shown, language) : shown;
}

const ONE_LINE = 40;

/** Whether enough meanings run past one line for every row to get two. */
export function hasLongMeanings(words: WordSummary[]): boolean {
  const long = words.filter((word) => (word.meaning?.length ?? 0) > ONE_LINE);
  return long.length > words.length / 10;
}
