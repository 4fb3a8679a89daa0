import type { FoundSense, Query } from "../entry";
import { distinctBy } from "../lists";
import { coreWord } from "./core-words";
import { definitions, isDefinedInLowerCase } from "./definitions";
import type { Usage } from "./heteronyms";
import { pronounce } from "./pronunciation";
import { spellingsOf } from "./spellings";
import { translations, translationsOfSynonyms } from "./translations";

const UNEXPLAINED: Usage = { partOfSpeech: null, baseForm: null, meanings: {} };

/** "Gave up" leads with the core sense of "give up". */
function withCoreSenses(usages: Usage[]): Usage[] {
  const leaders = distinctBy(usages, ({ baseForm, partOfSpeech }) => `${baseForm} ${partOfSpeech}`);
  return usages.flatMap((usage) => {
    const { baseForm, partOfSpeech } = usage;
    const core = (baseForm && leaders.includes(usage) && coreWord(baseForm)?.senses) || [];
    const fitting = core.filter((sense) => sense.partOfSpeech === partOfSpeech);
    return [...fitting.map((sense) => ({ ...sense, baseForm })), usage];
  });
}

function contentUsages({ term, nativeLang }: Query): Usage[] {
  const sources =
    nativeLang === "es" ? [translations, translationsOfSynonyms, definitions] : [definitions];
  for (const source of sources) {
    for (const spelling of spellingsOf(term)) {
      const found = source(spelling);
      if (found.length > 0) {
        return withCoreSenses(found);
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
