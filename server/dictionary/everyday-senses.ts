import path from "node:path";

import { once } from "@/server/language/once";

import { readRows } from "./core-words";
import type { FoundSense } from "./entry";
import { rankBy } from "./lists";

export interface EverydaySense {
  /** Its word class in English, its reading in Chinese and Japanese. */
  kind: string;
  /** A part of its definition. */
  wording: string;
}

/** Reads a language's `everyday-senses.txt`, which names the sense to put first for some words. */
export function openEverydaySenses(folder: string): (word: string) => EverydaySense | undefined {
  const load = once(() => {
    const rows = readRows(path.join(folder, "everyday-senses.txt"));
    return new Map(rows.map(([word, kind = "", wording = ""]) => [word, { kind, wording }]));
  });
  return (word) => load().get(word);
}

/** Moves the named sense to the front, for languages whose list goes by reading. */
export function leadWith(everyday: EverydaySense | undefined, senses: FoundSense[]): FoundSense[] {
  const named = senses.find(
    ({ reading, meanings }) => reading === everyday?.kind && meanings.en?.includes(everyday.wording)
  );
  return rankBy(senses, (sense) => Number(sense === named));
}
