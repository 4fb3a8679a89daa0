import { createAiModels } from "@/server/ai/providers";
import {
  errorReply,
  geminiReply,
  openAiReply,
  startLocalProvider,
  type LocalProvider,
} from "@/test/helpers/ai-provider";
import { samplePage, scan } from "@/test/helpers/scans";
import { startTestServer, type TestAccount, type TestServer } from "@/test/helpers/server";

const image = samplePage("en");
const recitation = geminiReply(
  {},
  { status: "failed", steps: [], errors: [{ code: "recitation" }] }
);

let gemini: LocalProvider;
let openai: LocalProvider;
let server: TestServer;
let learner: TestAccount;

beforeAll(async () => {
  gemini = await startLocalProvider("gemini-key");
  openai = await startLocalProvider("openai-key");
  const models = createAiModels({ gemini: gemini.settings, openai: openai.settings });
  server = await startTestServer({ models });
  learner = await server.signIn();
});
afterAll(() => Promise.all([server.close(), gemini.close(), openai.close()]));

test("English that a model read is split by the same rules as print", async () => {
  const sentence = "The road to London is 12 miles.";
  gemini.reply = geminiReply({ lang: "en", sentences: [{ text: sentence, words: [] }] });
  expect((await scan(learner, image)).body).toEqual({
    lang: "en",
    tokens: ["the", "road", "to", "London", "is", "miles"].map((text) => ({ text, sentence })),
    reader: "ai",
    hardToRead: false,
  });
});

test("Japanese keeps the model's words and readings, once each, without marks or numbers", async () => {
  const sentence = "辛い日が3日続いた。";
  const words = [
    { text: "辛い", reading: "つらい" },
    { text: "日", reading: "ひ" },
    { text: "3", reading: "" },
    { text: "日", reading: "か" },
    { text: "続 く", reading: "つづく" },
    { text: "。", reading: "" },
  ];
  gemini.reply = geminiReply({ lang: "zh", sentences: [{ text: sentence, words }] });
  expect((await scan(learner, image, { lang: "ja" })).body).toMatchObject({
    lang: "ja",
    tokens: [
      { text: "辛い", reading: "つらい", sentence },
      { text: "日", reading: "ひ", sentence },
      { text: "続く", reading: "つづく", sentence },
    ],
  });
});

test("the second model reads a page that the first refuses", async () => {
  gemini.reply = recitation;
  openai.reply = openAiReply({ lang: "es", sentences: [{ text: "Hola", words: [] }] });
  const { body } = await scan(learner, image);
  expect(body).toMatchObject({ lang: "es", tokens: [{ text: "hola" }], reader: "ai" });
});

test.each([
  ["a recitation block", recitation],
  ["a recitation block sent as an error", errorReply(400, "recitation")],
  ["an empty list", geminiReply({ lang: "en", sentences: [] })],
  ["a malformed answer", geminiReply({ lang: "en", sentences: "The kettle" })],
])("after %s and a provider's 429, the server reads the print itself", async (_, reply) => {
  gemini.reply = reply;
  openai.reply = errorReply(429, "rate_limit_exceeded");
  const { status, body } = await scan(learner, image, { lang: "en" });
  expect([status, body.reader]).toEqual([200, "print"]);
  expect(body.tokens.map((token) => token.text)).toContain("kettle");
});
