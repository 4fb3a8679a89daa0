import { pinyin as usualPinyin } from "pinyin-pro";

import { segment, simplify } from "@/server/language/chinese-segmenter";

import type { FoundSense, Query } from "../entry";
import { leadWith, openEverydaySenses } from "../everyday-senses";
import { splitGlosses } from "../glosses";
import { preferring, rankBy } from "../lists";
import { cedictEntries, type CedictEntry } from "./cedict";
import { everydayDefinitions, ownDefinitions, sensesOfEntry } from "./definitions";
import { likelyPartOfSpeech } from "./parts-of-speech";
import { toneMarked } from "./pinyin";

const everydaySense = openEverydaySenses(__dirname);

const isName = ({ pinyin }: CedictEntry) => /^[A-Z][a-z:]*\d/.test(pinyin);

function tagOf(word: string): string {
  const [first, second] = segment(word);
  return first && !second ? first.tag : "";
}

/** A word's entries, the likeliest first: CC-CEDICT itself lists them by pinyin, names on top. */
function rankedEntries(word: string): CedictEntry[] {
  const written = cedictEntries(word);
  const entries = written.length > 0 ? written : cedictEntries(simplify(word));
  const usual = usualPinyin(simplify(word), { toneType: "num", toneSandhi: false });
  const isOneSyllable = !usual.includes(" ");
  const tag = tagOf(word);
  const isPlace = tag === "ns" && !isOneSyllable;
  // Particles, and the everyday reading of a longer word (东西, 告诉), end in the neutral tone.
  const prefersNeutralTone = !isOneSyllable || /^u[jlz]$/.test(tag);

  return rankBy(
    preferring(entries, (entry) => ownDefinitions(entry).length > 0),
    (entry) => {
      const everyday = everydayDefinitions(entry);
      const free = everyday.filter((text) => !text.startsWith("(bound form)"));
      const isUsual = prefersNeutralTone
        ? entry.pinyin.endsWith("5")
        : entry.pinyin === usual.replace("0", "5").replace("ü", "u:");
      return (
        Math.log2(1 + free.flatMap(splitGlosses).length) +
        (everyday.length > 0 ? 3 : 0) +
        (toneMarked(entry.pinyin) === everydaySense(simplify(word))?.kind ? 10 : 0) +
        (isUsual ? (isOneSyllable ? 2.9 : 0.4) : 0) +
        (isName(entry) ? (isPlace ? 2 : -2) : 0)
      );
    }
  );
}

function sensesOfWord(word: string): FoundSense[] {
  const senses = rankedEntries(word).flatMap((entry, entryIndex) => {
    const isCounted = entry.definitions.some((text) => text.startsWith("CL:"));
    return sensesOfEntry(entry).map(({ partOfSpeech, meaning }, senseIndex) => {
      // jieba has one tag for a word, which can only be that of its commonest sense.
      const tag = entryIndex + senseIndex === 0 ? tagOf(word) : "";
      const byEntry = isCounted ? "noun" : isName(entry) ? "proper noun" : undefined;
      return {
        reading: toneMarked(entry.pinyin),
        partOfSpeech: partOfSpeech ?? byEntry ?? likelyPartOfSpeech(meaning, tag),
        baseForm: null,
        meanings: { en: meaning },
      };
    });
  });
  return leadWith(everydaySense(simplify(word)), senses);
}

/** Reads what has no entry as the longest pieces that have one. */
function pinyinOfPieces(characters: string[]): string | null {
  for (let length = characters.length; length > 0; length--) {
    const [entry] = rankedEntries(characters.slice(0, length).join(""));
    if (entry) {
      const rest = pinyinOfPieces(characters.slice(length));
      return rest === null ? null : `${entry.pinyin} ${rest.toLowerCase()}`.trim();
    }
  }
  return characters.length === 0 ? "" : null;
}

/** A surname has a reading of its own (曾 is Zēng), and a name is written Lǐ Xiǎomíng. */
function pinyinOfName([surname = "", ...given]: string[]): string | null {
  const entry = cedictEntries(surname).find(({ definitions }) =>
    definitions.some((text) => text.startsWith("surname "))
  );
  const rest = given.length <= 2 && pinyinOfPieces(given);
  return entry && rest
    ? `${entry.pinyin} ${rest.replace(/^./, (letter) => letter.toUpperCase())}`
    : null;
}

function readingOfPieces(term: string): string | null {
  const words = segment(term).map(
    ({ text, tag }) =>
      (tag.startsWith("nr") && pinyinOfName(Array.from(text))) || pinyinOfPieces(Array.from(text))
  );
  return words.every((word) => word !== null) ? words.map(toneMarked).join(" ") : null;
}

// Chinese does not inflect, but words are doubled and take endings: 高高兴兴, 孩子们, 拿着.
const WORD_PATTERNS: [RegExp, string][] = [
  [/^(.)\1(.)\2$/u, "$1$2"],
  [/^(.+)[一了]?\1$/u, "$1"],
  [/^(.+)[们們着著了儿兒]$/u, "$1"],
  [/^(..+)[地的过過]$/u, "$1"],
];

export function findSenses(query: Query): FoundSense[] {
  const term = query.term.replaceAll(" ", "").replaceAll(",", "，");
  const senses = sensesOfWord(term);
  const reading = senses.length === 0 && /\p{Script=Han}/u.test(term) && readingOfPieces(term);
  if (!reading) {
    return senses;
  }
  const ofBase = WORD_PATTERNS.map(([pattern, base]) => term.replace(pattern, base)).flatMap(
    (baseForm) => {
      const all = sensesOfWord(baseForm);
      return all
        .filter((sense) => sense.reading === all[0]?.reading)
        .map((sense) => ({ ...sense, reading, baseForm }));
    }
  );
  return ofBase.length > 0
    ? ofBase
    : [{ reading, partOfSpeech: null, baseForm: null, meanings: {} }];
}
