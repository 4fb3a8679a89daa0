import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { isPartOfSpeech } from "@/domain/parts-of-speech";
import { cleanField } from "@/domain/text";
import { straightenApostrophes } from "@/domain/word-identity";
import { groupBy } from "@/server/dictionary/lists";

import { elementsIn, readElements, textsIn } from "./xml";

export interface WikDictSense {
  spanish: string[];
  /** In English. They serve the ranking only, and go into no table. */
  definitions: string[];
}

export interface WikDictEntry {
  headword: string;
  partOfSpeech: PartOfSpeech | null;
  senses: WikDictSense[];
}

const LABELS: Record<string, PartOfSpeech> = {
  n: "noun",
  pn: "proper noun",
  v: "verb",
  adj: "adjective",
  adv: "adverb",
  article: "determiner",
  prefix: "affix",
  suffix: "affix",
  phraseologicalUnit: "phrase",
  proverb: "phrase",
};

const PLAIN_WORDS = /^[\p{Script=Latin}\d-][\p{Script=Latin}\d ,.'-]*$/u;

function plain(text: string): string {
  return straightenApostrophes(cleanField("term", text))
    .replace(/\[\[(?:[^\]|]*\|)?([^\]]*)\]\]/g, "$1")
    .replace(/[¿?¡!]/g, "");
}

export function isInfinitive(spanish: string): boolean {
  return /[aeií]r(se|l[aeo]s?|sel[ao]s?)?( |$)/.test(spanish);
}

/** WikDict was extracted by machine, and has some verbs (draw) under another label or none. */
function partOfSpeechOf(label: string, senses: WikDictSense[]): PartOfSpeech | null {
  const words = senses.flatMap(({ spanish }) => spanish);
  if (
    ["", "interjection"].includes(label) &&
    words.filter(isInfinitive).length > words.length / 2
  ) {
    return "verb";
  }
  return LABELS[label] ?? (isPartOfSpeech(label) ? label : null);
}

/** One entry for each headword and part of speech. */
export function readWikDict(file: string): WikDictEntry[] {
  const entries = readElements(file, "entry").map((entry) => {
    const [label = ""] = textsIn(entry, "pos");
    const senses = elementsIn(entry, "sense").map((sense) => ({
      spanish: textsIn(sense, "quote")
        .map(plain)
        .filter((text) => PLAIN_WORDS.test(text)),
      definitions: textsIn(sense, "def"),
    }));
    return {
      headword: plain(textsIn(entry, "orth")[0] ?? ""),
      partOfSpeech: partOfSpeechOf(label, senses),
      senses: senses.filter(({ spanish }) => spanish.length > 0),
    };
  });
  const groups = groupBy(entries, ({ headword, partOfSpeech }) => `${headword}\t${partOfSpeech}`);
  return Array.from(groups.values(), (group) => ({
    ...group[0],
    senses: group.flatMap(({ senses }) => senses),
  })).filter(({ headword, senses }) => headword && senses.length > 0);
}
