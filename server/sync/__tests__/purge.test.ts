import { DAY } from "@/domain/clock";
import { createFakeClock } from "@/test/helpers/clock";
import { startTestServer, type TestAccount, type TestServer } from "@/test/helpers/server";
import { atMinute, pull, push, wireFolder, wireNote, wireWord } from "@/test/helpers/wire-records";

const clock = createFakeClock();
const folder = wireFolder({ name: "secret", deleted: true, updatedAt: atMinute(10) });
const note = wireNote({ title: "secret", folderId: folder.id, lang: "ja" });
const word = wireWord(note.id, "secret", { lang: "ja" });

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
beforeEach(async () => {
  account = await server.signIn();
  await push(account, { folders: [folder], notes: [note], words: [word] });
  clock.advance(30 * DAY);
  // A server purges when it starts, and finishes doing so before it closes.
  await (await startTestServer({ clock, databaseUrl: server.databaseUrl })).close();
});
afterAll(() => server.close());

test("the purge erases all text, and reports children before their parents", async () => {
  expect(await pull(account)).toMatchObject({
    folders: [],
    notes: [],
    words: [],
    purgedIds: [word.id, note.id, folder.id],
  });
  const rows = server.database.selectFrom("records").selectAll();
  const kept = await rows.where("user_id", "=", account.user.id).execute();
  expect(JSON.stringify(kept)).not.toContain("secret");
});

test("only a live push, stamped after every delete, brings a record back", async () => {
  const send = (minute: number, deleted = false) =>
    push(account, { words: [{ ...word, updatedAt: atMinute(minute), deleted }] });
  for (const answer of [await send(10), await send(20, true), await send(15)]) {
    expect(answer).toMatchObject({ notes: [], words: [], purgedIds: [word.id] });
  }
  expect(await send(21)).toMatchObject({
    folders: [{ id: folder.id, name: "Recovered", deleted: false }],
    notes: [{ id: note.id, title: "Recovered", lang: "ja", deleted: false }],
    words: [{ term: "secret", deleted: false }],
    purgedIds: [],
  });
});

test("a title that the learner typed replaces Recovered", async () => {
  await push(account, { words: [wireWord(note.id, "new")] });
  const renamed = {
    ...note,
    title: "Mine",
    updatedAt: atMinute(1),
    editedAt: { title: atMinute(1) },
  };
  expect((await push(account, { notes: [renamed] })).notes).toMatchObject([{ title: "Mine" }]);
});
