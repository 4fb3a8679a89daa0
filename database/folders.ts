import type { Folder } from "@/domain/records";
import { markDeleted, markRestored, newRecord, setByLearner } from "@/domain/stamps";
import { acceptText } from "@/domain/text";

import { latestStamp, requireRoomForNotes } from "./notes";
import { saveFolders } from "./save";
import { requireLive, requireRecord } from "./select";
import type { Transaction } from "./sql";

export async function createFolder(transaction: Transaction, name: string): Promise<Folder> {
  const folder: Folder = {
    ...newRecord(transaction.newId(), transaction.now),
    name: acceptText("name", name),
  };
  await saveFolders(transaction, [folder]);
  return folder;
}

export async function renameFolder(transaction: Transaction, id: string, text: string) {
  const folder = await requireLive(transaction, "folders", id);
  const name = acceptText("name", text);
  await saveFolders(transaction, [setByLearner(folder, { name }, transaction.now)]);
}

export async function deleteFolder(transaction: Transaction, id: string) {
  const folder = await requireLive(transaction, "folders", id);
  const latestInside = await latestStamp(transaction, "folderId", id);
  await saveFolders(transaction, [markDeleted(folder, transaction.now, latestInside)]);
}

export async function restoreFolder(transaction: Transaction, id: string) {
  const folder = await requireRecord(transaction, "folders", id);
  if (!folder.deleted) {
    return;
  }
  const returning = await transaction.query(
    "SELECT id FROM notes WHERE folderId = ? AND deletedAt IS NULL",
    id
  );
  await requireRoomForNotes(transaction, returning.length);
  await saveFolders(transaction, [markRestored(folder, transaction.now)]);
}
