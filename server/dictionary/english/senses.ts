import type { FoundSense, Query } from "../entry";
import { coreWord } from "./core-words";
import { definitions, isDefinedInLowerCase } from "./definitions";
import type { Usage } from "./heteronyms";
import { pronounce } from "./pronunciation";
import { spellingsOf } from "./spellings";
import { translations, translationsOfSynonyms } from "./translations";

const UNEXPLAINED: Usage = { partOfSpeech: null, baseForm: null, meanings: {} };

function contentUsages({ term, nativeLang }: Query): Usage[] {
  const sources =
    nativeLang === "es" ? [translations, translationsOfSynonyms, definitions] : [definitions];
  for (const source of sources) {
    for (const spelling of spellingsOf(term)) {
      const found = source(spelling);
      if (found.length > 0) {
        return found;
      }
    }
  }
  return [];
}

export async function findSenses(query: Query): Promise<FoundSense[]> {
  const { senses = [], hasOtherSenses = true } = coreWord(query.term) ?? {};
  const usages = hasOtherSenses ? [...senses, ...contentUsages(query)] : senses;
  const found = await Promise.all(
    (usages.length > 0 ? usages : [UNEXPLAINED]).map(async (usage) => ({
      ...usage,
      reading: await pronounce(query.term.toLowerCase(), usage),
    }))
  );
  return usages.length > 0 ? found : found.filter(({ reading }) => reading);
}

export function isOrdinary(word: string): boolean {
  return coreWord(word) !== undefined || isDefinedInLowerCase(word);
}
