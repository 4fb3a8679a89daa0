import { mkdtempSync, rmSync, unwatchFile, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { EnrichedItem, EnrichmentRequest } from "@/domain/enrichment-reply";
import { EMPTY_ENTRY } from "@/domain/entry";
import { INTERFACE_LANGUAGES, STUDY_LANGUAGES } from "@/domain/languages";
import { isPartOfSpeech } from "@/domain/parts-of-speech";
import { ENTRY_FIELDS } from "@/domain/records";
import { isStopWord } from "@/domain/stop-words";
import { AiFailure } from "@/server/ai/model";
import { samplePage, scan } from "@/test/helpers/scans";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { createDevAi } from "../mode-file";
import { createStandInAi } from "../stand-in";

const unknownWord: EnrichmentRequest = {
  term: "constructor",
  lang: "en",
  nativeLang: "ko",
  missing: ["meaning"],
};
const nothingToAdd = [{ term: "constructor", ...EMPTY_ENTRY }];
const { signal } = new AbortController();

function isComplete({ reading, partOfSpeech, meaning, examples }: EnrichedItem) {
  return reading && isPartOfSpeech(partOfSpeech ?? "") && meaning && examples.length === 2;
}

// The first page of each language waits for its reader and dictionary to load.
jest.setTimeout(180_000);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ models: [createStandInAi()] });
});
afterAll(() => server.close());

test.each(STUDY_LANGUAGES)(
  "every word read on the %s sample page has a full entry",
  async (lang) => {
    const learner = await server.signIn();
    const { body: page } = await scan(learner, samplePage(lang));
    expect(page).toMatchObject({ lang, reader: "print", hardToRead: false });
    const terms = page.tokens.map(({ text }) => text).filter((text) => !isStopWord(text, lang));
    expect(terms.length).toBeGreaterThan(10);

    for (const nativeLang of INTERFACE_LANGUAGES) {
      const items = terms.map((term) => ({ term, lang, nativeLang, missing: ENTRY_FIELDS }));
      const { body } = await learner.post<{ items: EnrichedItem[] }>("/enrich", { items });
      expect(body.items.filter(isComplete).map(({ term }) => term)).toEqual(terms);
    }
  }
);

test("it has nothing to add for any other word", async () => {
  expect(await createStandInAi().enrich([unknownWord], signal)).toEqual(nothingToAdd);
});

test("a stalled call ends when it is aborted or the mode changes", async () => {
  const standIn = createStandInAi();
  standIn.setMode("stall");
  const waiting = standIn.enrich([unknownWord], signal);
  const aborted = standIn.enrich([unknownWord], AbortSignal.timeout(20));
  await expect(Promise.race([waiting, aborted])).rejects.toMatchObject({ name: "AbortError" });
  standIn.setMode("work");
  expect(await waiting).toEqual(nothingToAdd);
});

test("in development it follows the word in its file, whatever an earlier run left there", async () => {
  const file = path.join(mkdtempSync(path.join(tmpdir(), "gleanleaf-")), "ai");
  writeFileSync(file, "fail\n");
  const model = createDevAi(file);
  const ask = () => model.enrich([unknownWord], signal).catch((error: unknown) => error);
  expect(await ask()).toEqual(nothingToAdd);

  while (Array.isArray(await ask())) {
    writeFileSync(file, "fail\n");
    await sleep(50);
  }
  unwatchFile(file);
  rmSync(path.dirname(file), { recursive: true });
  expect(await ask()).toBeInstanceOf(AiFailure);
});
