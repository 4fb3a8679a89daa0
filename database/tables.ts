import type { RecordsByTable, TableName } from "@/domain/records";

type ColumnKind = "plain" | "json" | "boolean";

const RECORD_COLUMNS = {
  id: "plain",
  createdAt: "plain",
  updatedAt: "plain",
  editedAt: "json",
  deletedAt: "plain",
} as const;

export const COLUMNS: {
  [Table in TableName]: Record<Exclude<keyof RecordsByTable[Table], "deleted">, ColumnKind>;
} = {
  folders: { ...RECORD_COLUMNS, name: "plain" },
  notes: { ...RECORD_COLUMNS, folderId: "plain", title: "plain", lang: "plain" },
  words: {
    ...RECORD_COLUMNS,
    noteId: "plain",
    term: "plain",
    lang: "plain",
    baseForm: "plain",
    reading: "plain",
    partOfSpeech: "plain",
    meaning: "plain",
    examples: "json",
    sentence: "plain",
    memo: "plain",
    highlighted: "boolean",
    enrichState: "plain",
    enrichSource: "plain",
    fieldSources: "json",
    editedFields: "json",
    mistakeCount: "plain",
    lastResult: "plain",
  },
};

const DELETED_NOTES = "(SELECT id FROM notes EXCEPT SELECT id FROM liveNotes)";

// `deleted` is worked out on reading, so deleting a folder writes one row, whatever is in it.
const IS_DELETED: Record<TableName, string> = {
  folders: "folders.deletedAt IS NOT NULL",
  notes: `notes.id IN ${DELETED_NOTES}`,
  words: `words.deletedAt IS NOT NULL OR words.noteId IN ${DELETED_NOTES}`,
};

/** The unary plus keeps SQLite from walking every live note when another index is the short way. */
export const IS_LIVE_WORD =
  "words.deletedAt IS NULL AND +words.noteId IN (SELECT id FROM liveNotes)";

const AS_JSON: Record<ColumnKind, (expression: string) => string> = {
  plain: (expression) => expression,
  json: (expression) => `json(${expression})`,
  boolean: (expression) => `json(iif(${expression}, 'true', 'false'))`,
};

/** Builds the `json_object` arguments for the columns of `table` that `columnNames` lists. */
export function buildJsonFields(table: TableName, columnNames: readonly string[]): string {
  return Object.entries<ColumnKind>(COLUMNS[table])
    .filter(([name]) => columnNames.includes(name))
    .map(([name, kind]) => `'${name}', ${AS_JSON[kind](`${table}.${name}`)}`)
    .join(", ");
}

/** Builds the `json_object` arguments for one complete record of `table`. */
export function buildRecordFields(table: TableName): string {
  const storedFields = buildJsonFields(table, Object.keys(COLUMNS[table]));
  return `${storedFields}, 'deleted', ${AS_JSON.boolean(IS_DELETED[table])}`;
}
