import { coreWord } from "@/server/dictionary/english/core-words";
import { americanSpelling } from "@/server/dictionary/english/spellings";
import { asWordClass } from "@/server/dictionary/english/wordnet";
import { joinGlosses } from "@/server/dictionary/glosses";
import { distinctBy, groupBy, rankBy, sum } from "@/server/dictionary/lists";

import type { Apertium } from "./apertium";
import type { RankedEntry } from "./english-to-spanish";
import { englishFrequency } from "./frequencies";
import { nounLabel } from "./gender";
import { MOST_SENSES_PER_ROW, type Rows } from "./rows";
import { sensesAs, synonymsOf } from "./synonyms";

/** A gloss that scores this much less than the best is more likely noise than a sense. */
const WEAK_GLOSS = 0.03;
/** "Happen" tells a learner more than "come up". */
const PHRASE_DISCOUNT = 0.6;
const SYNONYM_LIKELIHOOD = 0.15;
/** Two words count as synonyms if they share one of this many senses of each. */
const MAIN_SENSES = 4;
const VERB_WITH_PREPOSITION = /^(\S+) (?:a|de|en|con|por)$/;

function pairsOf({ headword, partOfSpeech, translations }: RankedEntry) {
  // WordNet has the capital that "japanese" lacks.
  const spellings = synonymsOf(headword, partOfSpeech).filter(
    (word) => word.toLowerCase() === headword
  );
  const english = spellings.includes(headword) ? headword : (spellings[0] ?? headword);
  if (partOfSpeech === "verb" && coreWord(english)?.senses[0]?.partOfSpeech === "auxiliary verb") {
    return [];
  }
  const frequency = englishFrequency(english, partOfSpeech);
  return translations.flatMap(({ spanish, likelihood }) => {
    const pair = { english, spanish, partOfSpeech, likelihood, uses: frequency * likelihood };
    const bareVerb = partOfSpeech === "verb" && VERB_WITH_PREPOSITION.exec(spanish)?.[1];
    return bareVerb ? [pair, { ...pair, spanish: bareVerb, uses: pair.uses / 20 }] : [pair];
  });
}

type Pair = ReturnType<typeof pairsOf>[number];

/** WikDict may have a word only under a rare gloss, whose synonyms include the plain one. */
function withPlainSynonyms(pairs: Pair[], apertium: Apertium): Pair[] {
  const synonyms = pairs.flatMap((pair) =>
    synonymsOf(pair.english, pair.partOfSpeech)
      .filter((english) => apertium.agreement({ ...pair, english }, "en") === 1)
      .map((english) => ({
        ...pair,
        english,
        likelihood: SYNONYM_LIKELIHOOD,
        uses: SYNONYM_LIKELIHOOD * englishFrequency(english, pair.partOfSpeech),
      }))
  );
  return distinctBy([...pairs, ...synonyms], ({ english }) => english);
}

/** Synonyms make one sense (car; automobile), and other glosses one each (bank, bench). */
function meaningsOf(ranked: Pair[]): string[] {
  const senses: { synonymSets: number[]; glosses: string[] }[] = [];
  for (const pair of ranked) {
    const synonymSets = sensesAs(pair.english, pair.partOfSpeech)
      .slice(0, MAIN_SENSES)
      .map(({ offset }) => offset);
    const gloss = pair.partOfSpeech === "verb" ? `to ${pair.english}` : pair.english;
    const isInWordNet = asWordClass(pair.partOfSpeech) !== undefined;
    const sense = senses.find(
      (other) => !isInWordNet || other.synonymSets.some((id) => synonymSets.includes(id))
    );
    if (sense) {
      sense.glosses.push(gloss);
    } else {
      senses.push({ synonymSets, glosses: [gloss] });
    }
  }
  return senses.slice(0, MOST_SENSES_PER_ROW).map(({ glosses }) => joinGlosses(glosses));
}

/** WikDict's English–Spanish pairs, turned around. */
export function spanishToEnglish(entries: RankedEntry[], apertium: Apertium): Rows<"es-en"> {
  const scoreOf = (pair: Pair) =>
    (pair.english.includes(" ") ? PHRASE_DISCOUNT : 1) *
    pair.uses ** 0.55 *
    pair.likelihood ** 0.4 *
    7 ** apertium.agreement(pair, "en");
  const groups = groupBy(
    entries.flatMap(pairsOf),
    ({ spanish, partOfSpeech }) => `${spanish}\t${partOfSpeech}`
  );

  return Array.from(groups.values(), (listed) => {
    const [{ spanish, partOfSpeech }] = listed;
    const pairs = withPlainSynonyms(rankBy(listed, scoreOf), apertium);
    const highest = Math.max(...pairs.map(scoreOf));
    const strong = rankBy(pairs, scoreOf).filter((pair) => scoreOf(pair) >= highest * WEAK_GLOSS);
    const distinct = distinctBy(strong, ({ english }) =>
      americanSpelling(english).toLowerCase().replace(/[ -]/g, "")
    );
    const label = partOfSpeech === "noun" ? nounLabel(spanish, apertium.gendersOf) : partOfSpeech;
    const frequency = sum(pairs.map((pair) => pair.uses * 3 ** apertium.agreement(pair, "en")));
    return [spanish, [label, Number(frequency.toPrecision(2)), meaningsOf(distinct)]];
  });
}
