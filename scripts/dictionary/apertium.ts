import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { groupBy } from "@/server/dictionary/lists";

import { isFeminineByRule } from "./gender";
import { elementsIn, readElements, textsIn } from "./xml";

/** A second opinion on WikDict's pairs. None of Apertium's own words go into a table. */
export interface Apertium {
  /** 1 if it is Apertium's translation into `target`, 0.4 if it has the pair at all, or else 0. */
  agreement: (pair: Pair, target: "en" | "es") => number;
  /** The words on which it has an opinion. */
  englishWords: string[];
  /** "m", "f", or "mf" for either, from each pair that has the noun. */
  gendersOf: (noun: string) => string[];
}

interface Pair {
  english: string;
  spanish: string;
  partOfSpeech: PartOfSpeech | null;
}

// Apertium writes the space in a phrase as an element, which leaves no text.
const squeezed = (text: string) => text.replaceAll(" ", "");

export function readApertium(file: string): Apertium {
  const pairs = readElements(file, "e").map((element) => {
    const { r: onlyDirection, slr: intoSpanish, srl: intoEnglish } = element.attribs;
    const [same = ""] = textsIn(element, "i");
    const isDefault = (choice = " D") => choice.endsWith(" D");
    return {
      english: same + textsIn(element, "l").join(""),
      spanish: same + textsIn(element, "r").join(""),
      tags: elementsIn(element, "s").map(({ attribs }) => attribs.n ?? ""),
      es: onlyDirection !== "RL" && isDefault(intoSpanish),
      en: onlyDirection !== "LR" && isDefault(intoEnglish),
    };
  });
  // Apertium files hermana as hermano with a feminine tag.
  const bySpanish = groupBy(pairs, ({ spanish, tags }) =>
    tags.includes("f") && !isFeminineByRule(spanish) ? spanish.replace(/o$|(?<=or)$/, "a") : spanish
  );

  return {
    englishWords: [...new Set(pairs.map(({ english }) => english))],
    agreement({ english, spanish, partOfSpeech }, target) {
      const matches = (bySpanish.get(squeezed(spanish)) ?? []).filter(
        (pair) =>
          pair.english.toLowerCase() === squeezed(english).toLowerCase() &&
          pair.tags.includes("n") === (partOfSpeech === "noun")
      );
      return Math.max(0, ...matches.map((pair) => (pair[target] ? 1 : 0.4)));
    },
    gendersOf(noun) {
      const tags = (bySpanish.get(noun) ?? []).flatMap((pair) =>
        pair.tags.includes("n") ? pair.tags : []
      );
      return tags.filter((tag) => ["m", "f", "mf"].includes(tag));
    },
  };
}
