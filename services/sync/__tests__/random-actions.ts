import { advanceWords } from "@/database/enrichment-queue";
import { createFolder, deleteFolder, renameFolder, restoreFolder } from "@/database/folders";
import { createNote, deleteNote, moveNote, renameNote, restoreNote } from "@/database/notes";
import { addWords, copyWords, moveWords, restoreWords } from "@/database/placement";
import type { Transaction } from "@/database/sql";
import { changeWords, deleteWords, updateWord } from "@/database/words";
import { afterAnswer } from "@/domain/enrichment";
import type { NotebookRecord } from "@/domain/records";
import type { RecordLists } from "@/domain/sync/wire";
import { answerWord } from "@/domain/words";
import { placeholderItem } from "@/test/helpers/placeholder-ai";
import type { Random } from "@/test/helpers/random";

// Few, so that devices keep adding the same word.
const TERMS = ["sol", "Sol", "mar", "papa", "papá", "luz", "pan"];

/** One thing that a learner or the enrichment queue does, to records that a device has. */
export function actAtRandom(transaction: Transaction, random: Random, records: RecordLists) {
  const idOf = (list: NotebookRecord[], deleted = false) =>
    random.pick(list.filter((record) => record.deleted === deleted))?.id ?? "";
  const [folderId, noteId, id] = [idOf(records.folders), idOf(records.notes), idOf(records.words)];
  const place = (random.chance(70) && folderId) || null;
  const term = random.pick(TERMS);
  const text = `typed ${random.below(1e9)}`;
  const typing = random.pick([
    { meaning: text },
    { meaning: text, memo: text },
    { reading: text },
    { examples: [text] },
    { sentence: text },
    { meaning: "" },
  ]);

  const weighted: [number, () => Promise<unknown>][] = [
    [12, () => updateWord(transaction, id, typing)],
    [6, () => addWords(transaction, noteId, [{ term, lang: "es", ...typing }])],
    [4, () => changeWords(transaction, [id], (word, now) => answerWord(word, "missed", now))],
    [4, () => advanceWords(transaction, [id], (word) => afterAnswer(word, placeholderItem(word)))],
    [3, () => updateWord(transaction, id, { term })],
    [2, () => updateWord(transaction, id, { highlighted: random.chance(50) })],
    [3, () => moveWords(transaction, noteId, [{ id }])],
    [1, () => copyWords(transaction, noteId, [{ id }])],
    [2, () => deleteWords(transaction, [id])],
    [2, () => restoreWords(transaction, noteId, [{ id: idOf(records.words, true) }])],
    [2, () => createNote(transaction, { title: text, lang: "es", folderId: place })],
    [2, () => renameNote(transaction, noteId, text)],
    [1, () => moveNote(transaction, noteId, place)],
    [1, () => deleteNote(transaction, noteId)],
    [1, () => restoreNote(transaction, idOf(records.notes, true))],
    [1, () => createFolder(transaction, text)],
    [1, () => renameFolder(transaction, folderId, text)],
    [1, () => deleteFolder(transaction, folderId)],
    [1, () => restoreFolder(transaction, idOf(records.folders, true))],
  ];
  return random.pick(weighted.flatMap(([weight, act]) => Array<typeof act>(weight).fill(act)))();
}
