import type { PartOfSpeech } from "../parts-of-speech";

/** Meanings come in the order of `INTERFACE_LANGUAGES`. In the word's own language it is defined. */
type Meanings = [en: string, es: string, zh: string, ja: string, ko: string];

/** The opening of a book, whose first sentence the tutorial scans. */
export interface Sample {
  chapter: string;
  title: string;
  /** With a space after each word, also in the languages that print none. */
  opening: string;
  /** The rest of the page, which lies outside the frame. */
  rest: string;
  /** Each distinct word of the opening, in page order. */
  entries: Record<string, [reading: string, partOfSpeech: PartOfSpeech, ...Meanings]>;
}
