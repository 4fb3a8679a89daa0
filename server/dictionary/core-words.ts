import { readFileSync } from "node:fs";
import path from "node:path";

import { isPartOfSpeech } from "@/domain/parts-of-speech";
import { once } from "@/server/language/once";

import type { FoundSense } from "./entry";
import { groupBy } from "./lists";

export interface CoreWord {
  senses: Omit<FoundSense, "reading">[];
  /** Whether the general sources' senses of the word are worth offering after these. */
  hasOtherSenses: boolean;
}

const OTHER_SENSES = "+";

/** The cells of each line of a list, but for blank lines and # comments. */
export function readRows(file: string): string[][] {
  return readFileSync(file, "utf8")
    .split("\n")
    .filter((line) => line.trim() && !line.startsWith("#"))
    .map((line) => line.split("|").map((cell) => cell.trim()));
}

/** Reads a language's `core-words.txt`: word | part of speech | base form | English | Spanish. */
export function openCoreWords(folder: string): (word: string) => CoreWord | undefined {
  const load = once(() =>
    groupBy(readRows(path.join(folder, "core-words.txt")), ([word = ""]) =>
      word.replace(OTHER_SENSES, "")
    )
  );

  return (word) => {
    const rows = load().get(word) ?? load().get(word.toLowerCase());
    return (
      rows && {
        hasOtherSenses: rows.some(([marked]) => marked?.endsWith(OTHER_SENSES)),
        senses: rows.map(([, label = "", baseForm, en, es]) => ({
          partOfSpeech: isPartOfSpeech(label) ? label : null,
          baseForm: baseForm || null,
          meanings: { en, es },
        })),
      }
    );
  };
}
