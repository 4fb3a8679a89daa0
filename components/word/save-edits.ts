import { requireLive } from "@/database/select";
import type { Transaction } from "@/database/sql";
import { changeWords, updateWord } from "@/database/words";
import type { EntryField } from "@/domain/records";
import { revertEntry, type WordEdits } from "@/domain/words";
import { explainRefusal, workspace, writeWithUndo } from "@/store/workspace";

/** The save that is waiting for its turn at the database, if any. */
let queued: { target: string; edits: WordEdits; outcome: Promise<string | null> } | null = null;

/**
 * Resolves with what to show beside the field if the edits were refused, or else with null. Keystrokes
 * that outrun a slow disk share one write, so saving never falls behind typing.
 */
export function saveEdits(wordId: string, edits: WordEdits): Promise<string | null> {
  const target = [wordId, ...Object.keys(edits)].join();
  if (queued?.target === target) {
    queued.edits = edits;
    return queued.outcome;
  }
  const writing = workspace().notebook.write((transaction) => {
    queued = queued === save ? null : queued;
    return updateWord(transaction, wordId, save.edits);
  });
  const save: NonNullable<typeof queued> = {
    target,
    edits,
    outcome: writing.then(() => null, explainRefusal),
  };
  queued = save;
  return save.outcome;
}

/** Changes an entry in one tap. Undo puts back its term, its machine text and the `edited` fields. */
export function changeEntry(
  message: string,
  wordId: string,
  edited: EntryField[],
  change: (transaction: Transaction) => Promise<unknown>
) {
  return writeWithUndo(
    message,
    async (transaction) => {
      const before = await requireLive(transaction, "words", wordId);
      await change(transaction);
      return before;
    },
    async (transaction, before) => {
      await updateWord(transaction, wordId, { term: before.term });
      await changeWords(transaction, [wordId], (word, now) =>
        revertEntry(word, before, edited, now)
      );
    }
  );
}
