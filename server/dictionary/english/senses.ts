import type { FoundSense, Query } from "../entry";
import { functionWord } from "./contractions";
import { definitions, isDefinedInLowerCase, readsAsName } from "./definitions";
import type { Usage } from "./heteronyms";
import { pronounce } from "./pronunciation";
import { spellingsOf } from "./spellings";
import { translations } from "./translations";

const UNEXPLAINED: Usage = { partOfSpeech: null, baseForm: null, meanings: {} };

function inAnySpelling(term: string, find: (spelling: string) => Usage[]): Usage[] {
  for (const spelling of spellingsOf(term)) {
    const found = find(spelling);
    if (found.length > 0) {
      return found;
    }
  }
  return [];
}

function contentUsages({ term, nativeLang }: Query): Usage[] {
  const translated =
    nativeLang === "es"
      ? inAnySpelling(term, (spelling) => translations(spelling, readsAsName(spelling)))
      : [];
  return translated.length > 0 ? translated : inAnySpelling(term, definitions);
}

export async function findSenses(query: Query): Promise<FoundSense[]> {
  const { senses = [], hasOtherSenses = true } = functionWord(query.term) ?? {};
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
  return functionWord(word) !== undefined || isDefinedInLowerCase(word);
}
