import type { Entry } from "./records";

/** One way to read a term. `meaning` is null when the data has none in the learner's language. */
export interface Sense extends Entry {
  /** Null when the term is its own base form. */
  baseForm: string | null;
}

/** The answer of `GET /dictionary`: the common sense, and all senses with that one first. */
export interface DictionaryEntry extends Sense {
  senses: Sense[];
}
