import type { AccountSettings, TableName } from "@/domain/records";
import { TABLE_NAMES, type RecordLists, type WantedRecord } from "@/domain/sync/wire";

import { unsentSettings } from "./account";
import { selectRecords } from "./select";
import { LIST, type Reader, type Transaction } from "./sql";

/** One push. */
export interface Batch {
  records: RecordLists;
  /** Each record's `unsent` counter at the moment it was read. */
  counters: [id: string, unsent: number][];
}

function selectUnsent(columns: string, condition = "unsent > 0"): string {
  const selects = TABLE_NAMES.map((table) => `SELECT ${columns} FROM ${table} WHERE ${condition}`);
  return `(${selects.join(" UNION ALL ")})`;
}

/** How many records and settings have changes that the server has not confirmed. */
export async function countUnsent(reader: Reader): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM ${selectUnsent("1")}`
  );
  return (row?.count ?? 0) + Object.keys((await unsentSettings.read(reader)) ?? {}).length;
}

// A word that gave up its place in a note goes before the word that took it. If the two fell into
// different pushes the other way round, the server would take them for duplicates.
const SENDING_ORDER: Record<TableName, string> = {
  folders: "createdAt",
  notes: "deletedAt IS NULL, createdAt",
  words: `deletedAt IS NULL,
    max(coalesce(editedAt ->> 'term', ''), coalesce(editedAt ->> 'noteId', '')), createdAt`,
};

/** The ids of all that there is to send, parents first. */
export async function listUnsent(reader: Reader): Promise<string[]> {
  const lists: string[][] = [];
  for (const table of TABLE_NAMES) {
    const [row] = await reader.query<{ ids: string }>(
      `SELECT json_group_array(id ORDER BY ${SENDING_ORDER[table]}) AS ids
       FROM ${table} WHERE unsent > 0`
    );
    lists.push(JSON.parse(row?.ids ?? "[]") as string[]);
  }
  return lists.flat();
}

export async function readBatch(reader: Reader, ids: string[]): Promise<Batch> {
  const list = JSON.stringify(ids);
  async function read<Table extends TableName>(table: Table) {
    const records = await selectRecords(reader, table, `WHERE id IN ${LIST}`, list);
    // The server takes `deleted` for a delete of the item itself, so a parent's must not show.
    return records.map((record) => ({ ...record, deleted: record.deletedAt !== null }));
  }
  const [row] = await reader.query<{ counters: string }>(
    `WITH batch AS ${LIST} SELECT json_group_array(json_array(id, unsent)) AS counters
     FROM ${selectUnsent("id, unsent", "id IN batch")}`,
    list
  );
  return {
    records: {
      folders: await read("folders"),
      notes: await read("notes"),
      words: await read("words"),
    },
    counters: JSON.parse(row?.counters ?? "[]") as Batch["counters"],
  };
}

/** A record that changed again while it was on its way stays unsent. */
export async function markSent(transaction: Transaction, counters: Batch["counters"]) {
  for (const table of TABLE_NAMES) {
    await transaction.query(
      `UPDATE ${table} SET unsent = 0
       WHERE (id, unsent) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      JSON.stringify(counters)
    );
  }
}

/** Queues those of the wanted records that this device still has. */
export async function markWanted(transaction: Transaction, wanted: WantedRecord[]) {
  for (const table of wanted.length > 0 ? TABLE_NAMES : []) {
    const marked = await transaction.query(
      `UPDATE ${table}
       SET unsent = unsent + 1, updatedAt = max(updatedAt, wanted.value ->> 'updatedAt')
       FROM json_each(?) AS wanted
       WHERE ${table}.id = wanted.value ->> 'id' AND deletedAt IS NULL RETURNING 1`,
      JSON.stringify(wanted)
    );
    if (marked.length > 0) {
      transaction.announce("unsent");
    }
  }
}

/** A setting that changed again while it was on its way stays unsent. */
export async function markSettingsSent(transaction: Transaction, sent: Partial<AccountSettings>) {
  const left = Object.entries((await unsentSettings.read(transaction)) ?? {}).filter(
    ([name, value]) => sent[name as keyof AccountSettings] !== value
  );
  await unsentSettings.write(transaction, left.length > 0 ? Object.fromEntries(left) : null);
}
