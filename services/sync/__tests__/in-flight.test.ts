import { nextForAi } from "@/database/enrichment-queue";
import { moveWords } from "@/database/placement";
import { saveWords } from "@/database/save";
import { deleteWords, updateWord } from "@/database/words";
import { MINUTE } from "@/domain/clock";
import { enrichBatch } from "@/services/enrichment/ai-batch";
import { createDictionaryLane } from "@/services/enrichment/dictionary-lane";
import { during, losingReplies, type TestDevice } from "@/test/helpers/device";
import { numberedTerms, seedNote } from "@/test/helpers/notebook";
import { createPlaceholderAi } from "@/test/helpers/placeholder-ai";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { twoDevices } from "@/test/helpers/two-devices";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ models: [createPlaceholderAi()] });
});
afterAll(() => server.close());

test.each(["POST /sync/push", "GET /sync/pull"])("text typed during %s is kept", async (call) => {
  const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
  await later(phone, (transaction) => updateWord(transaction, cat.id, { meaning: "ga" }));
  await later(tablet, (transaction) => updateWord(transaction, cat.id, { memo: "purrs" }));
  await tablet.sync();
  await phone.sync(
    during(call, () =>
      phone.write((transaction) => updateWord(transaction, cat.id, { meaning: "gato" }))
    )
  );
  expect(await note.word("cat")).toMatchObject({ meaning: "gato" });
  await meet();
  expect(await note.word("cat")).toMatchObject({ meaning: "gato", memo: "purrs" });
});

test("text typed into a word while it is being merged away is kept", async () => {
  const { phone, tablet, note, addLater, meet } = await twoDevices(server);
  await addLater(phone, { term: "fox" });
  const { id } = await note.word("fox");
  await addLater(tablet, { term: "fox" });
  await tablet.sync();
  await phone.sync(
    during("POST /sync/push", () =>
      phone.write((transaction) => updateWord(transaction, id, { meaning: "zorro" }))
    )
  );
  await meet();
  expect(await note.words()).toMatchObject([{}, {}, { term: "fox", meaning: "zorro" }]);
});

test("a push whose reply was lost is sent again after a restart, and undoes nothing", async () => {
  const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
  await later(phone, (transaction) => updateWord(transaction, cat.id, { meaning: "first" }));
  expect(await phone.sync(losingReplies)).toMatchObject({ state: "failed" });
  await phone.restart();
  expect(await phone.unsent()).toBe(1);
  await tablet.sync();
  await later(tablet, (transaction) => updateWord(transaction, cat.id, { meaning: "second" }));
  await meet("tablet");
  expect(await note.word("cat")).toMatchObject({ meaning: "second" });
});

test("a rejected record blocks no other, and stays as typed until the server takes it", async () => {
  const { phone, tablet, note, cat, later, meet } = await twoDevices(server);
  const memo = "long ".repeat(300);
  await later(phone, (transaction) => saveWords(transaction, [{ ...cat, memo }]));
  await note.add("fox");
  await later(tablet, (transaction) => updateWord(transaction, cat.id, { meaning: "gato" }));
  await tablet.sync();
  expect(await phone.sync()).toMatchObject({ state: "failed", rejected: 1 });
  expect(await phone.unsent()).toBe(1);
  expect(await note.word("cat")).toMatchObject({ memo });

  await later(phone, (transaction) => updateWord(transaction, cat.id, { memo: "short" }));
  await meet();
  expect(await note.word("cat")).toMatchObject({ memo: "short", meaning: "gato" });
});

test("two devices that each fill a note lose no word", async () => {
  const { phone, tablet, note, addLater, meet } = await twoDevices(server);
  await addLater(phone, ...numberedTerms(498, "phone").map((term) => ({ term })));
  await addLater(tablet, ...numberedTerms(498, "tablet").map((term) => ({ term })));
  await meet();
  expect(await note.words()).toHaveLength(998);
});

test("a word that took another's place is not merged with it across two pushes", async () => {
  const { phone, note, cat, later, meet } = await twoDevices(server);
  const { notebook } = phone.app().parts;
  const dog = await note.word("dog");
  const filler = await seedNote(notebook, numberedTerms(500));
  phone.clock.advance(MINUTE);
  const pets = await seedNote(notebook, ["cat", "dog"]);
  await meet();

  const [otherCat, otherDog] = [await pets.word("cat"), await pets.word("dog")];
  const fillers = await filler.words();
  await later(phone, (transaction) => updateWord(transaction, otherCat.id, { term: "kitten" }));
  await later(phone, (transaction) => deleteWords(transaction, [otherDog.id]));
  await later(phone, (transaction) => moveWords(transaction, pets.id, [cat, dog]));
  await later(phone, (transaction) => moveWords(transaction, note.id, fillers));
  await meet();
  expect(await pets.words()).toMatchObject([{ id: cat.id }, { id: dog.id }, { term: "kitten" }]);
});

test("two devices that take turns at enriching one word finish it", async () => {
  const { phone, tablet, note, meet } = await twoDevices(server);
  async function takeStep(device: TestDevice) {
    const { parts } = device.app();
    const due = await device.read((reader) => nextForAi(reader, [], device.clock.now()));
    await enrichBatch(parts, due);
    await createDictionaryLane({ ...parts, isOnline: () => true }, () => {}).wake();
    await device.sync();
  }
  await note.add("zorblat");
  await takeStep(phone);
  await tablet.sync();
  expect((await tablet.words(note.id)).at(-1)).toMatchObject({ enrichState: "enriching" });

  for (const device of [tablet, phone, tablet]) {
    await takeStep(device);
  }
  await meet();
  expect(await note.word("zorblat")).toMatchObject({
    enrichState: "done",
    meaning: "meaning of zorblat",
  });
});
