import { refillKind, requeue, type TrackedWord } from "@/domain/enrichment";
import { uneditedFields } from "@/domain/entry";
import { LIMITS } from "@/domain/limits";

import { saveWords } from "./save";
import { selectTrackedWords } from "./select";
import { LIST, type Reader, type Transaction } from "./sql";
import { IS_LIVE_WORD } from "./tables";
import { readLiveWords } from "./words";

// The queue is the words table itself, so it survives whatever the words survive.
const WAITING = `INDEXED BY waitingWords
  WHERE enrichState IN ('pending', 'enriching') AND ${IS_LIVE_WORD}`;
const FOR_DICTIONARY = `${WAITING} AND (progress IS NULL) = 1`;
const FOR_AI = `${WAITING} AND (progress IS NULL) = 0 AND id NOT IN ${LIST}`;
const DUE_AT = "coalesce(progress ->> 'dueAt', 0)";

// What the learner touched last goes first; the words of one scan follow in page order.
const NEXT_BATCH = `ORDER BY updatedAt DESC, createdAt LIMIT ${LIMITS.termsPerBatch}`;

export function nextForDictionary(reader: Reader): Promise<TrackedWord[]> {
  return selectTrackedWords(reader, `${FOR_DICTIONARY} ${NEXT_BATCH}`);
}

export function nextForAi(reader: Reader, inFlightIds: string[], now: number) {
  const clauses = `${FOR_AI} AND ${DUE_AT} <= ? ${NEXT_BATCH}`;
  return selectTrackedWords(reader, clauses, JSON.stringify(inFlightIds), now);
}

/** When the next word that waits for a retry is due. */
export async function nextRetryAt(reader: Reader, inFlightIds: string[]): Promise<number | null> {
  const [row] = await reader.query<{ dueAt: number | null }>(
    `SELECT min(${DUE_AT}) AS dueAt FROM words ${FOR_AI}`,
    JSON.stringify(inFlightIds)
  );
  return row?.dueAt ?? null;
}

/**
 * Moves live words along the queue, as they are now rather than as they were when a request left.
 * `step` returns null for a word to leave alone. Returns the moved words as they were before.
 */
export async function advanceWords(
  transaction: Transaction,
  ids: string[],
  step: (word: TrackedWord, now: number) => TrackedWord | null
): Promise<TrackedWord[]> {
  const moves = (await readLiveWords(transaction, ids)).flatMap((before) => {
    const after = step(before, transaction.now);
    return after ? [{ before, after }] : [];
  });
  const stamped = moves.filter(({ before, after }) => after.updatedAt !== before.updatedAt);
  await saveWords(
    transaction,
    stamped.map(({ after }) => after)
  );
  await transaction.query(
    `UPDATE words SET progress = moved.value ->> 'progress'
     FROM json_each(?) AS moved WHERE words.id = moved.value ->> 'id'`,
    JSON.stringify(moves.map(({ after }) => ({ id: after.id, progress: after.progress })))
  );
  transaction.announce("words", ...moves.map(({ after }) => `note:${after.noteId}` as const));
  return moves.map(({ before }) => before);
}

export function retryWords(transaction: Transaction, ids: string[]) {
  return advanceWords(transaction, ids, (word, now) =>
    word.enrichState === "failed" ? requeue(word, word.progress?.rewrite ?? [], now) : null
  );
}

export function dismissFailures(transaction: Transaction, ids: string[]) {
  return advanceWords(transaction, ids, (word) =>
    word.enrichState === "failed"
      ? { ...word, progress: { ...word.progress, isDismissed: true } }
      : null
  );
}

/** Queues those of the words for which Refill has this kind of work. */
export function refillWords(transaction: Transaction, ids: string[], kind: "fill" | "rewrite") {
  return advanceWords(transaction, ids, (word, now) =>
    refillKind(word) === kind
      ? requeue(word, kind === "rewrite" ? uneditedFields(word) : [], now)
      : null
  );
}
