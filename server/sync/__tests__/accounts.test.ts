import { DAY } from "@/domain/clock";
import { outcomeOf } from "@/test/helpers/api-caller";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { atMinute, pull, push, wireFolder, wireNote, wireWord } from "@/test/helpers/wire-records";
import { purgeExpired } from "../purge";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const folder = wireFolder();
const note = wireNote({ folderId: folder.id });
const cat = wireWord(note.id, "cat", { memo: "private", editedAt: { memo: atMinute(0) } });

async function accountWithNotebook() {
  const owner = await server.signIn();
  await push(owner, { folders: [folder], notes: [note], words: [cat] });
  return { owner, before: await pull(owner) };
}

test("sync needs a session", async () => {
  expect(outcomeOf(await server.get("/sync/pull"))).toBe("401 unauthorized");
  expect(outcomeOf(await server.post("/sync/push", {}))).toBe("401 unauthorized");
});

test("an account that uses another's ids neither reads nor changes that one's rows", async () => {
  const { owner, before } = await accountWithNotebook();
  const other = await server.signIn();
  expect(await pull(other)).toMatchObject({ folders: [], notes: [], words: [], purgedIds: [] });

  const claim = { userId: owner.user.id, user_id: owner.user.id, updatedAt: atMinute(5) };
  const answers = [
    await push(other, { words: [wireWord(note.id, "cat", claim)] }),
    await push(other, { words: [wireWord(note.id, "dog", { ...claim, id: cat.id })] }),
    await push(other, { notes: [{ ...note, ...claim, deleted: true }] }),
    await pull(other),
  ];
  await purgeExpired(server.database, Date.now() + 31 * DAY);
  expect((await pull(other)).purgedIds).toHaveLength(3);
  expect(JSON.stringify(answers)).not.toContain("private");
  expect(await pull(owner)).toEqual(before);
});

test("deleting an account removes its records and no others", async () => {
  const [leaving, staying] = [await accountWithNotebook(), await accountWithNotebook()];
  await leaving.owner.delete("/account");
  const left = server.database.selectFrom("records").select("id");
  expect(await left.where("user_id", "=", leaving.owner.user.id).execute()).toEqual([]);
  expect(await pull(staying.owner)).toEqual(staying.before);
});
