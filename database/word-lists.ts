import { NotebookError } from "@/domain/notebook-error";
import type { Word } from "@/domain/records";
import { identityKey } from "@/domain/word-identity";
import type { ListEntry } from "@/domain/word-lists/entries";
import { outlineOfScope, type ExportScope } from "@/domain/word-lists/outline";
import { planImport, wordOf, type Destination, type ImportPlan } from "@/domain/word-lists/plan";
import type { PlannedFolder } from "@/domain/word-lists/shelves";
import type { ExportedList } from "@/domain/word-lists/write";

import { createFolder, deleteFolder } from "./folders";
import { readLibrary } from "./library";
import { createNote, deleteNote } from "./notes";
import { addWords, idsOf } from "./placement";
import { LIST, type Reader, type Transaction } from "./sql";
import { deleteWords, readNoteWords } from "./words";

export async function previewImport(
  reader: Reader,
  entries: ListEntry[],
  destination: Destination
): Promise<ImportPlan> {
  const keys = entries.flatMap((entry) => {
    const word = wordOf(entry, destination);
    return word ? [identityKey(word)] : [];
  });
  const known = await reader.query<{ noteId: string; keys: string }>(
    `SELECT noteId, json_group_array(identityKey) AS keys FROM words
     WHERE identityKey IN ${LIST} AND deletedAt IS NULL GROUP BY +noteId`,
    JSON.stringify(keys)
  );
  const keysByNote = new Map(
    known.map((note) => [note.noteId, new Set(JSON.parse(note.keys) as string[])])
  );
  return planImport(entries, destination, await readLibrary(reader), keysByNote);
}

/** What an import did, which is all that undoing it needs. */
export interface ImportReceipt {
  wordCount: number;
  newFolderIds: string[];
  notes: { id: string; folderId: string | null; isNew: boolean; wordIds: Word["id"][] }[];
}

/** Plans afresh, since a sync may have changed the notebook after the preview. */
export async function importList(
  transaction: Transaction,
  entries: ListEntry[],
  destination: Destination
): Promise<ImportReceipt> {
  const plan = await previewImport(transaction, entries, destination);
  if (plan.notesOverLimit > 0) {
    throw new NotebookError("notesFull");
  }
  const newFolderIds = new Map<PlannedFolder | null, string>();
  for (const folder of plan.newFolders) {
    newFolderIds.set(folder, (await createFolder(transaction, folder.name)).id);
  }
  const notes: ImportReceipt["notes"] = [];
  for (const note of plan.notes) {
    const folderId = note.folder?.id ?? newFolderIds.get(note.folder) ?? null;
    const id = note.id ?? (await createNote(transaction, { ...note, folderId })).id;
    const { placed } = await addWords(transaction, id, note.words);
    notes.push({ id, folderId, isNew: note.id === null, wordIds: idsOf(placed) });
  }
  return { wordCount: plan.wordCount, newFolderIds: [...newFolderIds.values()], notes };
}

/** Deletes what an import added. A new note or folder stays if it has gained anything since. */
export async function undoImport(transaction: Transaction, receipt: ImportReceipt): Promise<void> {
  const library = await readLibrary(transaction);
  const leaving = new Set<string>();
  for (const { id, isNew, wordIds } of receipt.notes) {
    const others = await transaction.query(
      `SELECT 1 FROM words WHERE noteId = ? AND deletedAt IS NULL AND id NOT IN ${LIST} LIMIT 1`,
      id,
      JSON.stringify(wordIds)
    );
    if (isNew && others.length === 0) {
      leaving.add(id);
    } else {
      await deleteWords(transaction, wordIds);
    }
  }
  const leavingFolders = idsOf(library.folders).filter(
    (id) =>
      receipt.newFolderIds.includes(id) &&
      library.notes.every((note) => note.folderId !== id || leaving.has(note.id))
  );
  for (const id of leavingFolders) {
    await deleteFolder(transaction, id);
  }
  for (const { id, folderId } of library.notes) {
    if (leaving.has(id) && !leavingFolders.includes(folderId ?? "")) {
      await deleteNote(transaction, id);
    }
  }
}

export async function readExport(reader: Reader, scope: ExportScope) {
  const { name, emptyFolders, notes: outlined } = outlineOfScope(await readLibrary(reader), scope);
  const notes: ExportedList["notes"] = [];
  for (const { id, folder, title, lang } of outlined) {
    notes.push({ folder, title, lang, words: await readNoteWords(reader, id) });
  }
  return { name, notes, emptyFolders };
}
