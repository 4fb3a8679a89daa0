import { coreWord } from "@/server/dictionary/english/core-words";
import { readSynset } from "@/server/dictionary/english/synsets";
import { rankBy, sum } from "@/server/dictionary/lists";

import { sensesAs } from "./synonyms";
import type { WikDictEntry, WikDictSense } from "./wikdict";

const FILLER = /^(used?|usually|especially|typically|often|various|having|thing|etc|made|being)$/;
const STEM_LENGTH = 5;

function keywordsOf(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return new Set(
    words
      .filter((word) => coreWord(word)?.hasOtherSenses !== false && !FILLER.test(word))
      .map((word) => word.replace(/s$/, "").slice(0, STEM_LENGTH))
  );
}

/** The headword's senses in WordNet, by how many keywords they share with a WikDict sense. */
function matchesInWordNet({ headword, partOfSpeech }: WikDictEntry, sense: WikDictSense) {
  const own = keywordsOf(headword);
  const keywords = [...keywordsOf(sense.definitions[0] ?? "")].filter((word) => !own.has(word));
  const matches = sensesAs(headword, partOfSpeech).map((candidate) => {
    const { words, definition } = readSynset(candidate);
    const theirs = keywordsOf([...words, definition].join(" "));
    return { ...candidate, shared: keywords.filter((word) => theirs.has(word)).length };
  });
  return rankBy(matches, ({ shared }) => shared);
}

/** What share of the headword's counted uses had this sense, as far as the wordings tell. */
export function shareOfCountedUses(entry: WikDictEntry, sense: WikDictSense): number {
  const matches = matchesInWordNet(entry, sense);
  const [best] = matches;
  return best?.shared ? best.count / (1 + sum(matches.map(({ count }) => count))) : 0;
}
