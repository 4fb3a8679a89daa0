import { arrangeWords, WHOLE_NOTE } from "@/domain/note-view";
import { createFakeClock } from "@/test/helpers/clock";
import { numberedTerms, openTestNotebook, seedNote } from "@/test/helpers/notebook";

import type { Notebook } from "../notebook";
import { copyWords, moveWords, restoreWords } from "../placement";
import { readRecentlyDeleted } from "../recently-deleted";
import { deleteWords, readNotesWith, updateWord } from "../words";

let notebook: Notebook;
beforeEach(async () => {
  notebook = await openTestNotebook({ clock: createFakeClock(Date.parse("2027-01-01T09:00:00Z")) });
});

describe("identity", () => {
  it.each([
    ["caf\u00e9", "cafe\u0301"],
    ["Árbol", "árbol"],
    ["don’t", "don't"],
    ["give up", " give\u00a0 up\n"],
  ])("takes %j and %j for one word", async (first, second) => {
    const note = await seedNote(notebook, [first]);
    expect((await note.add(second)).duplicates).toHaveLength(1);
    expect(await note.terms()).toEqual([first]);
  });

  it("keeps apart words that only look alike, and cuts no character", async () => {
    const note = await seedNote(notebook, ["年", "年々", "𠮟る", "𠮟".repeat(64)], { lang: "ja" });
    await note.add({ term: "papa", lang: "es" }, { term: "papá", lang: "es" });
    expect(await note.terms()).toEqual(["年", "年々", "𠮟る", "𠮟".repeat(64), "papa", "papá"]);
  });

  it("names the notes that have a word", async () => {
    await seedNote(notebook, ["Stock"], { title: "Soups" });
    await seedNote(notebook, ["stock"], { title: "Español", lang: "es" });
    const notes = await notebook.read((reader) =>
      readNotesWith(reader, { term: "stock", lang: "en" })
    );
    expect(notes.map(({ title }) => title)).toEqual(["Soups"]);
  });

  it("refuses to rename, move or restore onto a word of the note, and loses no text", async () => {
    const home = await seedNote(notebook, [{ term: "bank", meaning: "shore" }, "bench"]);
    const away = await seedNote(notebook, [{ term: "Bank", meaning: "money" }]);
    const [bank, bench, visitor] = [
      await home.word("bank"),
      await home.word("bench"),
      await away.word("Bank"),
    ];

    await expect(
      notebook.write((transaction) => updateWord(transaction, bench.id, { term: "BANK" }))
    ).rejects.toMatchObject({ code: "duplicateTerm" });
    const moved = await notebook.write((transaction) => moveWords(transaction, home.id, [visitor]));
    expect(moved.duplicates).toHaveLength(1);
    expect(await home.words()).toEqual([bank, bench]);
    expect(await away.words()).toEqual([visitor]);

    await notebook.write((transaction) => deleteWords(transaction, [bank.id]));
    await home.add({ term: "bank", meaning: "to tilt" });
    const restored = await notebook.write((transaction) =>
      restoreWords(transaction, home.id, [bank])
    );
    expect(restored.duplicates).toMatchObject([{ meaning: "shore" }]);
    expect(await notebook.read(readRecentlyDeleted)).toMatchObject([{ id: bank.id }]);
  });
});

describe("limits", () => {
  it("adds what fits and hands back the rest", async () => {
    const note = await seedNote(notebook, numberedTerms(498));
    const { placed, duplicates, overflow } = await note.add("word 7", "one", "two", "three");
    expect([placed, duplicates, overflow].map((words) => words.map(({ term }) => term))).toEqual([
      ["one", "two"],
      ["word 7"],
      ["three"],
    ]);
  });

  it("refuses text past its limit, and writes none of the batch", async () => {
    const note = await seedNote(notebook);
    await expect(
      note.add("fine", { term: "long", meaning: "x".repeat(301) })
    ).rejects.toMatchObject({
      code: "invalidText",
    });
    expect(await note.terms()).toEqual([]);
  });
});

describe("editing", () => {
  it("marks typed text as the learner's, and frees a cleared field", async () => {
    const note = await seedNote(notebook, [{ term: "leaf", meaning: "hoja" }]);
    const { id, ...created } = await note.word("leaf");
    expect(created).toMatchObject({
      editedFields: ["meaning"],
      fieldSources: { meaning: "manual" },
    });

    await notebook.write((transaction) => updateWord(transaction, id, { meaning: " " }));
    const cleared = await note.word("leaf");
    expect(cleared).toMatchObject({ meaning: null, editedFields: [] });
    expect(cleared.fieldSources).toEqual({});
    expect(cleared.updatedAt).toBe("2027-01-01T09:00:01.000Z");
    expect(cleared.editedAt.meaning).toBe(cleared.updatedAt);
  });

  it("stores text without control characters or half characters", async () => {
    const note = await seedNote(notebook, [
      { term: "a\u0000b\ud83d", memo: "one\r\ntwo\u0007 😀" },
    ]);
    expect(await note.words()).toMatchObject([{ term: "ab", memo: "one\ntwo 😀" }]);
  });

  it("copies an entry under a new id", async () => {
    const source = await seedNote(notebook, [{ term: "leaf", meaning: "hoja", highlighted: true }]);
    const target = await seedNote(notebook);
    const original = await source.word("leaf");
    await notebook.write((transaction) => copyWords(transaction, target.id, [original]));
    const copy = await target.word("leaf");
    expect(copy).toMatchObject({ meaning: "hoja", highlighted: true, editedFields: ["meaning"] });
    expect(copy.id).not.toBe(original.id);
    expect(await source.words()).toEqual([original]);
  });
});

describe("alphabetical order", () => {
  it.each([
    ["es", ["zorro", "árbol", "ñu", "nube"], ["árbol", "nube", "ñu", "zorro"]],
    ["ja", ["山 やま", "カメラ", "学校 がっこう", "雨 あめ"], ["雨", "学校", "カメラ", "山"]],
    ["zh", ["一 yī", "行 háng", "马 mǎ", "妈 mā", "爱 ài"], ["爱", "行", "妈", "马", "一"]],
  ] as const)("follows the dictionaries of %s", async (lang, entries, expected) => {
    const seeds = entries
      .map((entry) => entry.split(" "))
      .map(([term = "", reading]) => ({ term, reading }));
    const note = await seedNote(notebook, seeds, { lang });
    const sorted = arrangeWords(await note.words(), lang, { ...WHOLE_NOTE, sort: "alphabetical" });
    expect(sorted.map(({ term }) => term)).toEqual(expected);
  });
});
