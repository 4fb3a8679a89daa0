import { readFileSync } from "node:fs";
import path from "node:path";
import { brotliDecompressSync } from "node:zlib";

import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { once } from "@/server/language/once";

import { linesStartingWith } from "./sorted-lines";

/** What `npm run dictionary` derives. A line is a headword, a tab and one of these rows as JSON. */
export interface WordTables {
  "en-es": [partOfSpeech: PartOfSpeech | null, meanings: string[]];
  "es-en": [partOfSpeech: PartOfSpeech | null, frequency: number, meanings: string[]];
  "ja-en": [
    reading: string,
    commonness: number,
    conjugations: string,
    ...senses: [PartOfSpeech | null, string][],
  ];
  /** From kana to the headwords of `ja-en` that are read that way. */
  "ja-kana": [headword: string, commonness: number];
}

// Larger than any table, so that none is held twice while it is put together.
const ONE_CHUNK = { chunkSize: 40 * 1024 * 1024 };

export function tablePath(name: keyof WordTables): string {
  return path.join(__dirname, "data", `${name}.tsv.br`);
}

/** Gives a headword's rows. The table is read at first use, and stays one buffer. */
export function openTable<Name extends keyof WordTables>(name: Name) {
  const load = once(() => brotliDecompressSync(readFileSync(tablePath(name)), ONE_CHUNK));
  return (headword: string): WordTables[Name][] =>
    linesStartingWith(load(), `${headword}\t`).map((line) =>
      JSON.parse(line.slice(headword.length))
    );
}
