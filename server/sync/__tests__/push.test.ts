import { TEXT_LIMITS } from "@/domain/limits";
import { outcomeOf } from "@/test/helpers/api-caller";
import { numberedTerms } from "@/test/helpers/notebook";
import { startTestServer, type TestAccount, type TestServer } from "@/test/helpers/server";
import { atMinute, pull, push, wireFolder, wireNote, wireWord } from "@/test/helpers/wire-records";

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await server.signIn();
});
afterAll(() => server.close());

const folder = wireFolder();
const note = wireNote({ folderId: folder.id });
const cat = wireWord(note.id, "cat");
const notebook = { folders: [folder], notes: [note], words: [cat] };

test("optional fields get empty defaults, and unknown ones are dropped", async () => {
  const common = { editedAt: {}, deletedAt: null };
  const stored = {
    folders: [{ ...folder, ...common }],
    notes: [{ ...note, ...common }],
    words: [{ ...cat, ...common, fieldSources: {}, sentence: null, baseForm: null, memo: null }],
    purgedIds: [],
  };
  const answer = await push(account, { ...notebook, words: [{ ...cat, progress: {} }] });
  expect(answer).toEqual({ ...stored, rejected: [], wanted: [] });
  expect(await pull(account)).toMatchObject({ ...stored, hasMore: false });
});

test("the last write wins, and on a tie the stored row stays", async () => {
  const send = async (meaning: string, updatedAt: string) =>
    (await push(account, { words: [{ ...cat, meaning, updatedAt }] })).words[0]?.meaning;
  expect(await send("first", "2027-01-01T10:00:00Z")).toBe("first");
  const { cursor } = await pull(account);
  expect(await send("older", "2027-01-01T18:00:00+09:00")).toBe("first");
  expect(await send("tie", "2027-01-01T10:00:00.000Z")).toBe("first");
  expect(await pull(account, cursor)).toMatchObject({ words: [], cursor });
  expect(await send("newer", "2027-01-01T10:00:00.001Z")).toBe("newer");
});

test("a delete shows on all that is inside, without new stamps, until it is undone", async () => {
  await push(account, notebook);
  await push(account, { folders: [{ ...folder, deleted: true, updatedAt: atMinute(1) }] });
  const inside = [{ deleted: true, deletedAt: null, updatedAt: atMinute(0) }];
  expect(await pull(account)).toMatchObject({
    folders: [{ deleted: true, deletedAt: atMinute(1) }],
    notes: inside,
    words: inside,
  });
  await push(account, { folders: [{ ...folder, updatedAt: atMinute(2) }] });
  expect((await pull(account)).words).toMatchObject([{ deleted: false }]);
});

test("a child may arrive before its parent", async () => {
  expect((await push(account, { words: [cat] })).words).toMatchObject([{ deleted: false }]);
  await push(account, { notes: [{ ...note, deleted: true }] });
  expect((await pull(account)).words).toMatchObject([{ deleted: true }]);
});

test("text is cleaned, and otherwise stays as it was typed", async () => {
  const memo = `'); DROP TABLE records; -- {"a": [\\u0000]} $1\n<b>__proto__</b>`;
  const words = [
    wireWord(note.id, " cafe\u0301\u0000 \ud83d", { meaning: " ", examples: ["", "\t"], memo }),
    ...["NULL", '{"a",b}\\', "constructor"].map((term) => wireWord(note.id, term)),
  ];
  await push(account, { words });
  expect((await pull(account)).words).toMatchObject([
    { term: "café", meaning: null, examples: [], memo },
    ...words.slice(1),
  ]);
});

test("a bad record is rejected alone", async () => {
  const bad = [
    { id: "1" },
    { id: note.id },
    { noteId: null },
    { term: "\u0000" },
    { term: "x".repeat(65) },
    { lang: "fr" },
    { meaning: 7 },
    { examples: ["a", "b", "c", "d"] },
    { mistakeCount: -1 },
    { updatedAt: "yesterday" },
    { updatedAt: "+012027-01-01T00:00:00.000Z" },
    { editedAt: { meaning: "2027-13-01T00:00:00Z" } },
  ].map((fields) => wireWord(note.id, "dog", fields));
  const answer = await push(account, { ...notebook, words: [...bad, null, "dog", cat] });
  expect(answer.rejected).toHaveLength(bad.length + 2);
  for (const id of [...bad.map((word) => word.id), null]) {
    expect(answer.rejected).toContainEqual({ id, code: "invalid_record" });
  }
  expect(await pull(account)).toMatchObject(notebook);
});

test("records that name each other as parents do no harm", async () => {
  const other = wireNote({ folderId: note.id });
  const notes = [{ ...note, folderId: other.id }, other];
  await push(account, { notes, words: [{ ...cat, noteId: cat.id }] });
  expect(await pull(account)).toMatchObject({ notes, words: [{ deleted: false }] });
});

test("a push takes 500 records with every text at its limit, and no more records", async () => {
  const full = (field: keyof typeof TEXT_LIMITS) => "𠮟".repeat(TEXT_LIMITS[field]);
  const fields = ["baseForm", "reading", "partOfSpeech", "meaning", "sentence", "memo"] as const;
  const texts = Object.fromEntries(fields.map((field) => [field, full(field)]));
  const examples = Array(3).fill(full("examples"));
  const words = numberedTerms(500, "𠮟".repeat(60)).map((term) =>
    wireWord(note.id, term, { ...texts, examples })
  );
  const tooMany = await account.post("/sync/push", { notes: [note], words });
  expect(outcomeOf(tooMany)).toBe("413 too_many_records");
  expect((await push(account, { words })).words).toHaveLength(500);
  expect((await account.get("/sync/pull")).headers.get("content-encoding")).toBe("gzip");
});

test("a malformed call is refused", async () => {
  expect(outcomeOf(await account.post("/sync/push", { words: cat }))).toBe("400 invalid_request");
  expect(outcomeOf(await account.get("/sync/pull?since=soon"))).toBe("400 invalid_request");
});

test("a note takes 1,000 words, whether they are added, moved in or restored", async () => {
  const elsewhere = wireWord(wireNote().id, "elsewhere");
  const binned = wireWord(note.id, "binned", { deleted: true });
  const words = numberedTerms(1_000).map((term) => wireWord(note.id, term));
  await push(account, { words: words.slice(0, 500) });
  await push(account, { words: words.slice(500, 999) });
  const last = await push(account, { words: [words[999], cat, elsewhere, binned] });
  expect(last.rejected).toEqual([{ id: cat.id, code: "note_full" }]);

  const updatedAt = atMinute(1);
  const entering = [
    { ...elsewhere, noteId: note.id, updatedAt },
    { ...binned, deleted: false, updatedAt },
  ];
  const edited = { ...words[0], meaning: "still editable", updatedAt };
  expect(await push(account, { words: [...entering, edited] })).toMatchObject({
    words: [edited],
    rejected: entering.map(({ id }) => ({ id, code: "note_full" })),
  });
  const swap = [{ ...words[1], deleted: true, updatedAt }, cat];
  expect((await push(account, { words: swap })).rejected).toEqual([]);
});

test("an account takes 200 notes, not counting those in a deleted folder", async () => {
  const notes = Array.from({ length: 200 }, () => wireNote({ folderId: folder.id }));
  const extra = wireNote();
  const answer = await push(account, { folders: [folder], notes: [...notes, extra] });
  expect(answer.rejected).toEqual([{ id: extra.id, code: "too_many_notes" }]);

  const folders = [{ ...folder, deleted: true, updatedAt: atMinute(1) }];
  expect((await push(account, { folders, notes: [extra] })).rejected).toEqual([]);
});

test("duplicates merge only after the whole push, so two words can swap terms", async () => {
  const dog = wireWord(note.id, "dog");
  await push(account, { words: [cat, dog] });
  const words = [
    { ...cat, term: "dog", updatedAt: atMinute(1) },
    { ...dog, term: "cat", updatedAt: atMinute(1) },
  ];
  expect(await push(account, { words })).toMatchObject({ words, purgedIds: [] });
});

test("a push to a merged word follows every merge since", async () => {
  const second = wireWord(note.id, "Cat", { updatedAt: atMinute(2) });
  const third = wireWord(note.id, "CAT", { updatedAt: atMinute(3) });
  expect((await push(account, { words: [second, cat] })).purgedIds).toEqual([cat.id]);
  expect((await push(account, { words: [third] })).purgedIds).toEqual([second.id]);

  const typed = { ...cat, memo: "purrs", updatedAt: atMinute(1), editedAt: { memo: atMinute(1) } };
  expect(await push(account, { words: [typed] })).toMatchObject({
    words: [{ id: third.id, memo: "purrs", updatedAt: atMinute(3) }],
    purgedIds: [cat.id],
  });
});
