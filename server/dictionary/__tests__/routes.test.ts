import type { DictionaryEntry } from "@/domain/dictionary";
import { STUDY_LANGUAGES } from "@/domain/languages";
import { textProblem } from "@/domain/text";
import { outcomeOf } from "@/test/helpers/api-caller";
import { startTestServer, type TestAccount, type TestServer } from "@/test/helpers/server";

let server: TestServer;
let learner: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
  learner = await server.signIn({ nativeLang: "es" });
});
afterAll(() => server.close());

function ask(query: Record<string, string>) {
  const path = `/dictionary?${new URLSearchParams(query).toString()}`;
  return learner.get<{ entry: DictionaryEntry | null }>(path);
}

test("the entry is its first sense, in the learner's language unless another is asked for", async () => {
  const first = {
    baseForm: null,
    reading: "/treɪn/",
    partOfSpeech: "noun",
    meaning: "tren",
    examples: [],
  };
  const { entry } = (await ask({ term: "train", lang: "en" })).body;
  expect(entry).toEqual({ ...first, senses: expect.any(Array) });
  expect(entry?.senses[0]).toEqual(first);

  const inKorean = await ask({ term: "train", lang: "en", nativeLang: "ko" });
  expect(inKorean.body.entry).toMatchObject({ ...first, meaning: null });
});

test.each(STUDY_LANGUAGES)("what is no word in %s has no entry", async (lang) => {
  for (const term of ["xqzzt", "__proto__", "%", "?", "🙂", "$&", "[a", "-", "'"]) {
    expect([term, (await ask({ term, lang })).body]).toEqual([term, { entry: null }]);
  }
});

test.each([
  ["en", "go ".repeat(21)],
  ["es", "la ".repeat(21)],
  ["zh", "装".repeat(64)],
  ["ja", `食べ${"させられて".repeat(12)}る`],
  ["ja", "㍿".repeat(64)],
])("the longest terms in %s get nothing that could not be saved", async (lang, term) => {
  const { status, body } = await ask({ term, lang });
  expect(status).toBe(200);
  expect(textProblem("reading", body.entry?.reading ?? "")).toBeNull();
});

test.each<Record<string, string>>([
  { lang: "en" },
  { term: " ", lang: "en" },
  { term: "a".repeat(65), lang: "en" },
  { term: "chat", lang: "fr" },
  { term: "cat", lang: "en", nativeLang: "constructor" },
])("%j is refused", async (query) => {
  expect(outcomeOf(await ask(query))).toBe("400 invalid_request");
});

test("looking up takes a session", async () => {
  expect((await server.get("/dictionary?term=cat&lang=en")).status).toBe(401);
});
