import type { TrackedWord } from "@/domain/enrichment";
import { NotebookError } from "@/domain/notebook-error";
import type { Note, Word } from "@/domain/records";
import { markDeleted } from "@/domain/stamps";
import { identityKey } from "@/domain/word-identity";
import type { WordSummary } from "@/domain/word-summary";
import { editWord, type WordEdits } from "@/domain/words";

import { saveWords } from "./save";
import {
  findRecord,
  requireLive,
  selectRecords,
  selectTrackedWords,
  selectWordSummaries,
} from "./select";
import { LIST, type Reader, type Transaction } from "./sql";
import { IS_LIVE_WORD } from "./tables";

const NOTE_WORDS_CLAUSES = `WHERE noteId = ? AND ${IS_LIVE_WORD} ORDER BY createdAt, id`;

/** Those of the words that are not deleted, in the order they were added. */
export function readLiveWords(reader: Reader, ids: readonly string[]): Promise<TrackedWord[]> {
  return selectTrackedWords(
    reader,
    `WHERE id IN ${LIST} AND ${IS_LIVE_WORD} ORDER BY createdAt, id`,
    JSON.stringify(ids)
  );
}

export interface NotePage {
  note: Note;
  /** In the order they were added. */
  words: WordSummary[];
}

export async function readNotePage(reader: Reader, noteId: string): Promise<NotePage | null> {
  const [note, words] = await Promise.all([
    findRecord(reader, "notes", noteId),
    selectWordSummaries(reader, NOTE_WORDS_CLAUSES, noteId),
  ]);
  return note && !note.deleted ? { note, words } : null;
}

/** Reads the complete records of a note's live words, in insertion order. */
export function readNoteWords(reader: Reader, noteId: string): Promise<TrackedWord[]> {
  return selectTrackedWords(reader, NOTE_WORDS_CLAUSES, noteId);
}

export async function readWordIds(reader: Reader, noteId: string): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    "SELECT id FROM words WHERE noteId = ? AND deletedAt IS NULL",
    noteId
  );
  return rows.map((row) => row.id);
}

export async function readWordPage(reader: Reader, wordId: string) {
  const [word] = await readLiveWords(reader, [wordId]);
  return word ? { word, note: await requireLive(reader, "notes", word.noteId) } : null;
}

/** The live notes that have this word. */
export function readNotesWith(reader: Reader, word: Pick<Word, "term" | "lang">): Promise<Note[]> {
  return selectRecords(
    reader,
    "notes",
    `WHERE id IN (SELECT noteId FROM words WHERE identityKey = ? AND ${IS_LIVE_WORD})`,
    identityKey(word)
  );
}

/** Applies a rule to live words. Returns those that it changed, as they were before. */
export async function changeWords(
  transaction: Transaction,
  ids: readonly string[],
  rule: (word: Word, now: number) => Word
): Promise<Word[]> {
  const changes = (await readLiveWords(transaction, ids))
    .map((before) => ({ before, after: rule(before, transaction.now) }))
    .filter(({ before, after }) => after !== before);
  await saveWords(
    transaction,
    changes.map(({ after }) => after)
  );
  return changes.map(({ before }) => before);
}

export async function updateWord(transaction: Transaction, id: string, edits: WordEdits) {
  const word = await requireLive(transaction, "words", id);
  const edited = editWord(word, edits, transaction.now);
  if (identityKey(edited) !== identityKey(word)) {
    const notes = await readNotesWith(transaction, edited);
    if (notes.some((note) => note.id === word.noteId)) {
      throw new NotebookError("duplicateTerm");
    }
  }
  await saveWords(transaction, edited === word ? [] : [edited]);
}

export function highlightWords(transaction: Transaction, ids: string[], highlighted: boolean) {
  return changeWords(transaction, ids, (word, now) => editWord(word, { highlighted }, now));
}

export function deleteWords(transaction: Transaction, ids: string[]) {
  return changeWords(transaction, ids, markDeleted);
}
