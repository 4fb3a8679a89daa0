import { t } from "i18next";

import type { Transaction } from "@/database/sql";
import { LIMITS } from "@/domain/limits";
import { NotebookError } from "@/domain/notebook-error";
import { offerUndo, showToast } from "@/services/device/toast";
import type { Workspace } from "@/services/workspace";

let current: Workspace | null = null;

export function setWorkspace(next: Workspace | null): void {
  current = next;
}

/** The signed-in account's database, API client and workers. */
export function workspace(): Workspace {
  if (!current) {
    throw new Error("No account is open.");
  }
  return current;
}

/** Syncs now and resumes waiting work, if an account is open. */
export async function wakeWorkers(): Promise<void> {
  await current?.wake();
}

/** What to tell the learner about a write that failed. */
export function explainRefusal(error: unknown): string {
  if (error instanceof NotebookError) {
    return t(`errors.refusals.${error.code}`, { limit: LIMITS.notesPerAccount });
  }
  console.error(error);
  return t("errors.writeFailed");
}

/** A write that the learner asked for. If it fails, they are told why and the result is null. */
export async function writeNotebook<Result>(
  work: (transaction: Transaction) => Promise<Result>
): Promise<Result | null> {
  try {
    return await workspace().notebook.write(work);
  } catch (error) {
    showToast(explainRefusal(error));
    return null;
  }
}

/** Writes, then reports it in a toast that offers to take it back. Resolves with whether it wrote. */
export async function writeWithUndo<Result>(
  message: string,
  work: (transaction: Transaction) => Promise<Result>,
  undo: (transaction: Transaction, result: Result) => Promise<unknown>
): Promise<boolean> {
  const result = await writeNotebook(work);
  if (result !== null) {
    offerUndo(message, () => writeNotebook((transaction) => undo(transaction, result)));
  }
  return result !== null;
}
