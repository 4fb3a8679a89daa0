import { refillWords } from "@/database/enrichment-queue";
import { changeWords, updateWord } from "@/database/words";
import { pickFields } from "@/domain/entry";
import { ENTRY_FIELDS } from "@/domain/records";
import { otherSenses } from "@/domain/senses";
import { chooseSense, revertEntry } from "@/domain/words";
import { lookUp } from "@/services/dictionary";
import { during } from "@/test/helpers/device";
import { createEnrichingDevice } from "@/test/helpers/enriching-device";
import { createPlaceholderAi } from "@/test/helpers/placeholder-ai";
import { startTestServer, type TestServer } from "@/test/helpers/server";

const ai = createPlaceholderAi();
const usualReply = ai.reply;
let server: TestServer;
let serverWithoutAi: TestServer;
beforeAll(async () => {
  server = await startTestServer({ models: [ai] });
  serverWithoutAi = await startTestServer({ databaseUrl: server.databaseUrl });
});
beforeEach(() => void Object.assign(ai, { reply: usualReply, requests: [] }));
afterAll(async () => {
  await serverWithoutAi.close();
  await server.close();
});

const sentence = "Add two cups of stock.";
const STOCK = { term: "stock", scanned: { sentence, source: "dictionary" } } as const;
const NO_TEXT = { reading: null, partOfSpeech: null, meaning: null, examples: [] };

it("asks the AI what a word means in its sentence, and suggests the first sense meanwhile", async () => {
  const device = await createEnrichingDevice(server);
  const meanwhile: unknown[] = [];
  device.link.network = during("POST /enrich", async () =>
    meanwhile.push(await device.note.word("stock"))
  );
  await device.note.add(STOCK);

  expect(await device.filled()).toMatchObject([
    { meaning: "meaning of stock", fieldSources: { reading: "dictionary", meaning: "ai" } },
  ]);
  expect(ai.requests).toMatchObject([[{ sentence, missing: expect.arrayContaining(["meaning"]) }]]);
  expect(meanwhile).toMatchObject([
    { meaning: null, progress: { suggestion: { meaning: expect.any(String) } } },
  ]);
});

it("saves the first sense when there is no AI, and lets the learner choose the broth", async () => {
  const device = await createEnrichingDevice(serverWithoutAi);
  await device.note.add(STOCK);
  await device.filled();
  const word = await device.note.word("stock");
  expect(word).toMatchObject({ enrichState: "done", fieldSources: { meaning: "dictionary" } });

  const entry = await lookUp(device.app().parts.api, {
    term: "stock",
    lang: "en",
    nativeLang: "en",
  });
  const broth = otherSenses(word, entry).find((sense) =>
    /soup|simmer|broth/.test(sense.meaning ?? "")
  );
  if (!broth) {
    throw new Error("Other meanings lacks the broth");
  }
  await device.write((transaction) =>
    changeWords(transaction, [word.id], (stored, now) => chooseSense(stored, broth, now))
  );
  expect(await device.filled()).toMatchObject([
    {
      meaning: broth.meaning,
      examples: broth.examples,
      editedFields: ["meaning"],
      enrichState: "done",
    },
  ]);

  await device.write((transaction) =>
    changeWords(transaction, [word.id], (stored, now) =>
      revertEntry(stored, word, ["meaning"], now)
    )
  );
  expect(await device.filled()).toMatchObject([
    pickFields(word, [...ENTRY_FIELDS, "fieldSources", "editedFields"]),
  ]);
});

it("gives a typed meaning no examples of some other sense", async () => {
  const device = await createEnrichingDevice(serverWithoutAi);
  await device.note.add({ term: "bank", meaning: "to tilt a plane" });
  expect(await device.filled()).toMatchObject([
    { reading: expect.any(String), partOfSpeech: null, examples: [], enrichState: "done" },
  ]);
});

it("follows the reading printed on the page", async () => {
  const device = await createEnrichingDevice(serverWithoutAi, { lang: "ja" });
  await device.note.add({ term: "辛い", scanned: { reading: "つらい", source: "ai" } });
  expect(await device.filled()).toMatchObject([
    { reading: "つらい", meaning: expect.stringContaining("painful") },
  ]);
});

it("fails a word at once, with the reason, when nobody knows its meaning", async () => {
  ai.reply = (requests) => requests.map(({ term }) => ({ term, ...NO_TEXT }));
  for (const [host, silence] of [
    [serverWithoutAi, "notConfigured"],
    [server, "nothingToAdd"],
  ] as const) {
    const device = await createEnrichingDevice(host, { lang: "es" });
    await device.note.add("mano", "zzxqy");
    expect(await device.filled()).toMatchObject([
      { enrichState: "done" },
      { enrichState: "failed", progress: { silence } },
    ]);

    const { id } = await device.note.word("zzxqy");
    await device.write((transaction) => updateWord(transaction, id, { meaning: "my own" }));
    expect(await device.note.word("zzxqy")).toMatchObject({ enrichState: "done" });
  }
});

it("gives a Korean speaker IPA from the dictionary and the meaning from the AI", async () => {
  const device = await createEnrichingDevice(server, { nativeLang: "ko" });
  ai.reply = () => [
    { term: "fled", ...NO_TEXT, reading: "wrong", meaning: "달아났다".repeat(100) },
  ];
  await device.note.add("fled");
  expect(await device.filled()).toMatchObject([
    {
      baseForm: "flee",
      meaning: "달아났다".repeat(75),
      fieldSources: { reading: "dictionary", meaning: "ai" },
    },
  ]);
  expect(ai.requests).toMatchObject([[{ nativeLang: "ko", missing: ["meaning", "examples"] }]]);
});

it("rewrites only unedited fields, and keeps old text where no new text comes", async () => {
  const device = await createEnrichingDevice(server, { lang: "es" });
  await device.note.add({ term: "mano", meaning: "my hand" });
  await device.filled();
  const before = await device.note.word("mano");

  ai.reply = () => [{ term: "mano", ...NO_TEXT, meaning: "not mine", examples: ["Dame la mano."] }];
  await device.write((transaction) => refillWords(transaction, [before.id], "rewrite"));
  expect(await device.filled()).toMatchObject([
    { meaning: "my hand", reading: before.reading, examples: ["Dame la mano."] },
  ]);
  expect(ai.requests.at(-1)).toMatchObject([{ known: { meaning: "my hand" } }]);
});
