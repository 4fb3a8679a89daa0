import { isWaiting } from "@/domain/enrichment";
import type { Folder, Note, TableName, Word } from "@/domain/records";
import { buildSearchKey } from "@/domain/search";
import { identityKey } from "@/domain/word-identity";

import { LIST, type Transaction } from "./sql";
import { COLUMNS } from "./tables";

/** A change made on this device is marked for sync. One from the server clears that mark. */
export type Origin = "device" | "server";

const WORD_KEYS = ["identityKey", "searchKey"];

// Progress belongs to one term in one state; any other word starts from the dictionary again.
const KEEP_PROGRESS =
  "progress = iif(term = excluded.term AND enrichState = excluded.enrichState, progress, NULL)";

async function upsert(transaction: Transaction, table: TableName, rows: object[], origin: Origin) {
  const isWords = table === "words";
  const columns = [...Object.keys(COLUMNS[table]), ...(isWords ? WORD_KEYS : [])];
  const updates = [
    ...columns.filter((name) => name !== "id").map((name) => `${name} = excluded.${name}`),
    ...(isWords ? [KEEP_PROGRESS] : []),
    "unsent = iif(excluded.unsent, unsent + 1, 0)",
  ];
  // Read straight from json_each, each row would be written out and parsed again for every column.
  await transaction.query(
    `WITH saved AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${columns.join(", ")}, unsent)
     SELECT ${columns.map((name) => `value ->> '${name}'`).join(", ")}, ?
     FROM saved WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join(", ")}`,
    JSON.stringify(rows),
    Number(origin === "device")
  );
  transaction.announce(isWords ? "words" : "library");
  if (origin === "device") {
    transaction.announce("unsent");
  }
}

/** Brings the stored counts of notes up to date after their words have changed. */
export async function recountNotes(transaction: Transaction, noteIds: string[]): Promise<void> {
  const distinctIds = [...new Set(noteIds)];
  await transaction.query(
    `INSERT OR REPLACE INTO noteCounts (noteId, wordCount, mistakeCount, latestWordAt)
     SELECT touched.value,
       count(words.noteId) FILTER (WHERE words.deletedAt IS NULL),
       count(words.noteId) FILTER (WHERE words.deletedAt IS NULL AND words.mistakeCount > 0),
       max(words.updatedAt)
     FROM json_each(?) AS touched LEFT JOIN words ON words.noteId = touched.value
     GROUP BY touched.value`,
    JSON.stringify(distinctIds)
  );
  transaction.announce("counts", ...distinctIds.map((id) => `note:${id}` as const));
}

export async function saveFolders(
  transaction: Transaction,
  folders: Folder[],
  origin: Origin = "device"
): Promise<void> {
  if (folders.length > 0) {
    await upsert(transaction, "folders", folders, origin);
  }
}

export async function saveNotes(
  transaction: Transaction,
  notes: Note[],
  origin: Origin = "device"
): Promise<void> {
  if (notes.length > 0) {
    await upsert(transaction, "notes", notes, origin);
  }
}

export async function saveWords(
  transaction: Transaction,
  words: Word[],
  origin: Origin = "device"
): Promise<void> {
  if (words.length === 0) {
    return;
  }
  const formerPlaces = await transaction.query<{ noteId: string }>(
    `SELECT noteId FROM words WHERE id IN ${LIST}`,
    JSON.stringify(words.map((word) => word.id))
  );
  const rows = words.map((word) => ({
    ...word,
    identityKey: identityKey(word),
    searchKey: buildSearchKey(word),
  }));
  await upsert(transaction, "words", rows, origin);
  if (words.some(isWaiting)) {
    transaction.announce("queue");
  }
  await recountNotes(
    transaction,
    [...formerPlaces, ...words].map((word) => word.noteId)
  );
}
