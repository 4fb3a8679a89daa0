import { randomUUID } from "node:crypto";

import initSqlJs, { type Database } from "sql.js";

import { openNotebook, type Notebook } from "@/database/notebook";
import { createNote, type NoteDraft } from "@/database/notes";
import { addWords } from "@/database/placement";
import type { Connection, SqlValue } from "@/database/sql";
import { readNoteWords } from "@/database/words";
import type { Clock } from "@/domain/clock";
import type { WordDraft } from "@/domain/words";

import { createFakeClock } from "./clock";

const engine = initSqlJs();

/** A real SQLite database in memory. It outlives `close`, as a file does, so a test can restart. */
export async function createDisk(): Promise<Database> {
  return new (await engine).Database();
}

export function connect(disk: Database): Connection {
  return {
    execAsync: async (source) => void disk.exec(source),
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      disk.each(
        source,
        parameters,
        (row) => rows.push(row as Row),
        () => {}
      );
      return rows;
    },
    closeAsync: async () => {},
  };
}

export async function openTestNotebook(
  parts: { clock?: Clock; disk?: Database; newId?: () => string } = {}
) {
  const { clock = createFakeClock(), disk = await createDisk(), newId = randomUUID } = parts;
  return openNotebook({ connection: connect(disk), clock, newId });
}

type WordSeed = string | (Partial<WordDraft> & { term: string });

/** A new note, with short ways to add to it and read it. */
export async function seedNote(
  notebook: Notebook,
  seeds: WordSeed[] = [],
  draft: Partial<NoteDraft> = {}
) {
  const note = await notebook.write((transaction) =>
    createNote(transaction, { title: "Chapter 1", lang: "en", folderId: null, ...draft })
  );
  const toDraft = (seed: WordSeed) => ({
    lang: note.lang,
    ...(typeof seed === "string" ? { term: seed } : seed),
  });
  const add = (...more: WordSeed[]) =>
    notebook.write((transaction) => addWords(transaction, note.id, more.map(toDraft)));
  const words = () => notebook.read((reader) => readNoteWords(reader, note.id));
  const terms = async () => (await words()).map(({ term }) => term);
  async function word(term: string) {
    const found = (await words()).find((candidate) => candidate.term === term);
    if (!found) {
      throw new Error(`"${term}" is not in the note`);
    }
    return found;
  }
  await add(...seeds);
  return { id: note.id, add, words, terms, word };
}

export function numberedTerms(count: number, stem = "word"): string[] {
  return Array.from({ length: count }, (_value, index) => `${stem} ${index + 1}`);
}
