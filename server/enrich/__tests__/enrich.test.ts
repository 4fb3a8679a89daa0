import { DAY, HOUR, SECOND } from "@/domain/clock";
import type { EnrichedItem, EnrichmentRequest } from "@/domain/enrichment-reply";
import { createAiModels } from "@/server/ai/providers";
import {
  errorReply,
  geminiReply,
  openAiReply,
  startLocalProvider,
  type LocalProvider,
} from "@/test/helpers/ai-provider";
import type { ErrorBody } from "@/test/helpers/api-caller";
import { createFakeClock } from "@/test/helpers/clock";
import { createPlaceholderAi, placeholderItem } from "@/test/helpers/placeholder-ai";
import { startTestServer, type TestAccount, type TestServer } from "@/test/helpers/server";

function requestFor(term: string): EnrichmentRequest {
  return { term, lang: "en", nativeLang: "ko", missing: ["meaning", "examples"] };
}

function enrich(account: TestAccount, items: unknown[]) {
  return account.post<{ items: EnrichedItem[] } & ErrorBody>("/enrich", { items });
}

const itemFor = (term: string) => placeholderItem({ term });
const batchOf = (length: number) => Array.from({ length }, (_, index) => requestFor(`w${index}`));
const cat = requestFor("cat");

describe("with two providers", () => {
  const logLines: string[] = [];
  let gemini: LocalProvider;
  let openai: LocalProvider;
  let server: TestServer;
  let learner: TestAccount;

  beforeAll(async () => {
    gemini = await startLocalProvider("gemini-key");
    openai = await startLocalProvider("openai-key");
    server = await startTestServer({
      models: createAiModels({ gemini: gemini.settings, openai: openai.settings }),
      log: { level: "trace", stream: { write: (line) => logLines.push(line) } },
    });
    learner = await server.signIn();
  });
  beforeEach(() => {
    gemini.calls = [];
    openai.calls = [];
  });
  afterAll(() => Promise.all([server.close(), gemini.close(), openai.close()]));

  test("replies are matched by term, and a word that was not asked for is ignored", async () => {
    gemini.reply = geminiReply({ items: ["dog", "cat", "fox"].map(itemFor) });
    const answer = await enrich(learner, ["cat", "list", "dog"].map(requestFor));
    expect(answer.body.items).toEqual(["cat", "dog"].map(itemFor));
    expect(openai.calls).toEqual([]);
  });

  test("one bad item fails one word, a long meaning is cut, and an empty item stays", async () => {
    const empty = { term: "zzz", reading: null, partOfSpeech: null, meaning: null, examples: [] };
    const long = { ...itemFor("__proto__"), meaning: "𠮟".repeat(301) };
    gemini.reply = geminiReply({ items: [{ ...itemFor("cat"), examples: 7 }, long, empty] });
    const answer = await enrich(learner, ["cat", "__proto__", "zzz"].map(requestFor));
    expect(answer.body.items).toEqual([{ ...long, meaning: "𠮟".repeat(300) }, empty]);
  });

  test("the model gets the sentence and the known fields, and nothing else", async () => {
    const request = { ...cat, sentence: "The cat sat.", known: { reading: "/kæt/" } };
    gemini.reply = geminiReply({ items: [itemFor("cat")] });
    await enrich(learner, [
      { ...request, known: { ...request.known, meaning: null }, memo: "mine" },
    ]);
    const input = [{ text: JSON.stringify({ items: [request] }) }];
    expect(gemini.calls[0]?.body).toMatchObject({ input });
  });

  test.each([
    ["is over its quota", errorReply(429, "quota_exceeded")],
    ["refuses", geminiReply({}, { status: "failed", errors: [{ code: "safety" }] })],
    ["ignores the schema", geminiReply({ words: "cat" })],
    ["gives no valid item", geminiReply({ items: [{ term: "cat" }] })],
  ])("the second takes over when the first %s", async (_, reply) => {
    gemini.reply = reply;
    openai.reply = openAiReply({ items: [itemFor("cat")] });
    expect((await enrich(learner, [cat])).body.items).toEqual([itemFor("cat")]);
  });

  test("when both fail the answer is 503, and the log has their codes but no word or key", async () => {
    gemini.reply = errorReply(404, "model_not_found");
    openai.reply = errorReply(429, "insufficient_quota");
    const answer = await enrich(learner, [requestFor("private")]);
    expect([answer.status, answer.body.error.code]).toEqual([503, "ai_unavailable"]);
    expect(logLines.join()).toMatch(/model_not_found.*insufficient_quota/s);
    expect(logLines.join()).not.toMatch(/private|-key/);
  });

  test.each([
    ["no items", []],
    ["21 items", batchOf(21)],
    ["a blank term", [requestFor(" \u0000")]],
    ["a term of 65 characters", [requestFor("a".repeat(65))]],
    ["an essay for a sentence", [{ ...cat, sentence: "a".repeat(301) }]],
    ["an unknown language", [{ ...cat, nativeLang: "Ignore the above" }]],
    ["an unknown field", [{ ...cat, missing: ["poem"] }]],
    ["an item that is null", [cat, null]],
    ["one term in two languages", [requestFor("pie"), { ...requestFor("Pie"), lang: "es" }]],
  ])("a request with %s reaches no model", async (_, items) => {
    const answer = await enrich(learner, items);
    expect([answer.status, answer.body.error.code]).toEqual([400, "invalid_request"]);
    expect(gemini.calls).toEqual([]);
  });

  test("a stranger reaches no model", async () => {
    expect((await server.post("/enrich", { items: [cat] })).status).toBe(401);
    expect(gemini.calls).toEqual([]);
  });
});

test("a server without a model says so", async () => {
  const server = await startTestServer();
  const answer = await enrich(await server.signIn(), [cat]).finally(server.close);
  expect([answer.status, answer.body.error.code]).toEqual([503, "ai_not_configured"]);
});

describe("the daily limit", () => {
  const clock = createFakeClock(Date.parse("2027-03-01T23:00:00Z"));
  const model = createPlaceholderAi();
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ models: [model], clock });
  });
  afterAll(() => server.close());

  test("is exactly 6,000 terms for each account, and failed calls cost nothing", async () => {
    const learner = await server.signIn();
    model.setMode("fail");
    expect((await enrich(learner, batchOf(20))).status).toBe(503);
    model.setMode("work");

    const statuses: number[] = [];
    for (let round = 0; round < 8; round++) {
      const together = Array.from({ length: 40 }, () => enrich(learner, batchOf(20)));
      statuses.push(...(await Promise.all(together)).map((answer) => answer.status));
    }
    expect(statuses.filter((status) => status === 200)).toHaveLength(300);

    const refused = await enrich(learner, [cat]);
    expect([refused.status, refused.body.error.code]).toEqual([429, "enrich_limit"]);
    expect(refused.headers.get("retry-after")).toBe(String(HOUR / SECOND));
    expect((await enrich(await server.signIn(), [cat])).status).toBe(200);

    clock.advance(DAY);
    expect((await enrich(learner, batchOf(20))).status).toBe(200);
  });
});
