import type { PartOfSpeech } from "@/domain/parts-of-speech";

import { joinGlosses, splitGlosses, withoutAsides } from "../glosses";
import { preferring, rankBy } from "../lists";
import { cedictEntries, type CedictEntry } from "./cedict";

const NOT_A_MEANING = /^(CL:|(Taiwan|also|colloquial|old) pr\.|also written|see also)/;
const CROSS_REFERENCE =
  /^(?:\([^)]*\) )?(?:[\w ]*variant of|erhua form of|see|same as|abbr\. (?:for|of|to)|(?<part>used in)) (?<target>\p{Script=Han}+)[^ [,]*(?:\[(?<pinyin>[^\]]+)\])?,? ?/u;
const MARGINAL =
  /^(surname |\(?lit\.\)? (?!and)(?!.*fig\.))|\((old|archaic|literary|classical|dialect|Cantonese|Tw|vulgar|[\w ]*slang)\)/i;
const LITERAL_PART = /^(\(?lit\..*; )?fig\. /;
const TECHNICAL_ASIDE = /^(bound form|CL:.*|loanword|idiom)$|\bpr\.|\[/;

/** The definitions that give a meaning, as opposed to notes and pointers to other entries. */
export function ownDefinitions({ definitions }: CedictEntry): string[] {
  return definitions
    .filter((text) => !NOT_A_MEANING.test(text) && !CROSS_REFERENCE.exec(text)?.groups?.part)
    .map((text) => text.replace(CROSS_REFERENCE, ""))
    .filter(Boolean);
}

export function everydayDefinitions(entry: CedictEntry): string[] {
  return ownDefinitions(entry).filter((text) => !MARGINAL.test(text));
}

function borrowedDefinitions({ definitions }: CedictEntry): string[] {
  return definitions.flatMap((text) => {
    const { target, pinyin, part } = CROSS_REFERENCE.exec(text)?.groups ?? {};
    if (part) {
      return [text];
    }
    const entries = target ? cedictEntries(target) : [];
    return preferring(entries, (entry) => entry.pinyin === pinyin).flatMap(ownDefinitions);
  });
}

function withoutMarkup(gloss: string): string {
  const unwrapped = gloss.replace(/^\(((?:[^()]|\([^()]*\))*)\)$/, "$1");
  return withoutAsides(unwrapped, (aside) => TECHNICAL_ASIDE.test(aside))
    .replace(/,? (abbr\. (for|to|of)|also written|CL:) ?\p{Script=Han}.*/u, "")
    .replace(/[^\s|(]+\|/g, "")
    .replace(/ ?\[[^\]]*\]/g, "")
    .replace(/\bsb\b/g, "someone")
    .replace(/\bsth\b/g, "something");
}

function partOfSpeechShown(definition: string): PartOfSpeech | null {
  const labels: [RegExp, PartOfSpeech][] = [
    [/\((idiom|proverb)\)/, "phrase"],
    [/^(\([^)]*\) )*to (?!the |a |some )/, "verb"],
    [/^\(?classifier\b/, "measure word"],
    [/\b(modal|structural|aspect|question|final|interrogative) particle/, "particle"],
    [/^\(?interj/, "interjection"],
    [/\(CL:/, "noun"],
  ];
  return labels.find(([pattern]) => pattern.test(definition))?.[1] ?? null;
}

function isEssay(definition: string): boolean {
  return /^[a-z]/.test(definition) && withoutMarkup(splitGlosses(definition)[0] ?? "").length > 120;
}

export interface ChineseSense {
  /** Where the wording shows it. */
  partOfSpeech: PartOfSpeech | null;
  meaning: string;
}

export function sensesOfEntry(entry: CedictEntry): ChineseSense[] {
  const own = ownDefinitions(entry);
  const definitions = rankBy(
    preferring(own.length > 0 ? own : borrowedDefinitions(entry), (text) => !/vulgar\)/.test(text)),
    (text) => -Number(MARGINAL.test(text)) - Number(isEssay(text)) / 2
  );
  // Newer entries part senses with "/" and glosses with ";". Older ones use "/" for both.
  const partsSenses = definitions.some((text) => splitGlosses(text).length > 1);

  const groups: { partOfSpeech: PartOfSpeech | null; glosses: string[] }[] = [];
  for (const definition of definitions) {
    const partOfSpeech = partOfSpeechShown(definition);
    const glosses = splitGlosses(definition.replace(LITERAL_PART, ""))
      .map(withoutMarkup)
      .filter(Boolean);
    const last = groups.at(-1);
    const standsAlone = partsSenses || definition.startsWith("(") || MARGINAL.test(definition);
    const joined = [...(last?.glosses ?? []), ...glosses];
    const fits = joinGlosses(joined) === joined.join("; ");
    if (!standsAlone && fits && last?.partOfSpeech === partOfSpeech) {
      last.glosses = joined;
    } else if (glosses.length > 0) {
      groups.push({ partOfSpeech, glosses });
    }
  }
  return groups.map(({ partOfSpeech, glosses }) => ({
    partOfSpeech,
    meaning: joinGlosses(glosses),
  }));
}
