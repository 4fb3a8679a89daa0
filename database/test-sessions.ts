import { NotebookError } from "@/domain/notebook-error";
import type { TestResult } from "@/domain/records";
import { toStamp } from "@/domain/stamps";
import {
  progressOf,
  type TestPlan,
  type TestProgress,
  type TestSession,
} from "@/domain/test-session";
import { answerWord } from "@/domain/words";

import type { Reader, Transaction } from "./sql";
import { drawWords } from "./test-stock";
import { changeWords, readLiveWords } from "./words";

/** Only the latest test is kept. What earlier ones found lives on in their words. */
async function saveSession(transaction: Transaction, session: TestSession) {
  await transaction.query("DELETE FROM testSessions");
  await transaction.query(
    "INSERT INTO testSessions (id, session) VALUES (?, ?)",
    session.id,
    JSON.stringify(session)
  );
  transaction.announce("tests");
}

export async function readLatestTest(reader: Reader): Promise<TestProgress | null> {
  const [row] = await reader.query<{ session: string }>("SELECT session FROM testSessions");
  if (!row) {
    return null;
  }
  const session = JSON.parse(row.session) as TestSession;
  return progressOf(session, await readLiveWords(reader, session.wordIds));
}

export async function readTest(reader: Reader, id: string): Promise<TestProgress | null> {
  const test = await readLatestTest(reader);
  return test?.session.id === id ? test : null;
}

async function begin(
  transaction: Transaction,
  { noteIds, direction }: Pick<TestSession, "noteIds" | "direction">,
  wordIds: string[]
): Promise<string> {
  if (wordIds.length === 0) {
    throw new NotebookError("missing");
  }
  const shuffled = await transaction.query<{ value: string }>(
    "SELECT value FROM json_each(?) ORDER BY random()",
    JSON.stringify(wordIds)
  );
  const id = transaction.newId();
  await saveSession(transaction, {
    id,
    noteIds,
    direction,
    wordIds: shuffled.map((row) => row.value),
    answers: [],
    startedAt: toStamp(transaction.now),
    finishedAt: null,
  });
  return id;
}

/** Resolves with the new test's id. */
export async function startTest(transaction: Transaction, plan: TestPlan): Promise<string> {
  return begin(transaction, plan, await drawWords(transaction, plan));
}

/** Starts a test of the words that were missed in another. */
export function startReview(transaction: Transaction, { session, missed }: TestProgress) {
  return begin(
    transaction,
    session,
    missed.map((word) => word.id)
  );
}

/** Saves an answer in the test and in its word. A card that is not waiting for one is left alone. */
export async function answerCard(
  transaction: Transaction,
  testId: string,
  wordId: string,
  result: TestResult
): Promise<void> {
  const test = await readTest(transaction, testId);
  if (!test?.remaining.some((word) => word.id === wordId)) {
    return;
  }
  await changeWords(transaction, [wordId], (word, now) => answerWord(word, result, now));
  await saveSession(transaction, {
    ...test.session,
    answers: [...test.session.answers, { wordId, result }],
    finishedAt: test.remaining.length === 1 ? toStamp(transaction.now) : null,
  });
}
