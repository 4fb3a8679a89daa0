import { sameValue } from "@/domain/entry";
import type { RecordsByTable, Stamp, TableName } from "@/domain/records";
import type { Changes } from "@/domain/sync/wire";

import { recountNotes, saveFolders, saveNotes, saveWords } from "./save";
import { selectRecords } from "./select";
import { defineSetting } from "./settings";
import { LIST, type Reader, type Transaction } from "./sql";
import { COLUMNS } from "./tables";

/** How far this device has pulled, and whether it has ever reached the end. */
export const pullPosition = defineSetting<{ cursor: Stamp; hasPulled: boolean }>("pullPosition");

/** Leaves out records with an unsent change, and echoes, for which views would reload in vain. */
async function keepNews<Table extends TableName>(
  reader: Reader,
  table: Table,
  records: RecordsByTable[Table][]
): Promise<RecordsByTable[Table][]> {
  if (records.length === 0) {
    return [];
  }
  const ids = JSON.stringify(records.map(({ id }) => id));
  const unsent = await reader.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE id IN ${LIST} AND +unsent > 0`,
    ids
  );
  const unsentIds = new Set(unsent.map(({ id }) => id));
  const present = await selectRecords(reader, table, `WHERE id IN ${LIST}`, ids);
  const copies = new Map(present.map((copy) => [copy.id, copy]));
  const columns = Object.keys(COLUMNS[table]) as (keyof RecordsByTable[Table])[];
  return records.filter(
    (record) =>
      !unsentIds.has(record.id) &&
      columns.some((column) => !sameValue(record[column], copies.get(record.id)?.[column]))
  );
}

async function purge(transaction: Transaction, ids: string[]) {
  const erase = <Row>(table: TableName, returned: string) =>
    transaction.query<Row>(
      `DELETE FROM ${table} WHERE id IN ${LIST} AND unsent = 0 RETURNING ${returned}`,
      JSON.stringify(ids)
    );
  const words = await erase<{ noteId: string }>("words", "noteId");
  if (words.length > 0) {
    transaction.announce("words");
    await recountNotes(
      transaction,
      words.map(({ noteId }) => noteId)
    );
  }
  const parents = [...(await erase("notes", "id")), ...(await erase("folders", "id"))];
  if (parents.length > 0) {
    transaction.announce("library");
  }
}

/** Takes the server's word for every record that has no unsent change, whatever the stamps say. */
export async function applyChanges(transaction: Transaction, changes: Changes): Promise<void> {
  await saveFolders(transaction, await keepNews(transaction, "folders", changes.folders), "server");
  await saveNotes(transaction, await keepNews(transaction, "notes", changes.notes), "server");
  await saveWords(transaction, await keepNews(transaction, "words", changes.words), "server");
  if (changes.purgedIds.length > 0) {
    await purge(transaction, changes.purgedIds);
  }
}
