import type { NoteStock, TestPlan } from "@/domain/test-session";

import { readLibrary, type NoteSummary } from "./library";
import { LIST, type Reader } from "./sql";

export type TestNote = NoteSummary & NoteStock & { folderName?: string };

// Counting and drawing read indexes alone: 50,000 whole rows would take far too long.
const WITHOUT_MEANING =
  "words INDEXED BY wordsWithoutMeaning WHERE deletedAt IS NULL AND meaning IS NULL";

/** Every live note, with the counts from which any choice of test can be worked out. */
export async function readTestNotes(reader: Reader): Promise<TestNote[]> {
  const { folders, notes } = await readLibrary(reader);
  const gaps = await reader.query<NoteStock["withoutMeaning"] & { noteId: string }>(
    `SELECT noteId, count(*) AS "all", sum(mistakeCount > 0) AS mistakes
     FROM ${WITHOUT_MEANING} GROUP BY noteId`
  );
  return notes.map((note) => ({
    ...note,
    folderName: folders.find(({ id }) => id === note.folderId)?.name,
    withoutMeaning: gaps.find(({ noteId }) => noteId === note.id) ?? { all: 0, mistakes: 0 },
  }));
}

/** The ids of a random sample of the words that match. */
export async function drawWords(reader: Reader, plan: TestPlan): Promise<string[]> {
  const hasMeaning = `rowid NOT IN (SELECT rowid FROM ${WITHOUT_MEANING})`;
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM words WHERE rowid IN (
       SELECT rowid FROM words INDEXED BY wordsByNote
       WHERE noteId IN (SELECT id FROM liveNotes WHERE id IN ${LIST})
         AND deletedAt IS NULL AND mistakeCount >= ?
         AND ${plan.direction === "meaningToTerm" ? hasMeaning : "true"}
       ORDER BY random() LIMIT ?)`,
    JSON.stringify(plan.noteIds),
    plan.source === "mistakes" ? 1 : 0,
    plan.length
  );
  return rows.map((row) => row.id);
}
