import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { openNotebook, type Notebook } from "@/database/notebook";
import { systemClock } from "@/domain/clock";

function fileName(accountId: string): string {
  return `${accountId}.db`;
}

export async function openNotebookFile(accountId: string): Promise<Notebook> {
  const connection = await openDatabaseAsync(fileName(accountId));
  return openNotebook({ connection, clock: systemClock, newId: randomUUID });
}

/** The notebook must be closed first. */
export function deleteNotebookFile(accountId: string): Promise<void> {
  return deleteDatabaseAsync(fileName(accountId));
}
