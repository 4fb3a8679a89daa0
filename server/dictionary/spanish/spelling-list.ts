import { once } from "@/server/language/once";

import { groupBy } from "../lists";

interface SuffixRule {
  flag: string;
  removed: string;
  added: string;
  /** What the stem must end in. */
  condition: RegExp;
}

export interface SpellingList {
  /** For each listed word, one letter per group of affixes that it takes. */
  flagsOf: (word: string) => string | undefined;
  /** Every stem from which some suffix rule gives `word`, whether that stem is listed or not. */
  stemsOf: (word: string) => { stem: string; flag: string }[];
}

function parseSuffixRules(affixFile: string): SuffixRule[] {
  return Array.from(
    affixFile.matchAll(/^SFX (\S) (\p{Ll}+|0) (\p{Ll}+|0)\S* (\S+)/gmu),
    ([, flag = "", removed = "", added = "", condition]) => ({
      flag,
      removed: removed.replace("0", ""),
      added: added.replace("0", ""),
      condition: new RegExp(`${condition}$`),
    })
  );
}

/** The Hunspell dictionary of RLA-ES, read backwards: from a form to its stems. */
export const loadSpellingList = once(async (): Promise<SpellingList> => {
  const { aff, dic } = (await import("dictionary-es")).default;
  const decoder = new TextDecoder();
  const rules = groupBy(parseSuffixRules(decoder.decode(aff)), ({ added }) => added);
  const flags = new Map<string, string>();
  for (const line of decoder.decode(dic).split("\n")) {
    const [word = "", wordFlags = ""] = line.trim().split("/");
    flags.set(word, (flags.get(word) ?? "") + wordFlags);
  }
  flags.delete("");

  return {
    flagsOf: (word) => flags.get(word),
    stemsOf: (word) =>
      Array.from({ length: word.length + 1 }, (_, cut) =>
        (rules.get(word.slice(cut)) ?? [])
          .map((rule) => ({ ...rule, stem: word.slice(0, cut) + rule.removed }))
          .filter(({ stem, condition }) => condition.test(stem))
      ).flat(),
  };
});
