import fc from "fast-check";

import { LIMITS } from "@/domain/limits";
import { NotebookError } from "@/domain/notebook-error";
import { answerWord } from "@/domain/words";
import { openTestNotebook } from "@/test/helpers/notebook";

import { createFolder, deleteFolder, restoreFolder } from "../folders";
import { readLibrary } from "../library";
import type { Notebook } from "../notebook";
import { createNote, deleteNote, moveNote, restoreNote } from "../notes";
import { addWords, copyWords, moveWords, restoreWords } from "../placement";
import { selectRecords } from "../select";
import type { Transaction } from "../sql";
import { changeWords, deleteWords, readNotePage, updateWord } from "../words";

// Small limits, so that short runs keep meeting them.
jest.mock("@/domain/limits", () => {
  const actual = jest.requireActual("@/domain/limits");
  return { ...actual, LIMITS: { ...actual.LIMITS, wordsPerNote: 4, notesPerAccount: 3 } };
});

interface Targets {
  folderId: string;
  noteId: string;
  word: { id: string; noteId: string };
  terms: string[];
}
type Action = (transaction: Transaction, targets: Targets) => Promise<unknown>;

const ACTIONS = {
  createFolder: (transaction) => createFolder(transaction, "Folder"),
  createNote: (transaction, { folderId }) =>
    createNote(transaction, { title: "Note", lang: "es", folderId: folderId || null }),
  moveNote: (transaction, { noteId, folderId }) => moveNote(transaction, noteId, folderId || null),
  add: (transaction, { noteId, terms }) =>
    addWords(
      transaction,
      noteId,
      terms.map((term) => ({ term, lang: "es", meaning: transaction.newId() }))
    ),
  rename: (transaction, { word, terms }) => updateWord(transaction, word.id, { term: terms[0] }),
  move: (transaction, { word, noteId }) => moveWords(transaction, noteId, [word]),
  copy: (transaction, { word, noteId }) => copyWords(transaction, noteId, [word]),
  miss: (transaction, { word }) =>
    changeWords(transaction, [word.id], (stored, now) => answerWord(stored, "missed", now)),
  deleteWord: (transaction, { word }) => deleteWords(transaction, [word.id]),
  deleteNote: (transaction, { noteId }) => deleteNote(transaction, noteId),
  deleteFolder: (transaction, { folderId }) => deleteFolder(transaction, folderId),
  restoreWord: (transaction, { word }) => restoreWords(transaction, word.noteId, [word]),
  restoreNote: (transaction, { noteId }) => restoreNote(transaction, noteId),
  restoreFolder: (transaction, { folderId }) => restoreFolder(transaction, folderId),
} satisfies Record<string, Action>;
type ActionName = keyof typeof ACTIONS;

const UNDO: Partial<Record<ActionName, Action>> = {
  deleteWord: ACTIONS.restoreWord,
  deleteNote: ACTIONS.restoreNote,
  deleteFolder: ACTIONS.restoreFolder,
};

const step = fc.record({
  name: fc.constantFrom<ActionName>("add", "createNote", ...(Object.keys(ACTIONS) as ActionName[])),
  pick: fc.nat(1_000),
  terms: fc.array(fc.constantFrom("sol", "Sol", "mar", "papa", "papá", "PAPÁ", "luz", "pan"), {
    minLength: 1,
    maxLength: 4,
  }),
});

function observe(notebook: Notebook) {
  return notebook.read(async (reader) => {
    const library = await readLibrary(reader);
    const pages = await Promise.all(library.notes.map(({ id }) => readNotePage(reader, id)));
    return {
      folders: await selectRecords(reader, "folders", "ORDER BY rowid"),
      notes: await selectRecords(reader, "notes", "ORDER BY rowid"),
      words: await selectRecords(reader, "words", "ORDER BY rowid"),
      shown: { library, rows: pages.map((page) => page?.words.map(({ id }) => id).sort()) },
    };
  });
}
type State = Awaited<ReturnType<typeof observe>>;

function expectSound({ folders, notes, words, shown }: State, before: State) {
  const liveNotes = notes.filter(
    (note) => !note.deletedAt && !folders.find(({ id }) => id === note.folderId)?.deletedAt
  );
  expect(shown.library.notes.map(({ id }) => id).sort()).toEqual(
    liveNotes.map(({ id }) => id).sort()
  );
  expect(liveNotes.length).toBeLessThanOrEqual(LIMITS.notesPerAccount);
  shown.library.notes.forEach((note, index) => {
    const inside = words.filter((word) => word.noteId === note.id && !word.deletedAt);
    expect(shown.rows[index]).toEqual(inside.map(({ id }) => id).sort());
    expect(note.wordCount).toBe(new Set(inside.map(({ term }) => term.toLowerCase())).size);
    expect(note.wordCount).toBe(inside.length);
    expect(note.wordCount).toBeLessThanOrEqual(LIMITS.wordsPerNote);
    expect(note.mistakeCount).toBe(inside.filter((word) => word.mistakeCount > 0).length);
  });
  expect(words.slice(0, before.words.length).map(({ meaning }) => meaning)).toEqual(
    before.words.map(({ meaning }) => meaning)
  );
}

it("keeps counts, identity, limits and restores right under random actions", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 60 }),
    async (steps) => {
      const notebook = await openTestNotebook();
      let state = await observe(notebook);
      for (const { name, pick, terms } of steps) {
        const before = state;
        const targets = {
          folderId: before.folders[pick % (before.folders.length + 1)]?.id ?? "",
          noteId: before.notes[pick % before.notes.length]?.id ?? "",
          word: before.words[pick % before.words.length] ?? { id: "", noteId: "" },
          terms,
        };
        const run = (action: Action) =>
          notebook.write((transaction) => action(transaction, targets));
        await run(ACTIONS[name]).catch(async (error: unknown) => {
          expect(error).toBeInstanceOf(NotebookError);
          expect(await observe(notebook)).toEqual(before);
        });
        state = await observe(notebook);
        expectSound(state, before);

        const undo = UNDO[name];
        if (undo && JSON.stringify(state.shown) !== JSON.stringify(before.shown)) {
          await run(undo);
          expect((await observe(notebook)).shown).toEqual(before.shown);
          await run(ACTIONS[name]);
          state = await observe(notebook);
        }
      }
    }
  );
  await fc.assert(property, { seed: 20_270_107, numRuns: 40 });
});
