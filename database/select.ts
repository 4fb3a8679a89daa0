import type { TrackedWord } from "@/domain/enrichment";
import { NotebookError } from "@/domain/notebook-error";
import type { RecordsByTable, TableName } from "@/domain/records";
import { SUMMARY_FIELDS, type WordSummary } from "@/domain/word-summary";

import type { Reader, SqlValue } from "./sql";
import { buildJsonFields, buildRecordFields } from "./tables";

const PROGRESS_FIELD = "'progress', json(words.progress)";

// A row crosses from SQLite as one JSON text, which is far quicker than column by column.
async function selectJson<Item>(
  reader: Reader,
  fields: string,
  source: string,
  parameters: SqlValue[]
): Promise<Item[]> {
  const rows = await reader.query<{ record: string }>(
    `SELECT json_object(${fields}) AS record FROM ${source}`,
    ...parameters
  );
  return rows.map((row) => JSON.parse(row.record) as Item);
}

/** Whole records. `clauses` is the SQL that follows the table's name. */
export function selectRecords<Table extends TableName>(
  reader: Reader,
  table: Table,
  clauses: string,
  ...parameters: SqlValue[]
): Promise<RecordsByTable[Table][]> {
  return selectJson(reader, buildRecordFields(table), `${table} ${clauses}`, parameters);
}

/** Words with this device's enrichment progress. */
export function selectTrackedWords(
  reader: Reader,
  clauses: string,
  ...parameters: SqlValue[]
): Promise<TrackedWord[]> {
  const fields = `${buildRecordFields("words")}, ${PROGRESS_FIELD}`;
  return selectJson(reader, fields, `words ${clauses}`, parameters);
}

export function selectWordSummaries(
  reader: Reader,
  clauses: string,
  ...parameters: SqlValue[]
): Promise<WordSummary[]> {
  const fields = `${buildJsonFields("words", SUMMARY_FIELDS)}, ${PROGRESS_FIELD}`;
  return selectJson(reader, fields, `words ${clauses}`, parameters);
}

export async function findRecord<Table extends TableName>(
  reader: Reader,
  table: Table,
  id: string
) {
  const [record] = await selectRecords(reader, table, "WHERE id = ?", id);
  return record ?? null;
}

/** The record, deleted or not. */
export async function requireRecord<Table extends TableName>(
  reader: Reader,
  table: Table,
  id: string
) {
  const record = await findRecord(reader, table, id);
  if (!record) {
    throw new NotebookError("missing");
  }
  return record;
}

export async function requireLive<Table extends TableName>(
  reader: Reader,
  table: Table,
  id: string
) {
  const record = await requireRecord(reader, table, id);
  if (record.deleted) {
    throw new NotebookError("missing");
  }
  return record;
}
