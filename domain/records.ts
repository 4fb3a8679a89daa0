import type { MeaningLanguage, StudyLanguage } from "./languages";

/** A UTC time as `Date.toISOString` writes it, so that two of them compare as strings. */
export type Stamp = string;

export interface AccountSettings {
  nativeLang: MeaningLanguage;
  studyLang: StudyLanguage;
  speechRate: number;
  tutorialDone: boolean;
}

export interface User extends AccountSettings {
  id: string;
  email: string;
  createdAt: Stamp;
}

export interface NotebookRecord<Field extends string = never> {
  id: string;
  createdAt: Stamp;
  updatedAt: Stamp;
  /** When the learner last set or cleared each text, the star and the parent. */
  editedAt: Partial<Record<Field, Stamp>>;
  /** Set only on the item that the learner deleted. */
  deletedAt: Stamp | null;
  /** True when the item has a `deletedAt` or its parent is deleted. */
  deleted: boolean;
}

export interface Folder extends NotebookRecord<"name"> {
  name: string;
}

export interface Note extends NotebookRecord<"title" | "folderId"> {
  folderId: string | null;
  title: string;
  lang: StudyLanguage;
}

/** The fields that the dictionary and the AI may fill. */
export const ENTRY_FIELDS = ["reading", "partOfSpeech", "meaning", "examples"] as const;
export type EntryField = (typeof ENTRY_FIELDS)[number];

export interface Entry {
  reading: string | null;
  partOfSpeech: string | null;
  meaning: string | null;
  examples: string[];
}

/** The fields of a word that a learner sets, each with its own time in `editedAt`. */
export const LEARNER_FIELDS = [
  ...ENTRY_FIELDS,
  "term",
  "sentence",
  "memo",
  "highlighted",
  "noteId",
] as const;
export type LearnerField = (typeof LEARNER_FIELDS)[number];

export type FieldSource = "ai" | "dictionary" | "manual";
export type EnrichState = "pending" | "enriching" | "done" | "failed";
export type TestResult = "knew" | "missed";

export interface Word extends NotebookRecord<LearnerField>, Entry {
  noteId: string;
  term: string;
  lang: StudyLanguage;
  /** "flee" for "fled"; null when the term is its own base form. */
  baseForm: string | null;
  /** Where the learner met the word. */
  sentence: string | null;
  memo: string | null;
  highlighted: boolean;
  enrichState: EnrichState;
  /** Follows from `fieldSources`. */
  enrichSource: FieldSource | "mixed";
  /** Who wrote each entry field that has text. */
  fieldSources: Partial<Record<EntryField, FieldSource>>;
  /** The entry fields that hold the learner's own text, which no machine overwrites. */
  editedFields: EntryField[];
  mistakeCount: number;
  lastResult: TestResult | "none";
}

export interface RecordsByTable {
  folders: Folder;
  notes: Note;
  words: Word;
}
export type TableName = keyof RecordsByTable;
