import { retryWords } from "@/database/enrichment-queue";
import { requireRecord } from "@/database/select";
import { deleteWords, updateWord } from "@/database/words";
import { HOUR, MINUTE, SECOND } from "@/domain/clock";
import { RequestError } from "@/services/api";
import { during, soundNetwork } from "@/test/helpers/device";
import { createEnrichingDevice, until } from "@/test/helpers/enriching-device";
import { numberedTerms } from "@/test/helpers/notebook";
import { createPlaceholderAi, placeholderItem } from "@/test/helpers/placeholder-ai";
import { startTestServer, type TestServer } from "@/test/helpers/server";

const ai = createPlaceholderAi();
const usualReply = ai.reply;
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ models: [ai], log: undefined });
});
beforeEach(() => {
  Object.assign(ai, { reply: usualReply, requests: [] });
  ai.setMode("work");
});
afterAll(() => server.close());

const KOREAN = { nativeLang: "ko" } as const;

/** Holds back the AI's answers until `release`. */
function holdAnswers() {
  const gate = { held: 0, release: () => {} };
  const opened = new Promise<void>((resolve) => (gate.release = resolve));
  const network = during("POST /enrich", () => {
    gate.held += 1;
    return opened;
  });
  return { gate, network };
}

async function withWordInFlight(
  term: string,
  options: Parameters<typeof createEnrichingDevice>[1] = KOREAN
) {
  const device = await createEnrichingDevice(server, options);
  const { gate, network } = holdAnswers();
  device.link.network = network;
  await device.note.add(term);
  await until(() => gate.held === 1);
  return { device, gate, id: (await device.note.word(term)).id };
}

it("matches a reply by term, ignores strangers, and retries only what was left out", async () => {
  const device = await createEnrichingDevice(server, KOREAN);
  ai.reply = () => ["dog", "cat", "fox"].map((term) => placeholderItem({ term }));
  await device.note.add("cat", "list", "dog");
  await until(() => device.clock.untilNextTimer() !== null);
  expect(await device.note.words()).toMatchObject([
    { term: "cat", meaning: "meaning of cat", enrichState: "done" },
    { term: "list", meaning: null, enrichState: "enriching" },
    { term: "dog", meaning: "meaning of dog", enrichState: "done" },
  ]);

  ai.reply = usualReply;
  device.clock.advance(2 * SECOND);
  await device.filled();
  expect(ai.requests.map((batch) => batch.map(({ term }) => term))).toEqual([
    ["cat", "list", "dog"],
    ["list"],
  ]);
});

it("sends 20 to a batch and 2 at a time, and a typed word ahead of a long scan", async () => {
  const device = await createEnrichingDevice(server, KOREAN);
  const { gate, network } = holdAnswers();
  device.link.network = network;
  await device.note.add(...numberedTerms(99));
  await until(() => gate.held === 2);
  device.clock.advance(SECOND);
  await device.note.add("leaf");

  await device.untilEvery((word) => word.enrichState === "enriching");
  expect(await device.note.word("leaf")).toMatchObject({
    reading: expect.stringMatching(/^\/.+\/$/),
  });
  expect(gate.held).toBe(2);

  gate.release();
  await device.filled();
  expect(ai.requests.map((batch) => batch.length)).toEqual([20, 20, 20, 20, 20]);
  expect(ai.requests.slice(2, 4).map(([first]) => first?.term)).toContain("leaf");
});

it("retries after 2, 8 and 30 s, then fails with the dictionary's fields, until Retry", async () => {
  const device = await createEnrichingDevice(server, { lang: "es" });
  ai.setMode("fail");
  await device.note.add("mano");
  for (const delay of [2 * SECOND, 8 * SECOND, 30 * SECOND]) {
    await until(() => device.clock.untilNextTimer() !== null);
    expect(device.clock.untilNextTimer()).toBe(delay);
    device.clock.advance(delay);
  }
  expect(await device.filled()).toMatchObject([
    { enrichState: "failed", meaning: expect.stringMatching(/^hand/), examples: [] },
  ]);
  expect(device.calls.filter((call) => call === "POST /enrich")).toHaveLength(4);

  ai.setMode("work");
  const { id } = await device.note.word("mano");
  await device.write((transaction) => retryWords(transaction, [id]));
  expect(await device.filled()).toMatchObject([
    {
      enrichState: "done",
      enrichSource: "mixed",
      fieldSources: { meaning: "dictionary", examples: "ai" },
    },
  ]);
});

it("keeps a reading typed while the word is in flight", async () => {
  const { device, gate, id } = await withWordInFlight("热闹", { lang: "zh" });
  await device.write((transaction) => updateWord(transaction, id, { reading: "" }));
  await device.write((transaction) => updateWord(transaction, id, { reading: "rènao" }));
  gate.release();
  expect(await device.filled()).toMatchObject([
    {
      reading: "rènao",
      editedFields: ["reading"],
      fieldSources: { reading: "manual", examples: "ai" },
    },
  ]);
});

it("refills a corrected term, keeps typed text, and drops the late reply for the old one", async () => {
  const { device, gate, id } = await withWordInFlight("modem");
  const { reading } = await device.note.word("modem");
  await device.write((transaction) => updateWord(transaction, id, { examples: ["Mine."] }));
  await device.write((transaction) => updateWord(transaction, id, { term: "modern" }));
  gate.release();
  const [word] = await device.filled();
  expect(word).toMatchObject({
    meaning: "meaning of modern",
    partOfSpeech: "adjective",
    examples: ["Mine."],
  });
  expect(word?.reading).not.toBe(reading);
});

it("leaves a word deleted in flight deleted", async () => {
  const { device, gate, id } = await withWordInFlight("leaf");
  await device.write((transaction) => deleteWords(transaction, [id]));
  gate.release();
  await device.note.add("root");
  await device.filled();
  expect(await device.read((reader) => requireRecord(reader, "words", id))).toMatchObject({
    deleted: true,
    meaning: null,
  });
});

it("resumes words that were in flight when the app was killed", async () => {
  const { device } = await withWordInFlight("leaf");
  device.link.network = soundNetwork;
  await device.restart();
  expect(await device.filled()).toMatchObject([
    { meaning: "meaning of leaf", enrichState: "done" },
  ]);
});

it("lets words wait as pending while offline, with no call and no retry used", async () => {
  const device = await createEnrichingDevice(server, KOREAN);
  device.link.isOnline = false;
  await device.note.add("leaf");
  device.clock.advance(10 * MINUTE);
  await device.wake();
  expect(await device.note.words()).toMatchObject([{ enrichState: "pending", progress: null }]);
  expect(device.calls).toEqual([]);

  device.link.isOnline = true;
  await device.wake();
  expect(await device.filled()).toMatchObject([{ enrichState: "done" }]);
});

it.each([
  ["unreachable", new RequestError("unreachable"), 5 * SECOND],
  ["dailyLimit", new RequestError("enrich_limit", 429, 3 * HOUR), 3 * HOUR],
])("pauses when %s, however long, and uses no retry", async (pause, error, delay) => {
  const device = await createEnrichingDevice(server, KOREAN);
  device.link.network = (send, call) => (call === "POST /enrich" ? Promise.reject(error) : send());
  await device.note.add("leaf");
  for (let round = 0; round < 6; round++) {
    await until(() => device.clock.untilNextTimer() !== null);
    expect([device.pauses.at(-1), device.clock.untilNextTimer()]).toEqual([pause, delay]);
    if (round === 5) {
      device.link.network = soundNetwork;
    }
    device.clock.advance(delay);
  }
  expect(await device.filled()).toMatchObject([{ enrichState: "done" }]);
});
