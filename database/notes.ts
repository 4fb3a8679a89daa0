import { LIMITS } from "@/domain/limits";
import { NotebookError } from "@/domain/notebook-error";
import type { Note, Stamp } from "@/domain/records";
import { markDeleted, markRestored, newRecord, setAt, setByLearner } from "@/domain/stamps";
import { acceptText } from "@/domain/text";

import { saveNotes } from "./save";
import { findRecord, requireLive, requireRecord } from "./select";
import type { Reader, Transaction } from "./sql";

export type NoteDraft = Pick<Note, "title" | "lang" | "folderId">;

export async function requireRoomForNotes(reader: Reader, wanted: number): Promise<void> {
  const [row] = await reader.query<{ count: number }>("SELECT count(*) AS count FROM liveNotes");
  if (wanted > 0 && (row?.count ?? 0) + wanted > LIMITS.notesPerAccount) {
    throw new NotebookError("notesFull");
  }
}

/** The latest stamp of a note and its words, or of all the notes and words of a folder. */
export async function latestStamp(reader: Reader, column: "id" | "folderId", id: string) {
  const [row] = await reader.query<{ latest: Stamp | null }>(
    `SELECT max(max(updatedAt, coalesce(latestWordAt, ''))) AS latest
     FROM notes LEFT JOIN noteCounts ON noteId = id WHERE ${column} = ?`,
    id
  );
  return row?.latest ?? undefined;
}

async function requirePlace(reader: Reader, folderId: string | null) {
  if (folderId !== null) {
    await requireLive(reader, "folders", folderId);
  }
}

export async function createNote(transaction: Transaction, draft: NoteDraft): Promise<Note> {
  await requireRoomForNotes(transaction, 1);
  await requirePlace(transaction, draft.folderId);
  const note: Note = {
    ...newRecord(transaction.newId(), transaction.now),
    title: acceptText("title", draft.title),
    lang: draft.lang,
    folderId: draft.folderId,
  };
  await saveNotes(transaction, [note]);
  return note;
}

export async function renameNote(transaction: Transaction, id: string, text: string) {
  const note = await requireLive(transaction, "notes", id);
  const title = acceptText("title", text);
  await saveNotes(transaction, [setByLearner(note, { title }, transaction.now)]);
}

export async function moveNote(transaction: Transaction, id: string, folderId: string | null) {
  const note = await requireLive(transaction, "notes", id);
  await requirePlace(transaction, folderId);
  await saveNotes(transaction, [setByLearner(note, { folderId }, transaction.now)]);
}

export async function deleteNote(transaction: Transaction, id: string) {
  const note = await requireLive(transaction, "notes", id);
  const latestInside = await latestStamp(transaction, "id", id);
  await saveNotes(transaction, [markDeleted(note, transaction.now, latestInside)]);
}

/** A note whose folder is deleted too comes back outside any folder. */
export async function restoreNote(transaction: Transaction, id: string) {
  const note = await requireRecord(transaction, "notes", id);
  if (!note.deleted) {
    return;
  }
  await requireRoomForNotes(transaction, 1);
  const restored = markRestored(note, transaction.now);
  const folder = note.folderId ? await findRecord(transaction, "folders", note.folderId) : null;
  await saveNotes(transaction, [
    folder?.deleted ? setAt(restored, { folderId: null }, restored.updatedAt) : restored,
  ]);
}
