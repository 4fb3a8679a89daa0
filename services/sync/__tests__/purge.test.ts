import { deleteFolder, restoreFolder } from "@/database/folders";
import { createNote, deleteNote, restoreNote } from "@/database/notes";
import { moveWords } from "@/database/placement";
import { readRecentlyDeleted } from "@/database/recently-deleted";
import { deleteWords, updateWord } from "@/database/words";
import { DAY } from "@/domain/clock";
import { purgeExpired } from "@/server/sync/purge";
import { createFakeClock } from "@/test/helpers/clock";
import { losingReplies } from "@/test/helpers/device";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { twoDevices } from "@/test/helpers/two-devices";

const clock = createFakeClock();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

async function passDaysOnServer(days: number) {
  clock.advance(days * DAY);
  await purgeExpired(server.database, clock.now());
}

test("the 30 days run from the server's receipt, whatever a device's clock says", async () => {
  const { phone, tablet, note, later, meet } = await twoDevices(server);
  await later(phone, (transaction) => deleteNote(transaction, note.id));
  phone.clock.advance(400 * DAY);
  await passDaysOnServer(40);
  await meet();
  await passDaysOnServer(29);
  await meet();
  expect(await phone.read(readRecentlyDeleted)).toMatchObject([{ label: "Chapter 1", count: 2 }]);

  await passDaysOnServer(1);
  await meet();
  expect(await tablet.records()).toMatchObject({ folders: [{}], notes: [], words: [] });
});

test("a device that returns after 45 days learns of purged deletes, and its new work arrives", async () => {
  const { phone, tablet, note, cat, later, addLater, meet } = await twoDevices(server);
  await later(phone, (transaction) => updateWord(transaction, cat.id, { memo: "before" }));
  await later(tablet, (transaction) => deleteWords(transaction, [cat.id]));
  await tablet.sync();
  await addLater(phone, { term: "fox", meaning: "zorro" });
  await passDaysOnServer(45);
  await meet();
  expect(await note.words()).toMatchObject([{ term: "dog" }, { term: "fox", meaning: "zorro" }]);
  expect(await phone.read(readRecentlyDeleted)).toEqual([]);
});

test("work in a purged folder comes back under Recovered", async () => {
  const { phone, tablet, folderId, note, cat, later, addLater, meet } = await twoDevices(server);
  await addLater(phone, { term: "fox" });
  await later(tablet, (transaction) => deleteFolder(transaction, folderId));
  await tablet.sync();
  await later(phone, (transaction) => updateWord(transaction, cat.id, { meaning: "gato" }));
  await passDaysOnServer(45);
  await meet();
  expect(await phone.library()).toMatchObject({
    folders: [{ name: "Recovered" }],
    notes: [{ title: "Recovered", folderId, lang: "en" }],
  });
  expect(await note.words()).toMatchObject([{ term: "cat", meaning: "gato" }, { term: "fox" }]);
});

test("a word moved out of a note before its delete outlives the note's purge", async () => {
  const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
  const pets = await later(phone, (transaction) =>
    createNote(transaction, { title: "Pets", lang: "en", folderId: null })
  );
  await later(phone, (transaction) => moveWords(transaction, pets.id, [cat]));
  await later(tablet, (transaction) => deleteNote(transaction, note.id));
  await tablet.sync();
  await passDaysOnServer(45);
  await meet();
  expect(await tablet.records()).toMatchObject({
    notes: [{ title: "Pets" }],
    words: [{ term: "cat", noteId: pets.id }],
  });
});

test("a second delete has 30 days of its own, and so has a word deleted by itself", async () => {
  const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
  await later(phone, (transaction) => deleteNote(transaction, note.id));
  await phone.sync();
  await passDaysOnServer(20);
  await later(phone, (transaction) => restoreNote(transaction, note.id));
  await later(phone, (transaction) => deleteNote(transaction, note.id));
  await phone.sync();
  await passDaysOnServer(20);
  await later(tablet, (transaction) => deleteWords(transaction, [cat.id]));
  await meet();
  expect(await phone.read(readRecentlyDeleted)).toMatchObject([{ label: "cat" }, { kind: "note" }]);

  await passDaysOnServer(20);
  await meet();
  expect(await phone.read(readRecentlyDeleted)).toMatchObject([{ label: "cat", noteId: null }]);
});

test("a folder restored on an absent device comes back whole, but for what was deleted itself", async () => {
  const { phone, tablet, folderId, note, cat, later, addLater, meet } = await twoDevices(server);
  await addLater(phone, { term: "fox", meaning: "zorro" });
  await meet();
  await later(phone, (transaction) => deleteFolder(transaction, folderId));
  await phone.sync();
  await later(tablet, (transaction) => deleteWords(transaction, [cat.id]));
  await tablet.sync();
  await later(phone, (transaction) => restoreFolder(transaction, folderId));
  await passDaysOnServer(45);
  await tablet.sync();

  await phone.sync(losingReplies);
  expect(await phone.sync()).toMatchObject({ state: "waiting" });
  await meet();
  expect(await tablet.library()).toMatchObject({
    folders: [{ name: "Animals" }],
    notes: [{ title: "Chapter 1" }],
  });
  expect(await note.words()).toMatchObject([{ term: "dog" }, { term: "fox", meaning: "zorro" }]);
});
