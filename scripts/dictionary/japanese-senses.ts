import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { joinGlosses, withoutAsides } from "@/server/dictionary/glosses";
import { preferring } from "@/server/dictionary/lists";

import type { EdictEntry, EdictSense } from "./edict";
import { MOST_SENSES_PER_ROW } from "./rows";

const LABELS: [RegExp, PartOfSpeech][] = [
  [/^n$/, "noun"],
  [/^v/, "verb"],
  [/^adj-pn$/, "determiner"],
  [/^adj-/, "adjective"],
  [/^adv/, "adverb"],
  [/^(aux|cop)/, "auxiliary verb"],
  [/^pn$/, "pronoun"],
  [/^conj$/, "conjunction"],
  [/^prt$/, "particle"],
  [/^num$/, "numeral"],
  [/^ctr$/, "measure word"],
  [/^int$/, "interjection"],
  [/(pref|suf)$/, "affix"],
  [/^exp$/, "phrase"],
];

const NAME_TAG = /^(char|company|org|organization|person|place|product|serv|surname|work)$/;
const UNFIT_TAG = /^(arch|obs|rare|vulg|derog|sl|net-sl|X|hanaf|mahj|shogi|sumo)$/;
/** The source of a loanword, such as "(por: pão)", or the Latin name of a species. */
const SCHOLARLY_ASIDE =
  /^(wasei|[a-z]{3}):|(^|[,.] )[A-Z][a-z]+ (spp?\.|[a-z]+(a|us|um|is|ae|ii?|ens|x|es|or|o)\b)[a-z. ]*$/;

export function partOfSpeechOf({ tags }: EdictSense): PartOfSpeech | null {
  if (tags.some((tag) => NAME_TAG.test(tag))) {
    return "proper noun";
  }
  const labels = tags.flatMap((tag) => LABELS.filter(([pattern]) => pattern.test(tag)));
  return labels[0]?.[1] ?? null;
}

export function learnerSenses({ senses }: EdictEntry): [PartOfSpeech | null, string][] {
  return preferring(
    senses,
    ({ tags }) => tags.includes("1") || !tags.some((tag) => UNFIT_TAG.test(tag))
  )
    .slice(0, MOST_SENSES_PER_ROW)
    .map((sense) => {
      const glosses = sense.glosses.map((gloss) =>
        withoutAsides(gloss, (aside) => SCHOLARLY_ASIDE.test(aside))
      );
      return [partOfSpeechOf(sense), joinGlosses(glosses.filter(Boolean))];
    });
}

// Classes whose irregularities do not matter for finding the base form.
const SAME_CONJUGATION: Record<string, string> = {
  "v1-s": "v1",
  "v5r-i": "v5r",
  "vs-s": "vs-i",
  cop: "v5s",
};

export function conjugationsOf({ senses }: EdictEntry): string {
  const conjugations = senses
    .flatMap(({ tags }) => tags.map((tag) => SAME_CONJUGATION[tag] ?? tag))
    .filter((tag) => /^(v1|v5.*|vk|vs|vs-i|adj-i|adj-na)$/.test(tag));
  return [...new Set(conjugations)].join(" ");
}
