import path from "node:path";

import { isPartOfSpeech } from "@/domain/parts-of-speech";
import { closeLanguageThreads } from "@/server/language/threads";

import { readRows } from "../core-words";
import { lookUp } from "../look-up";

afterAll(closeLanguageThreads);

const rowsOf = (folder: string, file: string) => readRows(path.join(__dirname, "..", folder, file));

test.each([
  ["english", "en"],
  ["chinese", "zh"],
  ["japanese", "ja"],
] as const)("each everyday sense listed for %s is in the data", async (folder, lang) => {
  const missing = [];
  for (const [word = "", kind, wording = ""] of rowsOf(folder, "everyday-senses.txt")) {
    const isOffered = (await lookUp(word, lang, "en"))?.senses.some(
      ({ reading, meaning }) => (lang === "en" || reading === kind) && meaning?.includes(wording)
    );
    if (!isOffered) {
      missing.push(word);
    }
  }
  expect(missing).toEqual([]);
});

test.each(["english", "spanish"])("each %s core word has a known label and a meaning", (folder) => {
  const malformed = rowsOf(folder, "core-words.txt").filter(
    ([, label = "", , english, spanish]) => !isPartOfSpeech(label) || !(english || spanish)
  );
  expect(malformed).toEqual([]);
});
