import { readFileSync } from "node:fs";
import { crc32 } from "node:zlib";

import { once } from "@/server/language/once";

import { lineAfter, lineAt } from "../sorted-lines";

export interface CedictEntry {
  /** With tone numbers: "yin2 hang2". Names have capitals. */
  pinyin: string;
  definitions: string[];
}

const ENTRY = /^(\S+) (\S+) \[(.*?)\] \/(.*)\//;
const BUCKETS = 2 ** 14;

const bucketOf = (headword: string) => crc32(headword) % BUCKETS;

/** The file as it is, and where its lines start, hashed by headword, which takes little memory. */
const loadIndex = once(() => {
  const file = readFileSync(require.resolve("hanzi/lib/data/cedict_ts.u8.js"));
  const buckets = Array.from({ length: BUCKETS }, (): number[] => []);
  for (let start = 0; start < file.length; start = lineAfter(file, start)) {
    const headwords = lineAt(file, start).split(" ", 2);
    new Set(headwords.map(bucketOf)).forEach((bucket) => buckets[bucket]?.push(start));
  }
  return { file, buckets };
});

export function cedictEntries(headword: string): CedictEntry[] {
  const { file, buckets } = loadIndex();
  return (buckets[bucketOf(headword)] ?? []).flatMap((start) => {
    const [, traditional, simplified, pinyin = "", text = ""] =
      ENTRY.exec(lineAt(file, start)) ?? [];
    return [traditional, simplified].includes(headword)
      ? [{ pinyin, definitions: text.split("/") }]
      : [];
  });
}
