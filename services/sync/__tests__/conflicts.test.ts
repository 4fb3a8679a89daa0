import { advanceWords } from "@/database/enrichment-queue";
import { deleteFolder, restoreFolder } from "@/database/folders";
import { createNote, deleteNote, moveNote, renameNote } from "@/database/notes";
import { moveWords } from "@/database/placement";
import type { Transaction } from "@/database/sql";
import { changeWords, deleteWords, highlightWords, updateWord } from "@/database/words";
import { DAY, HOUR } from "@/domain/clock";
import { afterAnswer } from "@/domain/enrichment";
import { answerWord } from "@/domain/words";
import { placeholderItem } from "@/test/helpers/placeholder-ai";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { twoDevices } from "@/test/helpers/two-devices";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const miss = (id: string) => (transaction: Transaction) =>
  changeWords(transaction, [id], (word, now) => answerWord(word, "missed", now));
const enrich = (id: string) => (transaction: Transaction) =>
  advanceWords(transaction, [id], (word) => afterAnswer(word, placeholderItem(word)));

describe.each(["phone", "tablet"] as const)("when the %s syncs first", (first) => {
  test("a typed meaning outlives a later test answer", async () => {
    const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
    await later(phone, (transaction) => updateWord(transaction, cat.id, { meaning: "gato" }));
    await later(tablet, enrich(cat.id));
    await later(tablet, miss(cat.id));
    await meet(first);
    expect(await note.word("cat")).toMatchObject({
      meaning: "gato",
      reading: "reading of cat",
      editedFields: ["meaning"],
      fieldSources: { meaning: "manual", reading: "ai" },
      enrichSource: "mixed",
      mistakeCount: 1,
    });
  });

  test("each field takes its latest setting, a cleared one too", async () => {
    const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
    const early = { meaning: "early", memo: "early", reading: "early" };
    await later(phone, (transaction) => updateWord(transaction, cat.id, early));
    await later(tablet, (transaction) => updateWord(transaction, cat.id, { memo: "a slip" }));
    await later(tablet, (transaction) =>
      updateWord(transaction, cat.id, { meaning: "late", memo: "" })
    );
    await later(phone, miss(cat.id));
    await meet(first);
    expect(await note.word("cat")).toMatchObject({ meaning: "late", memo: null, reading: "early" });
  });

  test("a note keeps both its new title and its new place", async () => {
    const { phone, tablet, note, later, meet } = await twoDevices(server);
    await later(phone, (transaction) => renameNote(transaction, note.id, "Pets"));
    await later(tablet, (transaction) => moveNote(transaction, note.id, null));
    await meet(first);
    expect((await phone.library()).notes).toMatchObject([{ title: "Pets", folderId: null }]);
  });

  test("a corrected term drops machine text written for the old one", async () => {
    const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
    await later(phone, (transaction) => updateWord(transaction, cat.id, { term: "cart" }));
    await later(tablet, enrich(cat.id));
    await later(tablet, (transaction) => updateWord(transaction, cat.id, { reading: "typed" }));
    await meet(first);
    expect(await note.word("cart")).toMatchObject({
      meaning: null,
      examples: [],
      reading: "typed",
      enrichState: "pending",
    });
  });

  test("enrichment that lands after a delete brings nothing back", async () => {
    const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
    const dog = await note.word("dog");
    await later(phone, (transaction) => deleteWords(transaction, [cat.id]));
    await later(tablet, enrich(cat.id));
    await meet(first);
    expect(await note.terms()).toEqual(["dog"]);

    await later(phone, (transaction) => deleteNote(transaction, note.id));
    await later(tablet, enrich(dog.id));
    await meet(first);
    expect((await phone.library()).notes).toEqual([]);
  });

  test("a word added after its note was deleted brings the whole note back", async () => {
    const { phone, tablet, note, later, addLater, meet } = await twoDevices(server);
    await later(tablet, (transaction) => deleteNote(transaction, note.id));
    await addLater(phone, { term: "fox" });
    await meet(first);
    expect(await note.terms()).toEqual(["cat", "dog", "fox"]);
  });

  test("a test answer undoes the deletes above it, and no other", async () => {
    const { phone, tablet, folderId, note, cat, later, meet } = await twoDevices(server);
    const dog = await note.word("dog");
    await later(tablet, (transaction) => deleteWords(transaction, [cat.id, dog.id]));
    await later(tablet, (transaction) => deleteNote(transaction, note.id));
    await later(tablet, (transaction) => deleteFolder(transaction, folderId));
    await later(phone, miss(cat.id));
    await meet(first);
    expect((await phone.library()).folders).toMatchObject([{ noteCount: 1, mistakeCount: 1 }]);
    expect(await note.terms()).toEqual(["cat"]);
  });

  test("work done before a delete goes with it, and comes back with it", async () => {
    const { phone, tablet, folderId, note, later, addLater, meet } = await twoDevices(server);
    await addLater(phone, { term: "fox", meaning: "zorro" });
    await later(tablet, (transaction) => deleteFolder(transaction, folderId));
    await meet(first);
    expect(await phone.library()).toEqual({ folders: [], notes: [] });

    await later(tablet, (transaction) => restoreFolder(transaction, folderId));
    await meet(first);
    expect(await note.word("fox")).toMatchObject({ meaning: "zorro" });
  });

  test("a word moved out of a deleted note is starred in its new one", async () => {
    const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
    const pets = await later(phone, async (transaction) => {
      const created = await createNote(transaction, { title: "Pets", lang: "en", folderId: null });
      await moveWords(transaction, created.id, [cat]);
      await deleteNote(transaction, note.id);
      return created;
    });
    await later(tablet, (transaction) => highlightWords(transaction, [cat.id], true));
    await meet(first);
    expect((await phone.library()).notes).toMatchObject([{ title: "Pets" }]);
    expect(await phone.words(pets.id)).toMatchObject([{ term: "cat", highlighted: true }]);
  });

  test("a word added on both is one row with the text of both", async () => {
    const { phone, tablet, note, addLater, meet } = await twoDevices(server);
    const scanned = { sentence: "Don’t go.", source: "ai" } as const;
    await addLater(phone, { term: "Don’t", meaning: "do not", scanned });
    await addLater(tablet, { term: "don't", memo: "informal" });
    await meet(first);
    expect(await note.terms()).toEqual(["cat", "dog", "don't"]);
    expect(await note.word("don't")).toMatchObject({
      meaning: "do not",
      memo: "informal",
      sentence: "Don’t go.",
    });
  });
});

test("text typed into a word that was merged away reaches the one that remains", async () => {
  const { phone, tablet, note, later, addLater, meet } = await twoDevices(server);
  await addLater(phone, { term: "fox" });
  const { id } = await note.word("fox");
  await addLater(tablet, { term: "fox", memo: "sly" });
  await phone.sync();
  await tablet.sync();
  await later(phone, (transaction) => updateWord(transaction, id, { meaning: "zorro" }));
  await meet();
  expect(await note.terms()).toEqual(["cat", "dog", "fox"]);
  expect(await note.word("fox")).toMatchObject({ meaning: "zorro", memo: "sly" });
});

test.each([
  ["an hour slow", -HOUR],
  ["a day fast", DAY],
])("with a clock that is %s, each device can change the other's work", async (_name, skew) => {
  const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
  phone.clock.advance(skew);
  for (const [turn, device] of [phone, tablet, phone, tablet].entries()) {
    const meaning = `meaning ${turn}`;
    await later(device, (transaction) => updateWord(transaction, cat.id, { meaning }));
    await meet();
    expect(await note.word("cat")).toMatchObject({ meaning });
  }
  await later(skew < 0 ? phone : tablet, (transaction) => deleteNote(transaction, note.id));
  await meet();
  expect((await phone.library()).notes).toEqual([]);
});
