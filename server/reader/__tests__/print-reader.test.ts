import childProcess, { type ChildProcess } from "node:child_process";
import sharp from "sharp";
import type { ScanLanguage, ScanResult } from "@/domain/scan";
import { closeLanguageThreads } from "@/server/language/threads";
import { renderPage, type PageOptions } from "@/test/helpers/pages";
import { createPrintReader } from "../print-reader";

jest.setTimeout(120_000);

const fork = jest.spyOn(childProcess, "fork");
const reader = createPrintReader({ queueLength: 2 });
afterAll(() => Promise.all([reader.close(), closeLanguageThreads()]));

const SHORT_PAGE = { text: "Green leaves fall.", lang: "en" } as const;

async function scan(page: PageOptions, lang: ScanLanguage = page.lang) {
  return reader.read(await renderPage(page), lang);
}

function sentencesOf({ tokens }: ScanResult) {
  return [...new Set(tokens.map(({ sentence }) => sentence))];
}

function latestProcess(): ChildProcess {
  return fork.mock.results.at(-1)?.value;
}

const ENGLISH =
  "The ferry left the harbour shortly after dawn, carrying farmers and a few sleepy tourists.";
const SPANISH = "El niño pequeño vendía castañas en la estación después del amanecer.";
const CHINESE = "她站在栏杆旁边，看着灯塔慢慢消失在细雨里。";
const JAPANESE = "彼女は学校の図書館で新しい本を読んでから、友達と公園へ行きました。";

test.each<[string, PageOptions]>([
  ["English, askew and in shadow", { text: ENGLISH, lang: "en", turn: 6, shadow: true }],
  ["English, photographed sideways", { text: ENGLISH, lang: "en", turn: 270 }],
  ["Spanish, light on dark", { text: SPANISH, lang: "es", dark: true }],
  ["Chinese", { text: CHINESE, lang: "zh", measure: 12, turn: -3 }],
  ["Japanese", { text: JAPANESE, lang: "ja", measure: 18 }],
  ["vertical Japanese", { text: JAPANESE, lang: "ja", measure: 18, vertical: true }],
])("Auto reads %s", async (_, page) => {
  const result = await scan(page, "auto");
  expect(result).toMatchObject({ lang: page.lang, reader: "print", hardToRead: false });
  expect(sentencesOf(result)).toEqual([page.text]);
});

test.each([false, true])("furigana adds no words (vertical: %s)", async (vertical) => {
  const text = JAPANESE.replace("学校", "学校[がっこう]").replace("公園", "公園[こうえん]");
  const result = await scan({ text, lang: "ja", measure: 18, size: 40, vertical });
  expect(sentencesOf(result)).toEqual([JAPANESE]);
  expect(result.tokens).toContainEqual({ text: "学校", reading: "がっこう", sentence: JAPANESE });
});

test("reads one column to its foot before the next", async () => {
  const second = "Her grandfather had kept bees on the island for forty years before he died.";
  const result = await scan({
    text: `${ENGLISH}\n${second}`,
    lang: "en",
    columns: 2,
    measure: 15,
    turn: -2,
  });
  expect(sentencesOf(result)).toEqual([ENGLISH, second]);
});

test("reads a list of single words, each as its own sentence", async () => {
  const words = ["año", "sueño", "árbol", "mesa", "camión"];
  expect(sentencesOf(await scan({ text: words.join("\n"), lang: "es", turn: 3 }))).toEqual(words);
});

test("a blank page has no words", async () => {
  const result = await scan({ text: "", lang: "en", shadow: true, turn: 4 }, "auto");
  expect(result).toMatchObject({ tokens: [], hardToRead: false });
});

test("says when a page is too blurred", async () => {
  const blurred = await sharp(await renderPage({ text: ENGLISH, lang: "en" }))
    .blur(4.5)
    .toBuffer();
  expect(await reader.read(blurred, "en")).toMatchObject({ hardToRead: true });
});

test("refuses a page while the queue is full, and reads those in it", async () => {
  const page = await renderPage(SHORT_PAGE);
  const queued = [reader.read(page, "en"), reader.read(page, "en")];
  await expect(reader.read(page, "en")).rejects.toMatchObject({ status: 503, code: "reader_busy" });
  expect((await Promise.all(queued)).flatMap(sentencesOf)).toEqual([
    SHORT_PAGE.text,
    SHORT_PAGE.text,
  ]);
});

test("when its process dies, only the page being read fails", async () => {
  const page = await renderPage(SHORT_PAGE);
  const [interrupted, waiting] = [reader.read(page, "en"), reader.read(page, "en")];
  await new Promise(setImmediate);
  latestProcess().kill("SIGKILL");
  await expect(interrupted).rejects.toMatchObject({ status: 503, code: "reader_failed" });
  expect(sentencesOf(await waiting)).toEqual([SHORT_PAGE.text]);
});

test("ends a process that takes too long", async () => {
  const impatient = createPrintReader({ timeout: 1 });
  await expect(impatient.read(await renderPage(SHORT_PAGE), "en")).rejects.toMatchObject({
    code: "reader_failed",
  });
  expect(latestProcess().signalCode).toBe("SIGKILL");
});

test("starts no process before the first page, or after closing", async () => {
  const started = fork.mock.calls.length;
  const unused = createPrintReader();
  await unused.close();
  await expect(unused.read(await renderPage(SHORT_PAGE), "en")).rejects.toMatchObject({
    status: 503,
  });
  expect(fork).toHaveBeenCalledTimes(started);
});
