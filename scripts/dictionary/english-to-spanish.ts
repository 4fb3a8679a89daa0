import type { PartOfSpeech } from "@/domain/parts-of-speech";
import { joinGlosses } from "@/server/dictionary/glosses";
import { preferring, rankBy, sum } from "@/server/dictionary/lists";
import { baseForms } from "@/server/dictionary/spanish/base-forms";
import type { SpellingList } from "@/server/dictionary/spanish/spelling-list";

import type { Apertium } from "./apertium";
import { spanishFrequency } from "./frequencies";
import { MOST_SENSES_PER_ROW, type Rows } from "./rows";
import { shareOfCountedUses } from "./sense-matching";
import { isInfinitive, type WikDictEntry, type WikDictSense } from "./wikdict";

export interface Translation {
  spanish: string;
  /** How likely it is the translation wanted. An entry's add up to 1. */
  likelihood: number;
  /** The sense that it renders best. */
  sense: WikDictSense;
}

export interface RankedEntry extends WikDictEntry {
  translations: Translation[];
}

const UNFIT = /^\([^)]*\b(vulgar|offensive|derogatory|slur|sex|slang)\b/;
const MARGINAL = /^\([^)]*\b(obsolete|archaic|dated|rare|historical|dialectal)\b/;
const SCRAP = /(^| )(de|del|en|a|con|el|la|un|una)$/;

const isLabelled = ({ definitions }: WikDictSense, label: RegExp) =>
  definitions.length > 0 && definitions.every((text) => label.test(text));

/** WikDict has scraps ("parte de") and nouns among its verbs. */
function canRender(spanish: string, partOfSpeech: PartOfSpeech | null): boolean {
  if (partOfSpeech === "verb") {
    return isInfinitive(spanish);
  }
  return partOfSpeech === "affix"
    ? spanish.includes("-")
    : partOfSpeech !== "noun" || !SCRAP.test(spanish);
}

function isMisspelled(list: SpellingList, spanish: string): boolean {
  const lemmas = [spanish, ...baseForms(list, spanish).map(({ lemma }) => lemma)];
  return /^\p{Ll}+$/u.test(spanish) && lemmas.every((lemma) => list.flagsOf(lemma) === undefined);
}

/** WikDict lists senses in no useful order, so each translation is scored on several signs. */
export function rankTranslations(
  entry: WikDictEntry,
  apertium: Apertium,
  spellingList: SpellingList
): RankedEntry {
  const { headword: english, partOfSpeech } = entry;
  const senses = entry.senses.map((sense) => ({
    sense,
    weight:
      (isLabelled(sense, UNFIT) ? 0.1 : isLabelled(sense, MARGINAL) ? 0.4 : 1) *
      (1 + 4 * shareOfCountedUses(entry, sense)),
  }));
  const words = [...new Set(entry.senses.flatMap(({ spanish }) => spanish))].filter((word) =>
    canRender(word, partOfSpeech)
  );

  const scored = words.flatMap((spanish) => {
    const listings = senses
      .filter(({ sense }) => sense.spanish.includes(spanish))
      .map(({ sense, weight }) => ({
        sense,
        support: weight / (1 + 0.5 * sense.spanish.indexOf(spanish)),
      }));
    const agreement = apertium.agreement({ english, spanish, partOfSpeech }, "es");
    // A word that is merely borrowed teaches nothing.
    const worth = spanish === english || isMisspelled(spellingList, spanish) ? 0.3 : 1;
    const score =
      sum(listings.map(({ support }) => support)) *
      6 ** agreement *
      Math.min(spanishFrequency(spanish.replace(/(?<=r)se$/, "")), 300) ** 0.35 *
      worth;
    const [best] = rankBy(listings, ({ support }) => support);
    return best ? [{ spanish, score, agreement, sense: best.sense }] : [];
  });

  const fit = preferring(
    scored,
    ({ sense, agreement }) => agreement > 0 || !isLabelled(sense, UNFIT)
  );
  const total = sum(fit.map(({ score }) => score));
  const translations = rankBy(fit, ({ score }) => score).map(({ spanish, score, sense }) => ({
    spanish,
    sense,
    likelihood: score / total,
  }));
  return { ...entry, translations };
}

/** A synonym this much less likely than the word that it would follow is left out. */
const WEAK_SYNONYM = 0.06;

function meaningsOf({ translations }: RankedEntry): string[] {
  const senses = new Set(translations.map(({ sense }) => sense));
  return Array.from(senses, (sense) => {
    const own = translations.filter((translation) => translation.sense === sense);
    const highest = Math.max(...own.map(({ likelihood }) => likelihood));
    const strong = own.filter(({ likelihood }) => likelihood >= highest * WEAK_SYNONYM);
    return joinGlosses(strong.map(({ spanish }) => spanish));
  }).slice(0, MOST_SENSES_PER_ROW);
}

export function englishToSpanish(entries: RankedEntry[]): Rows<"en-es"> {
  return entries.map((entry) => [entry.headword, [entry.partOfSpeech, meaningsOf(entry)]]);
}
