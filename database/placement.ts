import { placeInNote, type Placeable, type Placement } from "@/domain/placement";
import type { Stamp, Word } from "@/domain/records";
import { markRestored, setAt, setByLearner, toStamp } from "@/domain/stamps";
import { copyWord, createWord, type WordDraft } from "@/domain/words";

import { saveWords } from "./save";
import { requireLive, selectRecords } from "./select";
import { LIST, type Transaction } from "./sql";
import { readLiveWords } from "./words";

/** `placed` holds the words as saved. The other lists hold what was asked for and left alone. */
export type Placed<Item> = Omit<Placement<Item>, "placed"> & { placed: Word[] };

/** One of the four ways for words to enter a note, which all keep its identity rule and limit. */
export type Place<Item> = (
  transaction: Transaction,
  noteId: string,
  items: readonly Item[]
) => Promise<Placed<Item>>;

type WordReference = Pick<Word, "id">;

async function enterNote<Item extends Placeable>(
  transaction: Transaction,
  noteId: string,
  items: readonly Item[],
  /** `addedAt` rises from word to word, which keeps new words in the order given. */
  toWord: (item: Item, addedAt: Stamp) => Word
): Promise<Placed<Item>> {
  await requireLive(transaction, "notes", noteId);
  const [present] = await transaction.query<{ keys: string; lastAdded: Stamp | null }>(
    `SELECT json_group_array(identityKey) AS keys, max(createdAt) AS lastAdded
     FROM words WHERE noteId = ? AND deletedAt IS NULL`,
    noteId
  );
  const placement = placeInNote(items, JSON.parse(present?.keys ?? "[]") as string[]);
  const start = Math.max(transaction.now, Date.parse(present?.lastAdded ?? toStamp(0)) + 1);
  const placed = placement.placed.map((item, index) => toWord(item, toStamp(start + index)));
  await saveWords(transaction, placed);
  return { ...placement, placed };
}

export function idsOf(words: readonly WordReference[]): string[] {
  return words.map((word) => word.id);
}

export const addWords: Place<WordDraft> = (transaction, noteId, drafts) =>
  enterNote(transaction, noteId, drafts, (draft, createdAt) => ({
    ...createWord(transaction.newId(), noteId, draft, transaction.now),
    createdAt,
  }));

export const copyWords: Place<WordReference> = async (transaction, noteId, references) => {
  const words = await readLiveWords(transaction, idsOf(references));
  return enterNote(transaction, noteId, words, (word, createdAt) => ({
    ...copyWord(word, transaction.newId(), noteId, transaction.now),
    createdAt,
  }));
};

export const moveWords: Place<WordReference> = async (transaction, noteId, references) => {
  const words = await readLiveWords(transaction, idsOf(references));
  return enterNote(transaction, noteId, words, (word) =>
    setByLearner(word, { noteId }, transaction.now)
  );
};

export const restoreWords: Place<WordReference> = async (transaction, noteId, references) => {
  const words = await selectRecords(
    transaction,
    "words",
    `WHERE id IN ${LIST} AND +deletedAt IS NOT NULL ORDER BY createdAt`,
    JSON.stringify(idsOf(references))
  );
  return enterNote(transaction, noteId, words, (word) => {
    const restored = markRestored(word, transaction.now);
    return word.noteId === noteId ? restored : setAt(restored, { noteId }, restored.updatedAt);
  });
};
