import { LIMITS } from "../limits";
import type { Word } from "../records";

/** What a list says of a word, on the way in and on the way out. */
export type ListedWord = Pick<
  Word,
  "term" | "reading" | "meaning" | "partOfSpeech" | "examples" | "sentence" | "memo" | "highlighted"
>;

const EXAMPLE_SLOTS = Array.from({ length: LIMITS.examplesPerWord }, (_, slot) => slot);

/** The columns that both exports share. They are the same in every interface language. */
export const DETAIL_LABELS = [
  "Reading",
  "Meaning",
  "Part of speech",
  ...EXAMPLE_SLOTS.map((slot) => `Example ${slot + 1}`),
  "Context",
  "Memo",
];

export function detailCells(word: ListedWord): string[] {
  return [
    word.reading,
    word.meaning,
    word.partOfSpeech,
    ...EXAMPLE_SLOTS.map((slot) => word.examples[slot]),
    word.sentence,
    word.memo,
  ].map((text) => text ?? "");
}

/** In Gleanleaf's own exports, what looks like numbering or furigana is the learner's text. */
export function isOwnExport(labels: string[]): boolean {
  const found = new Set(labels.map((label) => label.trim().toLowerCase()));
  return DETAIL_LABELS.every((label) => found.has(label.toLowerCase()));
}

/**
 * A spreadsheet would run such a cell, so it is written after an apostrophe. Apostrophes that are
 * already there earn one more, which lets `withoutFormulaGuard` give any text back unchanged.
 */
export const FORMULA_START = /^'*[-=+@－＝＋＠]/;

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
