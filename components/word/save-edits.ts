import { requireLive } from "@/database/select";
import type { Transaction } from "@/database/sql";
import { changeWords, updateWord } from "@/database/words";
import type { EntryField } from "@/domain/records";
import { revertEntry, type WordEdits } from "@/domain/words";
import { explainRefusal, workspace, writeWithUndo } from "@/store/workspace";

interface QueuedSave {
  /** The word id and the names of the edited fields. */
  key: string;
  edits: WordEdits;
  result: Promise<string | null>;
}

/** The latest save whose transaction has not started. */
let queuedSave: QueuedSave | null = null;

function dequeueSave(save: QueuedSave): void {
  if (queuedSave === save) {
    queuedSave = null;
  }
}

/**
 * Resolves with the field's error message if `edits` is rejected, otherwise with null. Consecutive
 * edits of one field are coalesced into one write, so a slow disk builds no backlog.
 */
export function saveEdits(wordId: string, edits: WordEdits): Promise<string | null> {
  const key = [wordId, ...Object.keys(edits)].join();
  if (queuedSave?.key === key) {
    queuedSave.edits = edits;
    return queuedSave.result;
  }
  const result = workspace()
    .notebook.write((transaction) => {
      dequeueSave(save);
      return updateWord(transaction, wordId, save.edits);
    })
    .then(() => null, explainRefusal)
    // The callback above never runs if BEGIN fails.
    .finally(() => dequeueSave(save));
  const save: QueuedSave = { key, edits, result };
  queuedSave = save;
  return result;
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
