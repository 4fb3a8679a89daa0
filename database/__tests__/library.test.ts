import { createDisk, numberedTerms, openTestNotebook, seedNote } from "@/test/helpers/notebook";

import { createFolder, deleteFolder, restoreFolder } from "../folders";
import { readLibrary } from "../library";
import { deleteNote, restoreNote } from "../notes";
import { readRecentlyDeleted } from "../recently-deleted";
import { requireRecord } from "../select";
import { deleteWords, updateWord } from "../words";

async function filedNote() {
  const disk = await createDisk();
  const notebook = await openTestNotebook({ disk });
  const folder = await notebook.write((transaction) => createFolder(transaction, "Verbs"));
  const note = await seedNote(notebook, ["run", "walk"], { folderId: folder.id });
  return { disk, notebook, folder, note };
}

it("restores a folder after a restart with all but the word deleted before it", async () => {
  const { disk, notebook, folder, note } = await filedNote();
  const { id } = await note.word("run");
  await notebook.write((transaction) => deleteWords(transaction, [id]));
  await notebook.write((transaction) => deleteFolder(transaction, folder.id));

  const restarted = await openTestNotebook({ disk });
  expect(await restarted.read(readLibrary)).toEqual({ folders: [], notes: [] });
  await restarted.write((transaction) => restoreFolder(transaction, folder.id));

  expect(await note.terms()).toEqual(["walk"]);
  expect((await restarted.read(readLibrary)).folders).toMatchObject([
    { noteCount: 1, wordCount: 1 },
  ]);
  expect(await restarted.read(readRecentlyDeleted)).toMatchObject([{ kind: "word", label: "run" }]);
});

it("restores a note of a deleted folder outside it", async () => {
  const { notebook, folder, note } = await filedNote();
  await notebook.write((transaction) => deleteNote(transaction, note.id));
  await notebook.write((transaction) => deleteFolder(transaction, folder.id));
  await notebook.write((transaction) => restoreNote(transaction, note.id));
  expect(await notebook.read(readLibrary)).toMatchObject({
    folders: [],
    notes: [{ folderId: null, wordCount: 2 }],
  });
});

it("stamps a delete a second after everything inside", async () => {
  const { notebook, folder, note } = await filedNote();
  const { id } = await note.word("run");
  for (const memo of ["one", "two", "three"]) {
    await notebook.write((transaction) => updateWord(transaction, id, { memo }));
  }
  await notebook.write((transaction) => deleteFolder(transaction, folder.id));
  const word = await notebook.read((reader) => requireRecord(reader, "words", id));
  const deleted = await notebook.read((reader) => requireRecord(reader, "folders", folder.id));
  expect(word).toMatchObject({ deleted: true, deletedAt: null });
  expect(Date.parse(deleted.updatedAt) - Date.parse(word.updatedAt)).toBe(1_000);
});

it("holds the limit of 100 notes on create and on restore", async () => {
  const { notebook, folder } = await filedNote();
  await notebook.write((transaction) => deleteFolder(transaction, folder.id));
  for (const title of numberedTerms(100)) {
    await seedNote(notebook, [], { title });
  }
  const refusal = { code: "notesFull" };
  await expect(seedNote(notebook)).rejects.toMatchObject(refusal);
  await expect(
    notebook.write((transaction) => restoreFolder(transaction, folder.id))
  ).rejects.toMatchObject(refusal);
  const { notes } = await notebook.read(readLibrary);
  expect(notes.map(({ title }) => title)).toEqual(numberedTerms(100));
});

it("leaves the data as it was, and announces nothing, when the disk is full", async () => {
  const { disk, notebook, note } = await filedNote();
  const listener = jest.fn();
  notebook.subscribe(listener);
  disk.exec("PRAGMA max_page_count = 1");
  await expect(note.add(...numberedTerms(400))).rejects.toThrow("full");
  expect(await note.terms()).toEqual(["run", "walk"]);
  expect(listener).not.toHaveBeenCalled();

  disk.exec("PRAGMA max_page_count = 10000");
  await note.add("leap");
  expect(listener).toHaveBeenCalledWith(expect.arrayContaining([`note:${note.id}`, "unsent"]));
});

it("does not open a notebook that a newer release wrote", async () => {
  const disk = await createDisk();
  disk.exec("PRAGMA user_version = 999");
  await expect(openTestNotebook({ disk })).rejects.toThrow("newer Gleanleaf");
});
