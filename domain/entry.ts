import { ENTRY_FIELDS, type Entry, type EntryField, type FieldSource, type Word } from "./records";

export const EMPTY_ENTRY: Entry = {
  reading: null,
  partOfSpeech: null,
  meaning: null,
  examples: [],
};

export function hasText(value: string | string[] | null | undefined): boolean {
  return (value?.length ?? 0) > 0;
}

export function sameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function pickFields<Item, Field extends keyof Item>(item: Item, fields: readonly Field[]) {
  return Object.fromEntries(fields.map((field) => [field, item[field]])) as Partial<
    Pick<Item, Field>
  >;
}

export function emptyFields(entry: Entry): EntryField[] {
  return ENTRY_FIELDS.filter((field) => !hasText(entry[field]));
}

/** The fields that a machine may write: all but those holding the learner's own text. */
export function uneditedFields(word: Word): EntryField[] {
  return ENTRY_FIELDS.filter((field) => !word.editedFields.includes(field));
}

/** Sets `fieldSources`, and the two fields that follow from it. */
export function withSources(word: Word, fieldSources: Word["fieldSources"]): Word {
  const [only = "manual", ...others] = new Set(Object.values(fieldSources));
  return {
    ...word,
    fieldSources,
    editedFields: ENTRY_FIELDS.filter((field) => fieldSources[field] === "manual"),
    enrichSource: others.length > 0 ? "mixed" : only,
  };
}

/** Writes entry fields and records who wrote them. An emptied field has no source. */
export function writeEntry(word: Word, values: Partial<Entry>, source: FieldSource): Word {
  const written = ENTRY_FIELDS.filter((field) => values[field] !== undefined);
  const next = { ...word, ...pickFields(values, written) };
  const sources: Word["fieldSources"] = {};
  for (const field of ENTRY_FIELDS) {
    const earlier = word.editedFields.includes(field) ? "manual" : word.fieldSources[field];
    const author = written.includes(field) ? source : earlier;
    if (author && hasText(next[field])) {
      sources[field] = author;
    }
  }
  return withSources(next, sources);
}

/** Drops what machines wrote for another term, and queues the word again. */
export function withoutMachineText(word: Word): Word {
  const cleared = writeEntry(word, pickFields(EMPTY_ENTRY, uneditedFields(word)), "dictionary");
  return { ...cleared, baseForm: null, enrichState: "pending" };
}
